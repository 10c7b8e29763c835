import {
  getBounds,
  getCoverage,
  getHeight,
  getMeanSide,
  getWidth,
  padBox,
  type Size,
} from '../box';
import type { Detection, LabelScores } from '../inference/detector';

// A score counts only by its excess over a neutral score, which is what the model also gives
// to other things. The neutral score is higher where the model is known to err.
const NEUTRAL_SCORE = 0.25;
const UNUSUAL_SHAPE_NEUTRAL_SCORE = 0.65;
const FRAGMENT_NEUTRAL_SCORE = 0.7;
/** In infrared, the model takes any bright upright shape for a person, above all a small one. */
const INFRARED_PERSON_NEUTRAL_SCORE = {
  near: 0.35,
  distant: 0.45,
  distantAmongAnimals: 0.7,
};

const MAX_PERSON_WIDTH_RATIO = 1;
const MIN_ANIMAL_WIDTH_RATIO = 0.55;
const MAX_DISTANT_SIDE_PX = 56;
const MAX_FRAGMENT_HEIGHT_RATIO = 0.4;
const BORDER_MARGIN_PX = 4;

interface SceneContext extends Size {
  infrared: boolean;
  animalSeenRecently: boolean;
}

function getPersonNeutralScore(
  { box }: Detection,
  scene: SceneContext,
): number {
  // The head or tail of an animal that is entering or leaving looks like a small upright figure.
  const isCutAtSide =
    box.left < BORDER_MARGIN_PX || box.right > scene.width - BORDER_MARGIN_PX;
  if (
    isCutAtSide &&
    getHeight(box) < MAX_FRAGMENT_HEIGHT_RATIO * scene.height
  ) {
    return FRAGMENT_NEUTRAL_SCORE;
  }
  if (!scene.infrared) {
    return NEUTRAL_SCORE;
  }
  const { near, distant, distantAmongAnimals } = INFRARED_PERSON_NEUTRAL_SCORE;
  if (getMeanSide(box) > MAX_DISTANT_SIDE_PX) {
    return near;
  }
  return scene.animalSeenRecently ? distantAmongAnimals : distant;
}

/** What one detection of a moving object adds to the evidence for each label. */
export function measureEvidence(
  detection: Detection,
  scene: SceneContext,
): LabelScores {
  const { box, scores } = detection;
  const isWhole =
    getCoverage(box, padBox(getBounds(scene), -BORDER_MARGIN_PX)) === 1;
  const widthRatio = getWidth(box) / getHeight(box);
  const getExcess = (
    score: number,
    neutralScore: number,
    unusualShape: boolean,
  ): number =>
    Math.max(
      0,
      score -
        Math.max(
          neutralScore,
          isWhole && unusualShape ? UNUSUAL_SHAPE_NEUTRAL_SCORE : 0,
        ),
    );
  return {
    person: getExcess(
      scores.person,
      getPersonNeutralScore(detection, scene),
      widthRatio > MAX_PERSON_WIDTH_RATIO,
    ),
    vehicle: getExcess(scores.vehicle, NEUTRAL_SCORE, false),
    animal: getExcess(
      scores.animal,
      NEUTRAL_SCORE,
      widthRatio < MIN_ANIMAL_WIDTH_RATIO,
    ),
  };
}
