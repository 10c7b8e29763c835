import type { ObjectLabel } from '@lintel/domain';
import { CAR_COLOR } from './car';
import { DOG_PATCH_COLOR } from './dog';
import { PARCEL_COLORS } from './parcel';
import { OUTFITS, PERSON_COLORS } from './person';

/** Flat fills that occur in one kind of actor and in no background. */
export const ACTOR_COLORS: Record<ObjectLabel, string[]> = {
  person: [
    ...Object.values(PERSON_COLORS),
    ...Object.values(OUTFITS).map(outfit => outfit.jacket),
  ],
  vehicle: [CAR_COLOR],
  animal: [DOG_PATCH_COLOR],
  package: Object.values(PARCEL_COLORS),
};
