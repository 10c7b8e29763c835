import { expect, test } from 'vitest';
import { LabelEvidence } from './labelEvidence';
import { measureEvidence } from './sightingEvidence';

const DAYLIGHT = {
  width: 640,
  height: 360,
  infrared: false,
  animalSeenRecently: false,
};
const UPRIGHT_BOX = { left: 300, top: 200, right: 330, bottom: 280 };

test.each([
  { name: 'an upright figure', label: 'person' },
  {
    name: 'a tall figure at the border',
    box: { left: 0, top: 100, right: 60, bottom: 330 },
    label: 'person',
  },
  {
    name: 'a low fragment at the border',
    box: { left: 580, top: 250, right: 640, bottom: 340 },
    label: null,
  },
  { name: 'a wide shape', box: { ...UPRIGHT_BOX, right: 450 }, label: null },
  {
    name: 'a distant figure among animals in infrared',
    scene: { infrared: true, animalSeenRecently: true },
    label: null,
  },
])(
  'two person scores of 0.85 on $name give the label $label',
  ({ box = UPRIGHT_BOX, scene, label }) => {
    const scores = { person: 0.85, vehicle: 0, animal: 0 };
    const sightingEvidence = measureEvidence(
      { box, scores },
      { ...DAYLIGHT, ...scene },
    );
    const evidence = new LabelEvidence();
    evidence.addEvidence(sightingEvidence, 1);
    evidence.addEvidence(sightingEvidence, 1);
    expect(evidence.getConclusiveLabel()).toBe(label);
  },
);
