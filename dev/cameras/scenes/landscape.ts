import { defineGradient, drawAt, drawRepeated, type Placement } from './svg';

function drawCloud(placement: Placement): string {
  return drawAt(
    placement,
    `<g fill="#fff" opacity=".8"><rect x="-36" y="-7" width="72" height="14" rx="7"/>
      <circle cx="-10" cy="-9" r="13"/><circle cx="11" cy="-6" r="10"/></g>`,
  );
}

export function drawSkyAndLawn(horizonY: number): string {
  return `${defineGradient('sky', ['#86b6ea', '#e6f1fa'])}${defineGradient('lawn', ['#7eaa5e', '#5f8f45'])}
    <rect width="640" height="${horizonY}" fill="url(#sky)"/>
    ${drawCloud({ x: 205, y: 42 })}${drawCloud({ x: 395, y: 34, scale: 0.7 })}
    <rect y="${horizonY}" width="640" height="${360 - horizonY}" fill="url(#lawn)"/>`;
}

export function drawTree(placement: Placement): string {
  return drawAt(
    placement,
    `<ellipse rx="46" ry="5" opacity=".14"/><path d="M-8 0l3 -66h10l3 66z" fill="#5e4733"/>
    <circle cx="34" cy="-78" r="33" fill="#356034"/><circle cy="-102" r="47" fill="#3f7040"/>
    <circle cx="-33" cy="-76" r="31" fill="#4b8047"/><circle cx="-12" cy="-117" r="21" fill="#55894e"/>`,
  );
}

export function drawShrub(placement: Placement, flowerColor = 'none'): string {
  const flowers = drawRepeated(
    9,
    index =>
      `<circle cx="${index * 6 - 24}" cy="${-9 - ((index * 7) % 13)}" r="2.2" fill="${flowerColor}"/>`,
  );
  return drawAt(
    placement,
    `<path d="M-32 0a17 17 0 0 1 14 -24a20 20 0 0 1 36 0a17 17 0 0 1 14 24z" fill="#3c6d3b"/>${flowers}`,
  );
}

function drawHouse(placement: Placement, wallColor: string): string {
  const windows = drawRepeated(
    2,
    index =>
      `<path transform="translate(${index * 72 - 48} -45)" d="M0 0h24v23h-24zM12 0v23M0 11h24" fill="#98b6d0" stroke="#fafaf7" stroke-width="1.6"/>`,
  );
  return drawAt(
    placement,
    `<rect x="30" y="-98" width="11" height="28" fill="#96604e"/>
    <rect x="-64" y="-60" width="128" height="60" fill="${wallColor}"/>
    <rect x="-64" y="-60" width="128" height="6" opacity=".12"/>
    <path d="M-75 -60l75 -40l75 40z" fill="#585463"/>${windows}
    <rect x="-10" y="-39" width="20" height="39" fill="#70492f"/>
    ${drawShrub({ x: -40, y: 2, scale: 0.45 })}${drawShrub({ x: 42, y: 2, scale: 0.45 })}`,
  );
}

export function drawStreet(wallColors: [string, string]): string {
  return `${drawSkyAndLawn(146)}
    ${drawHouse({ x: 138, y: 151 }, wallColors[0])}${drawHouse({ x: 462, y: 151 }, wallColors[1])}
    ${drawTree({ x: 298, y: 154, scale: 0.8 })}${drawTree({ x: 596, y: 155, scale: 0.92 })}
    <rect y="164" width="640" height="33" fill="#646a74"/>
    <path d="M0 180h640" stroke="#d7d9dc" stroke-width="1.4" stroke-dasharray="22 20"/>
    <rect y="197" width="640" height="10" fill="#ccc8be"/>`;
}

export function drawFence(topY: number, height: number): string {
  return drawRepeated(
    40,
    index =>
      `<path d="M${index * 16} ${topY + height}v${6 - height}l8 -6l8 6v${height - 6}z" fill="${index % 3 ? '#b99268' : '#ae875e'}" stroke="#93714e"/>`,
  );
}
