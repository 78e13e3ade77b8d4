import { range } from 'es-toolkit';
import sharp from 'sharp';

// The demo's photos are drawings, so that the repository holds no photograph.

const repeatShape = (count: number, drawShape: (index: number) => string) =>
  range(count).map(drawShape).join('');

const drawRect = (x: number, y: number, width: number, height: number, fill: string, radius = 2) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const drawCable = (path: string, stroke: string, width = 4) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

const drawBreakerRow = (y: number) =>
  drawRect(92, y - 6, 216, 68, '#c9ced3') +
  repeatShape(12, index => {
    const x = 99 + index * 17;
    const leverColor = index < 2 ? '#c62828' : '#263238';
    return drawRect(x, y, 15, 56, '#fafafa') + drawRect(x + 3, y + 20, 9, 14, leverColor);
  });

const drawPendant = (x: number) =>
  drawCable(`M${x} 0V110`, '#111', 2) +
  `<circle cx="${x}" cy="150" r="62" fill="url(#glow)"/>
   <circle cx="${x}" cy="146" r="11" fill="#fff3c4"/>
   <path d="M${x - 34} 144a34 36 0 0 1 68 0z" fill="#b8733b"/>`;

const SCENES = {
  oldFuses:
    drawRect(0, 0, 400, 300, '#b9a58f') +
    repeatShape(70, index => {
      const row = Math.floor(index / 7);
      return drawRect((index % 7) * 68 - (row % 2) * 34, row * 30, 64, 26, '#9a553c');
    }) +
    drawRect(90, 40, 220, 220, '#2b2623') +
    repeatShape(6, index => drawRect(108 + index * 32, 180, 24, 52, '#e9e1cf', 5)) +
    '<circle cx="200" cy="106" r="44" fill="#cfd6d8"/>' +
    drawRect(172, 92, 56, 16, '#222'),
  roughIn:
    drawRect(0, 0, 400, 300, '#6b6f72') +
    drawRect(0, 170, 400, 16, '#c9a46c') +
    repeatShape(3, index =>
      drawCable(`M0 ${60 + index * 12}q100 22 200 2t200 6`, index === 1 ? '#f08a24' : '#f4f4f0'),
    ) +
    drawCable('M150 0q10 120 -4 220q-4 30 18 34', '#f4f4f0') +
    repeatShape(4, index => drawRect(24 + index * 106, 0, 24, 300, '#dfbd87')),
  switchboard:
    drawRect(0, 0, 400, 300, '#aab7b5') +
    repeatShape(3, index => drawRect(140 + index * 50, 0, 16, 50, '#e8792b')) +
    drawRect(72, 44, 256, 226, '#f1f3f4', 10) +
    drawBreakerRow(78) +
    drawBreakerRow(176),
  outlet:
    drawRect(0, 0, 400, 300, '#e3e6df') +
    repeatShape(30, index => {
      const row = Math.floor(index / 5);
      return drawRect((index % 5) * 104 - (row % 2) * 52, row * 52, 100, 48, '#3f7566');
    }) +
    drawRect(110, 96, 180, 112, '#fbfbfa', 10) +
    repeatShape(2, index => {
      const x = 160 + index * 80;
      const slots = `M${x - 16} 166l7 -12M${x + 16} 166l-7 -12M${x} 176v14`;
      return drawRect(x - 8, 112, 16, 26, '#dfe1e0', 5) + drawCable(slots, '#333');
    }),
  pendants:
    drawRect(0, 0, 400, 300, '#26363d') +
    drawRect(0, 246, 400, 54, '#8d6240') +
    repeatShape(3, index => drawPendant(90 + index * 110)),
};

export type SceneName = keyof typeof SCENES;

export function renderScene(name: SceneName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300">
    <radialGradient id="glow">
      <stop stop-color="#ffd98a" stop-opacity="0.8"/>
      <stop offset="1" stop-color="#ffd98a" stop-opacity="0"/>
    </radialGradient>
    ${SCENES[name]}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
