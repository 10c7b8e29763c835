import { drawAt } from './svg';

export const DOG_PATCH_COLOR = '#7d3f12';
/** From the lit back to the shaded belly. */
const COAT_TONES = ['#6a6c72', '#404146', '#28282c', '#18181a', '#08080a'];
const HAIRS_PER_SQUARE_UNIT = 0.22;
const GOLDEN_ANGLE = 2.39996;

type Point = [x: number, y: number];

function movePoint([x, y]: Point, length: number, angle: number): Point {
  return [x - length * Math.sin(angle), y + length * Math.cos(angle)];
}

/** A capsule covered in hairs. Without that texture, the model takes the dog for a person. */
function drawFurryPart(
  start: Point,
  end: Point,
  radius: number,
  darkness = 0,
): string {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const area = 2 * radius * (Math.hypot(deltaX, deltaY) + 2 * radius);
  const hairsByTone = COAT_TONES.map(() => '');
  for (let index = 0; index < area * HAIRS_PER_SQUARE_UNIT; index++) {
    // Irrational steps spread the hairs evenly, and equally in every frame.
    const progress = (index * Math.SQRT2) % 1;
    const distance = radius * Math.sqrt((index * Math.LN2) % 1);
    const center: Point = [
      start[0] + deltaX * progress,
      start[1] + deltaY * progress,
    ];
    const [x, y] = movePoint(center, distance, index * GOLDEN_ANGLE);
    const shade =
      1 + darkness + (1.8 * (y - center[1])) / radius + (index % 3) * 0.7;
    const toneIndex = Math.min(
      COAT_TONES.length - 1,
      Math.max(0, Math.round(shade)),
    );
    hairsByTone[toneIndex] +=
      `M${x.toFixed(1)} ${y.toFixed(1)}l${-1 - (index % 4)} ${Math.min(5, radius / 2)}`;
  }
  const hairs = hairsByTone.map(
    (path, index) =>
      `<path d="${path}" stroke="${COAT_TONES[index]}" stroke-width="1.2"/>`,
  );
  return `<path d="M${start}L${end}" stroke="${COAT_TONES[2 + darkness]}" stroke-width="${1.8 * radius}" stroke-linecap="round"/>${hairs.join('')}`;
}

function drawLeg(x: number, phase: number, darkness: number): string {
  const isHindLeg = x < 0;
  const upperAngle = 0.3 * Math.sin(phase) + (isHindLeg ? 0.35 : 0);
  const jointAngle =
    (isHindLeg ? -0.4 : 0) + 0.4 * Math.max(0, -Math.cos(phase));
  const hip: Point = [x, -50];
  const joint = movePoint(hip, 24, upperAngle);
  const paw = movePoint(joint, 23, upperAngle + jointAngle);
  return (
    drawFurryPart(joint, paw, 4.5, darkness) +
    drawFurryPart(hip, joint, isHindLeg ? 9 : 6.5, darkness)
  );
}

function drawHead(): string {
  return `${drawFurryPart([0, 0], [4, 0], 14)}${drawFurryPart([12, 5], [25, 7], 6.5)}
    <path d="M16 11q5 12 8 0z" fill="#d9707e"/>
    <circle cx="30" cy="5" r="3.8"/><circle cx="10" cy="-3" r="2.3" stroke="#b9a58a"/>
    <path d="M-2 -12q-14 0 -13 25q12 6 17 -13z" fill="#101012"/>`;
}

/** A trotting dog that faces right, with the origin between its paws. */
export function drawDog(phase: number): string {
  return `<ellipse rx="58" ry="5" opacity=".25"/>
    ${drawLeg(-34, phase, 2)}${drawLeg(30, phase + Math.PI, 2)}
    ${drawFurryPart([-46, -72], [-74, -86 + 4 * Math.sin(phase)], 6)}
    ${drawLeg(-34, phase + Math.PI, 1)}${drawLeg(28, phase, 1)}
    ${drawFurryPart([-32, -64], [24, -62], 20)}
    <path d="M-36 -82q22 -3 44 0q0 17 -20 19q-20 0 -24 -19z" fill="${DOG_PATCH_COLOR}"/>
    ${drawFurryPart([32, -66], [52, -74], 16)}${drawAt({ x: 62, y: -78 }, drawHead())}`;
}
