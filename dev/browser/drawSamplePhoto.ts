import { decodeBase64 } from '@/core/base64';

const WIDTH = 300;
const HEIGHT = 400;
const SCALE = 3;
const PALETTES = [
  { wall: '#F6E7D8', floor: '#D9B895', top: '#E07A5F', trousers: '#3D405B' },
  { wall: '#DDEBF4', floor: '#C9B49A', top: '#2A9D8F', trousers: '#264653' },
  { wall: '#E6EFDF', floor: '#CDB38F', top: '#E9B44C', trousers: '#33506E' },
  { wall: '#EDE4F5', floor: '#C8AE96', top: '#6D4AE0', trousers: '#2B2D42' },
];
const SKIN_COLOR = '#C98F6B';
const HAIR_COLOR = '#3B2A24';

type Palette = (typeof PALETTES)[number];

function fillPath(context: CanvasRenderingContext2D, color: string, path: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function strokePath(
  context: CanvasRenderingContext2D,
  color: string,
  lineWidth: number,
  path: string,
): void {
  Object.assign(context, { strokeStyle: color, lineWidth, lineCap: 'round', lineJoin: 'round' });
  context.stroke(new Path2D(path));
}

function toEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
}

function drawRoom(context: CanvasRenderingContext2D, palette: Palette): void {
  fillPath(context, palette.wall, 'M0 0h300v400H0z');
  fillPath(context, palette.floor, 'M0 322h300v78H0z');
  fillPath(context, '#FFFFFF', 'M0 314h300v9H0z');
  fillPath(context, '#BFE0F7', 'M18 58h70v112H18z');
  fillPath(context, '#FFF3C4', toEllipsePath(70, 82, 11));
  strokePath(context, '#FFFFFF', 5, 'M18 58h70v112H18zM53 58v112M18 114h70');
  fillPath(context, '#4C956C', 'M254 300c-26-20-30-52-24-72 18 14 26 42 24 72');
  fillPath(context, '#2C6E49', 'M254 300c-10-34-6-70 6-94 12 28 8 62-6 94');
  fillPath(context, '#6FB98F', 'M254 300c4-28 16-46 34-54 0 24-12 44-34 54');
  fillPath(context, '#C8664B', 'M236 296h38l-6 42h-26z');
  fillPath(context, '#00000018', toEllipsePath(150, 366, 58, 9));
}

/** Draws around x = 0. `halfWidth` is half the width of the waist. */
function drawPerson(context: CanvasRenderingContext2D, palette: Palette, halfWidth: number): void {
  const hipX = halfWidth / 2;
  fillPath(context, HAIR_COLOR, toEllipsePath(0, 82, 30, 35));
  for (const side of [-1, 1]) {
    const armPath = `M${side * 32} 140Q${side * (halfWidth + 16)} 175 ${side * (halfWidth + 13)} 230`;
    strokePath(context, SKIN_COLOR, 16, armPath);
    strokePath(context, palette.top, 23, `M${side * 28} 138L${side * (hipX + 22)} 156`);
    strokePath(context, palette.trousers, halfWidth, `M${side * hipX} 228L${side * 20} 284`);
    strokePath(context, palette.trousers, halfWidth - 10, `M${side * 20} 284L${side * 19} 342`);
    strokePath(context, '#FFFFFF', 15, `M${side * 15} 358h${side * 15}`);
  }
  const torsoPath = `M-28 126H28Q${halfWidth + 5} 170 ${halfWidth + 1} 228H${-halfWidth - 1}Q${-halfWidth - 5} 170 -28 126`;
  fillPath(context, palette.top, torsoPath);
  strokePath(context, SKIN_COLOR, 20, 'M0 104v22');
  fillPath(context, SKIN_COLOR, toEllipsePath(0, 86, 22, 25));
  fillPath(context, HAIR_COLOR, 'M-24 84C-26 48 26 48 24 84 16 78 6 72 2 66-4 74-14 80-24 84');
  strokePath(context, HAIR_COLOR, 2, 'M-12 87q3-3 6 0M6 87q3-3 6 0M-7 97q7 7 14 0');
}

/** Returns a JPEG of a drawn person in a room. `imageIndex` varies the colours and the figure. */
export function drawSamplePhoto(imageIndex: number): Uint8Array {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH * SCALE;
  canvas.height = HEIGHT * SCALE;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');
  const palette = PALETTES[imageIndex % PALETTES.length];
  context.scale(SCALE, SCALE);
  drawRoom(context, palette);
  context.translate(WIDTH / 2, 0);
  drawPerson(context, palette, Math.max(34, 50 - 4 * imageIndex));
  return decodeBase64(canvas.toDataURL('image/jpeg', 0.9).split(',')[1]);
}
