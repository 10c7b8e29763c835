import { drawLimb } from './svg';

export const DOG_PATCH_COLOR = '#7d3f12';
const COAT_COLOR = '#e6d3b0';
const FAR_LEG_COLOR = '#b59a70';

/** Shades the underside and roughens the outline. Without it, the model takes a flat dog for a person. */
const FUR_FILTER = `<filter id="fur" color-interpolation-filters="sRGB">
  <feGaussianBlur in="SourceAlpha" stdDeviation="5"/><feOffset dx="-2" dy="-7"/>
  <feComposite in="SourceAlpha" operator="out"/>
  <feComponentTransfer><feFuncA type="linear" slope=".6"/></feComponentTransfer>
  <feComposite in2="SourceGraphic" operator="atop" result="shaded"/>
  <feTurbulence type="fractalNoise" baseFrequency=".35 .12" numOctaves="2"/>
  <feDisplacementMap in="shaded" scale="6" xChannelSelector="R" yChannelSelector="G"/>
</filter>`;

function drawLeg(x: number, phase: number, color: string): string {
  const isHindLeg = x < 0;
  return drawLimb(
    { x, y: -56 },
    {
      color,
      width: isHindLeg ? 13 : 11,
      segmentLength: 27,
      upperAngle: 20 * Math.sin(phase) + (isHindLeg ? 20 : 0),
      jointAngle: (isHindLeg ? -24 : 4) + 22 * Math.max(0, -Math.cos(phase)),
      extremity: '<ellipse cx="3" cy="1" rx="7" ry="4" fill="#f1e9dc"/>',
    },
  );
}

/** A trotting dog that faces right, with the origin between its paws. */
export function drawDog(phase: number): string {
  return `<ellipse rx="58" ry="5" opacity=".25"/>${FUR_FILTER}<g filter="url(#fur)">
    ${drawLeg(-36, phase, FAR_LEG_COLOR)}${drawLeg(32, phase + Math.PI, FAR_LEG_COLOR)}
    <path d="M-46 -76q-22 -4 -28 -30" fill="none" stroke="${DOG_PATCH_COLOR}" stroke-width="7" stroke-linecap="round"/>
    ${drawLeg(-36, phase + Math.PI, COAT_COLOR)}${drawLeg(30, phase, COAT_COLOR)}
    <path d="M-50 -70q2 -15 20 -15q30 3 52 -2l18 -18l22 12q-8 14 -14 30q-4 20 -24 19q-26 -1 -46 -10q-6 14 -18 12q-12 -10 -10 -28z" fill="${COAT_COLOR}"/>
    <path d="M-40 -83q30 0 62 -4q-2 20 -26 22q-26 0 -36 -18z" fill="${DOG_PATCH_COLOR}"/>
    <path d="M58 -88q-6 12 -10 25q-3 12 -10 15q-2 -24 10 -42z" fill="#f1e9dc"/>
    <ellipse cx="54" cy="-101" rx="17" ry="14" fill="${COAT_COLOR}"/>
    <path d="M64 -106l19 6q3 9 -5 12l-18 -1z" fill="#f1e9dc"/>
    <path d="M70 -91q6 10 9 0z" fill="#d9707e"/><path d="M66 -93l15 1" stroke="#222"/>
    <circle cx="83" cy="-99" r="3.6" fill="#111"/><circle cx="62" cy="-105" r="2.2" fill="#111"/>
    <path d="M50 -113q-14 0 -13 26q12 6 17 -14z" fill="${DOG_PATCH_COLOR}"/></g>`;
}
