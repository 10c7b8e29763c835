import {
  drawFence,
  drawShrub,
  drawSkyAndLawn,
  drawStreet,
  drawTree,
} from './landscape';
import { defineGradient, drawRepeated } from './svg';

function drawFloorboards(topY: number, color: string): string {
  const seams = drawRepeated(
    17,
    index => `M${index * 40} ${topY}L${index * 56 - 128} 360`,
  );
  return `<rect y="${topY}" width="640" height="${360 - topY}" fill="${color}"/>
    <path d="${seams}" stroke="#000" opacity=".13"/>`;
}

function drawPorch(): string {
  const columns = drawRepeated(
    2,
    index => `<g transform="translate(${12 + index * 592} 0)">
      <rect width="24" height="314" fill="#f4f2ec"/><rect x="17" width="7" height="314" fill="#dfdcd3"/>
      <rect x="-4" y="300" width="32" height="16" fill="#e9e6de"/></g>`,
  );
  return `${drawStreet(['#e8dcc6', '#c8d7e2'])}
    <path d="M292 207h56l104 103h-264z" fill="#d2ccbf"/>
    <path d="M272 227h96M245 254h150M212 286h216" stroke="#bbb4a5"/>
    ${drawShrub({ x: 100, y: 310, scale: 1.2 }, '#f3c9d8')}${drawShrub({ x: 540, y: 310, scale: 1.2 }, '#f3c9d8')}
    ${drawFloorboards(307, '#a0856a')}${columns}
    <rect width="640" height="15" fill="#e0ddd4"/>`;
}

function drawDriveway(): string {
  return `${drawStreet(['#d9e0cf', '#ead3c2'])}${defineGradient('paving', ['#b3b1ac', '#9c9a96'])}
    <path d="M240 207h160l170 153h-500z" fill="url(#paving)"/>
    <path d="M320 207v153M198 245h244M141 296h358" stroke="#8f8d89"/>
    ${drawShrub({ x: 56, y: 230, scale: 0.7 }, '#f5e08a')}${drawShrub({ x: 590, y: 230, scale: 0.7 }, '#f5e08a')}`;
}

function drawLivingRoom(): string {
  return `${defineGradient('wall', ['#ece6da', '#e0d8c8'])}${defineGradient('view', ['#a9cdf0', '#e3f0fa'])}
    <rect width="640" height="250" fill="url(#wall)"/>${drawFloorboards(250, '#ad8052')}
    <rect y="240" width="640" height="11" fill="#f8f6f1"/>
    <rect x="404" y="44" width="150" height="130" fill="url(#view)"/>
    ${drawShrub({ x: 450, y: 174, scale: 1.2 })}${drawShrub({ x: 516, y: 174 })}
    <path d="M404 44h150v130h-150zM479 44v130M404 104h150" fill="none" stroke="#fff" stroke-width="6"/>
    <path d="M380 32h32q2 90 -8 166h-24zM578 32h-32q-2 90 8 166h24z" fill="#b9c4b1"/>
    <path d="M372 32h214" stroke="#6d5844" stroke-width="3"/>
    <rect x="156" y="52" width="104" height="70" fill="#f3e3cb" stroke="#5e4733" stroke-width="4"/>
    <path d="M158 120l32 -40l22 24l14 -12l32 28z" fill="#c98668"/>
    <ellipse cx="360" cy="318" rx="190" ry="28" fill="#ddd0b4"/>
    <ellipse cx="360" cy="318" rx="166" ry="21" fill="none" stroke="#c6b592" stroke-width="2"/>
    <ellipse cx="208" cy="276" rx="146" ry="7" opacity=".16"/>
    <path d="M88 262v14M328 262v14" stroke="#4a3626" stroke-width="7"/>
    <rect x="82" y="156" width="252" height="80" rx="15" fill="#587490"/>
    <path d="M208 162v60" stroke="#4c6680" stroke-width="2"/>
    <rect x="104" y="182" width="42" height="40" rx="9" fill="#e9dfc8"/>
    <rect x="80" y="220" width="256" height="46" rx="9" fill="#6886a3"/>
    <path d="M80 208v46M336 208v46" stroke="#4f6a85" stroke-width="25" stroke-linecap="round"/>`;
}

function drawBackYard(): string {
  return `${drawSkyAndLawn(170)}
    ${drawTree({ x: 104, y: 176, scale: 1.15 })}${drawTree({ x: 530, y: 178, scale: 1.25 })}
    ${drawFence(108, 76)}<rect y="184" width="640" height="7" opacity=".12"/>
    ${drawShrub({ x: 250, y: 194 })}${drawShrub({ x: 312, y: 194, scale: 0.8 }, '#fff')}
    ${drawShrub({ x: 590, y: 202, scale: 1.3 }, '#f3c9d8')}
    <path d="M0 288h350l56 72h-406z" fill="#c5bfb3"/>
    <path d="M0 320h375M80 288l-14 72M170 288l8 72M260 288l32 72" stroke="#aaa396"/>`;
}

function drawGarden(): string {
  const flowerColors = ['#f5e08a', '#f3c9d8', '#c9b8f0'];
  const flowerBed = drawRepeated(9, index =>
    drawShrub(
      { x: 24 + index * 74, y: 222, scale: 0.9 + (index % 2) * 0.25 },
      flowerColors[index % flowerColors.length],
    ),
  );
  const steppingStones = drawRepeated(
    5,
    index =>
      `<ellipse cx="${352 - index * index * 4}" cy="${242 + index * 26}" rx="${18 + index * 6}" ry="${5 + index * 1.4}" fill="#c9c4b8"/>`,
  );
  return `${drawSkyAndLawn(190)}${defineGradient('lake', ['#9cc3de', '#6a9fc6'])}
    <path d="M0 140v-42q100 -42 210 4q120 -52 250 -4q90 -28 180 -6v48z" fill="#8fae9f"/>
    <path d="M0 142v-16q160 -24 320 0q170 -20 320 -4v20z" fill="#5c8868"/>
    <rect y="141" width="640" height="50" fill="url(#lake)"/>
    <path d="M180 156h60M360 168h84M250 180h44" stroke="#d8e9f5" stroke-linecap="round"/>
    ${drawTree({ x: 66, y: 208, scale: 1.3 })}${drawTree({ x: 596, y: 204 })}
    <rect y="217" width="640" height="10" fill="#6a5039"/>${flowerBed}${steppingStones}`;
}

export const BACKGROUNDS = {
  porch: drawPorch,
  driveway: drawDriveway,
  livingRoom: drawLivingRoom,
  backYard: drawBackYard,
  garden: drawGarden,
};

export type SceneName = keyof typeof BACKGROUNDS;
