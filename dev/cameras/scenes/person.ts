import { drawLimb } from './svg';

export interface Outfit {
  jacket: string;
  sleeve: string;
}

export const OUTFITS = {
  red: { jacket: '#b8432f', sleeve: '#993425' },
  orange: { jacket: '#c9782a', sleeve: '#a86120' },
  purple: { jacket: '#6a3fa0', sleeve: '#553184' },
};

export const PERSON_COLORS = {
  hair: '#2b1d15',
  nearLeg: '#2d4468',
  farLeg: '#20304c',
};

const SKIN_COLOR = '#cf9873';
const STRIDE_DEGREES = 21;

function drawLeg(phase: number, color: string): string {
  return drawLimb(
    { x: 0, y: -111 },
    {
      color,
      width: 20,
      segmentLength: 51,
      upperAngle: STRIDE_DEGREES * Math.sin(phase) - 4,
      // The knee bends most while the leg swings forward.
      jointAngle: 8 + 24 * Math.max(0, -Math.cos(phase)),
      extremity: '<path d="M-9 0h15q15 4 15 11h-30z" fill="#1a1b20"/>',
    },
  );
}

function drawArm(phase: number, color: string): string {
  return drawLimb(
    { x: 0, y: -175 },
    {
      color,
      width: 14,
      segmentLength: 34,
      upperAngle: STRIDE_DEGREES * Math.sin(phase),
      jointAngle: -22,
      extremity: `<ellipse cy="7" rx="5" ry="7" fill="${SKIN_COLOR}"/>`,
    },
  );
}

/** A walker who faces right, with the origin between the feet. `phase` is the gait angle in radians. */
export function drawPerson(phase: number, outfit: Outfit): string {
  const { hair, nearLeg, farLeg } = PERSON_COLORS;
  return `<ellipse cy="2" rx="34" ry="6" opacity=".2"/>
    ${drawArm(phase, outfit.sleeve)}
    ${drawLeg(phase + Math.PI, farLeg)}${drawLeg(phase, nearLeg)}
    <path d="M-16 -185q16 -9 31 0q8 36 3 78h-36q-5 -42 2 -78z" fill="${outfit.jacket}"/>
    <path d="M-4 -199h11v12q-6 3 -11 -1z" fill="#b57e5c"/>
    <ellipse cx="3" cy="-208" rx="13" ry="15" fill="${SKIN_COLOR}"/>
    <path d="M15 -210l4 7l-5 1z" fill="${SKIN_COLOR}"/><circle cx="10" cy="-210" r="1.4" fill="${hair}"/>
    <path d="M-10 -200q-8 -24 12 -25q15 0 14 11q-12 -2 -16 8z" fill="${hair}"/>
    ${drawArm(phase + Math.PI, outfit.sleeve)}`;
}
