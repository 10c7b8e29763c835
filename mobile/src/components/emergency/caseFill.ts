import { type CaseSummary, isCaseOpen } from '@lintel/domain';
import type { ColorName } from '../../theme';

/** Red is reserved for a real case that is still open. */
export function getCaseFill(caseSummary: CaseSummary): ColorName {
  if (!isCaseOpen(caseSummary)) {
    return 'neutralFill';
  }
  return caseSummary.practice ? 'primaryFill' : 'dangerFill';
}
