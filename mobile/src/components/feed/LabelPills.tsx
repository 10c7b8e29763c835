import { type Label, LABEL_NAMES } from '@lintel/domain';
import type { ReactElement } from 'react';
import { LABEL_APPEARANCES, Pill } from '../common';

export function LabelPills({ labels }: { labels: Label[] }): ReactElement[] {
  // Index keys let a recycled list row reuse its pills.
  return labels.map((label, index) => (
    <Pill
      key={index}
      label={LABEL_NAMES[label]}
      {...LABEL_APPEARANCES[label]}
    />
  ));
}
