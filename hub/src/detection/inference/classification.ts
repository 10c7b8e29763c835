import type { ObjectLabel } from '@lintel/domain';

export function classifyLogits(
  _logits: Float32Array,
): Record<ObjectLabel, number> {
  return { person: 0, package: 0, vehicle: 0, animal: 0 };
}
