export const CANVAS = { width: 640, height: 360 };

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  /** Mirrors the drawing horizontally. */
  mirrored?: boolean;
}

export function createSvg(content: string, widthPx: number): string {
  const { width, height } = CANVAS;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${widthPx}" height="${(widthPx * height) / width}">${content}</svg>`;
}

export function drawAt(
  { x, y, scale = 1, mirrored = false }: Placement,
  content: string,
): string {
  return `<g transform="translate(${x} ${y}) scale(${mirrored ? -scale : scale} ${scale})">${content}</g>`;
}

export function drawRepeated(
  count: number,
  drawItem: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** A top-to-bottom gradient with evenly spaced stops. */
export function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

interface Limb {
  color: string;
  width: number;
  segmentLength: number;
  /** Degrees clockwise from straight down. */
  upperAngle: number;
  /** Degrees clockwise from the upper segment. */
  jointAngle: number;
  /** A hand, shoe or paw, drawn with its origin at the limb's end. */
  extremity: string;
}

export function drawLimb(origin: Placement, limb: Limb): string {
  const { color, width, segmentLength, upperAngle, jointAngle } = limb;
  const drawSegment = (strokeWidth: number): string =>
    `<line y2="${segmentLength}" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
  return drawAt(
    origin,
    `<g transform="rotate(${upperAngle})">${drawSegment(width)}
      <g transform="translate(0 ${segmentLength}) rotate(${jointAngle})">
        ${drawSegment(width * 0.8)}${drawAt({ x: 0, y: segmentLength }, limb.extremity)}
      </g>
    </g>`,
  );
}
