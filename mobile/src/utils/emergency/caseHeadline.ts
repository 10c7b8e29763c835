import type { CaseStatus, CaseSummary } from '@lintel/domain';

export const CASE_HEADLINES: Record<CaseStatus, string> = {
  requested: 'Waiting for an agent',
  agentReviewing: 'An agent is reviewing',
  dispatched: 'Help has been dispatched',
  cancelled: 'Cancelled',
  closed: 'Closed',
};

const CASE_EXPLANATIONS: Record<CaseStatus, string> = {
  requested: 'Help has not been dispatched yet.',
  agentReviewing: 'Help has not been dispatched yet.',
  dispatched: 'Stay somewhere safe and keep your phone near.',
  cancelled: 'Agents are no longer working on this.',
  closed: 'An agent has finished with this case.',
};

export function explainCaseStatus({ status, practice }: CaseSummary): string {
  return practice
    ? 'This is a practice run. No help is sent.'
    : CASE_EXPLANATIONS[status];
}
