// Few openly licensed photos show packages, so drawings widen the range of shapes and
// settings. Each is SVG content centred on the origin, within about 38 units of it.
import { pickItem, type Random } from './random';

function pickColor(random: Random): string {
  return `hsl(${random(0, 360)},${random(0, 70)}%,${random(8, 55)}%)`;
}

/** In the unit square of one face of a carton. */
function drawLabel(random: Random): string {
  return random(0, 1) < 0.5
    ? ''
    : `<g transform="translate(${random(0.05, 0.55)} ${random(0.1, 0.6)}) scale(${random(0.2, 0.4)})">
        <rect width="1" height=".8" fill="#eee"/>
        <path d="M.1 .2h.6M.1 .35h.4M.1 .6h.8" stroke="#555" stroke-width=".07"/></g>`;
}

export function drawCarton(random: Random): string {
  const yaw = random(0.1, 1.45);
  const pitch = random(0.15, 1.1);
  const [length, depth] = [random(0.8, 1.4), random(0.6, 1.1)];
  const right = {
    x: length * Math.cos(yaw),
    y: -length * Math.sin(yaw) * Math.sin(pitch),
  };
  const left = {
    x: -depth * Math.sin(yaw),
    y: -depth * Math.cos(yaw) * Math.sin(pitch),
  };
  const down = { x: 0, y: random(0.25, 1.1) * Math.cos(pitch) };
  const scale =
    random(62, 80) / Math.max(right.x - left.x, down.y - right.y - left.y);

  const isWhite = random(0, 1) < 0.15;
  const [hue, saturation] = [random(24, 40), isWhite ? 5 : random(22, 55)];
  const lightness = isWhite ? random(75, 92) : random(48, 70);
  const tapeColor = pickItem(random, [
    '#0002',
    '#fff4',
    '#852a',
    '#234d',
    'none',
  ]);
  const drawFace = (
    across: typeof down,
    along: typeof down,
    shade: number,
    tape: string,
  ): string =>
    `<g transform="matrix(${across.x} ${across.y} ${along.x} ${along.y} 0 0)">
      <rect width="1" height="1" fill="hsl(${hue},${saturation}%,${lightness * shade}%)"/>
      <path d="${tape}" stroke="${tapeColor}" stroke-width=".18"/>${drawLabel(random)}</g>`;
  return `<g transform="scale(${scale}) translate(${-(right.x + left.x) / 2} ${-(down.y + right.y + left.y) / 2})">
    <rect width="1.05" height="1.05" opacity="${random(0.1, 0.5)}"
      transform="matrix(${right.x} ${right.y} ${left.x} ${left.y} ${random(-0.15, 0.15)} ${down.y + 0.05})"/>
    ${drawFace(right, down, random(0.6, 0.95), '')}
    ${drawFace(left, down, random(0.6, 0.95), 'M.5 0v.4')}
    ${drawFace(right, left, 1, 'M0 .5h1')}</g>`;
}

function drawBag(random: Random): string {
  const [width, height] = [random(38, 72), random(32, 56)];
  const color = pickColor(random);
  const top = 8 - height / 2;
  return `<path d="M${-width / 4} ${top}q${width / 4} ${-random(15, 40)} ${width / 2} 0" fill="none" stroke="${color}" stroke-width="3"/>
    <rect x="${-width / 2}" y="${top}" width="${width}" height="${height}" rx="${random(4, 22)}" fill="${color}"/>
    <rect x="${-width / 3}" y="6" width="${width / 1.5}" height="${height / 2.6}" rx="5" fill="#fff2" stroke="#0006"/>`;
}

function drawChair(random: Random): string {
  const [width, skew] = [random(26, 40), random(-10, 10)];
  const color = pickColor(random);
  return `<g transform="translate(${-width / 2} 0)" stroke="${color}" stroke-width="${random(2, 5)}" fill="${color}">
    <path d="M0 -36v64M${width} -36v64M${skew} 10v26M${width + skew} 10v26"/>
    <path d="M0 -34h${width}v${random(5, 26)}H0zM0 0h${width}l${skew} 10H${skew}z"/></g>`;
}

/** A shadow, a puddle, a patch of sun or a heap of clothes. */
function drawPatch(random: Random): string {
  const points = Array.from({ length: 9 }, (_, index) => {
    const radius = random(12, 34);
    return [radius * Math.cos(index * 0.7), radius * Math.sin(index * 0.7)];
  });
  const color = pickItem(random, ['#000', '#ffe', pickColor(random)]);
  return `<polygon points="${points.join(' ')}" fill="${color}" stroke="${color}" stroke-width="12" stroke-linejoin="round" opacity="${random(0.3, 1)}"/>`;
}

export function drawOtherObject(random: Random): string {
  return pickItem(random, [drawBag, drawChair, drawPatch])(random);
}
