import { z } from 'zod';

const OBJECT_LABELS = ['person', 'package', 'vehicle', 'animal'] as const;
export type ObjectLabel = (typeof OBJECT_LABELS)[number];

/** Highest priority first. */
export const LABELS = ['ring', ...OBJECT_LABELS, 'motion'] as const;

export const labelSchema = z.enum(LABELS);
export type Label = z.infer<typeof labelSchema>;

export const LABEL_NAMES: Record<Label, string> = {
  ring: 'Ring',
  person: 'Person',
  package: 'Package',
  vehicle: 'Vehicle',
  animal: 'Animal',
  motion: 'Motion',
};

/** Removes duplicates and orders by priority, highest first. */
export function sortLabels(labels: readonly Label[]): Label[] {
  return LABELS.filter(label => labels.includes(label));
}

export function isHigherLabel(label: Label, other: Label): boolean {
  return LABELS.indexOf(label) < LABELS.indexOf(other);
}

/** Vehicles, animals and plain motion can be constant. Limits count them apart from the other labels. */
export function isRoutineLabel(label: Label): boolean {
  return isHigherLabel('package', label);
}
