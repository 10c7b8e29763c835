import { defineGradient, drawAt, drawRepeated } from './svg';

export const CAR_COLOR = '#1f56c4';

function drawWheel(x: number, rotationDegrees: number): string {
  const spokes = drawRepeated(
    5,
    index =>
      `<path transform="rotate(${rotationDegrees + index * 72})" d="M-2 0l-1 -14h6l-1 14z" fill="#d5d9de"/>`,
  );
  return drawAt(
    { x, y: -21 },
    `<path d="M-26 6a26.5 26.5 0 1 1 52 0z" fill="#060608"/><circle r="21" fill="#17181b"/>
    <circle r="14" fill="#34373d" stroke="#c3c8cf" stroke-width="1.6"/>${spokes}<circle r="3.5" fill="#9ba1a9"/>`,
  );
}

/** A hatchback that faces right, with the origin on the ground below its center. */
export function drawCar(wheelDegrees: number): string {
  const body =
    'M-138 -22q-5 -14 -1 -30l4 -16q8 -22 22 -34q50 -8 112 -4q22 1 36 10l36 21q40 4 60 15q10 8 9 24q0 14 -8 16h-256q-12 0 -14 -2z';
  return `${defineGradient('gloss', ['#ffffff70', '#ffffff40', '#ffffff00', '#00000000', '#00000090'])}
    ${defineGradient('glass', ['#0b1016', '#27333f', '#5c7183'])}
    <filter id="soft" y="-1" height="3"><feGaussianBlur stdDeviation="3"/></filter>
    <rect x="-138" y="-16" width="274" height="19" rx="9" opacity=".62" filter="url(#soft)"/>
    <path d="${body}" fill="${CAR_COLOR}"/><path d="${body}" fill="url(#gloss)"/>
    <path d="M-108 -75q6 -15 20 -22q44 -5 84 -2q18 1 30 10l26 20z" fill="url(#glass)" stroke="#c9ced6" stroke-width="1.5"/>
    <path d="M24 -100q8 2 14 6l31 19l-8 3zM-133 -72q6 -16 18 -27l7 1q-8 10 -13 25z" fill="url(#glass)"/>
    <path d="M-22 -100l3 29M-74 -98l-5 24" stroke="#07090c" stroke-width="6"/>
    <path d="M-19 -70l1 48M54 -68q4 22 -1 46M-80 -73q-2 14 6 24" fill="none" stroke="#0d2557"/>
    <path d="M-132 -63q130 -2 244 8" fill="none" stroke="#fff" opacity=".45"/>
    <path d="M-70 -59h12M-10 -57h12" stroke="#dfe3e8" stroke-width="3" stroke-linecap="round"/>
    <path d="M36 -72q-3 -9 5 -9q8 1 9 9z" fill="#0d1118"/>
    <path d="M106 -63q20 3 30 12q-20 0 -30 -12z" fill="#f3f7fb" stroke="#222"/>
    <path d="M-136 -68l22 2q-6 9 -24 9z" fill="#e0141e"/>
    <path d="M-139 -26h278v6q-2 5 -8 5h-258q-10 0 -12 -11zM126 -42h14v10h-18z" fill="#15161a"/>
    ${drawWheel(-84, wheelDegrees)}${drawWheel(88, wheelDegrees)}`;
}
