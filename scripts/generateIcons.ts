import { writeFileSync } from 'node:fs';
import path from 'node:path';

import loadCanvasKit, { type CanvasKit } from 'canvaskit-wasm';

import { type Artwork, ARTWORK_SIZE, createArtwork } from './icons/artwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_SCALE = 72 / 108;
const WHITE = { moon: '#ffffff', wave: '#ffffff' };

interface ImageSpec {
  name: string;
  sizePx: number;
  /** The artwork's size as a fraction of the image's. */
  scale: number;
  draw(artwork: Artwork): void;
}

const IMAGES: ImageSpec[] = [
  {
    name: 'icon',
    sizePx: 1024,
    scale: 1,
    draw(artwork) {
      artwork.drawScenery();
      artwork.drawMoonAndStars();
    },
  },
  { name: 'adaptive-background', sizePx: 432, scale: ADAPTIVE_SCALE, draw: (artwork) => artwork.drawScenery() },
  { name: 'adaptive-foreground', sizePx: 432, scale: ADAPTIVE_SCALE, draw: (artwork) => artwork.drawMoonAndStars() },
  { name: 'adaptive-monochrome', sizePx: 432, scale: 0.58, draw: (artwork) => artwork.drawMark(WHITE) },
  { name: 'notification-icon', sizePx: 96, scale: 1.35, draw: (artwork) => artwork.drawMark(WHITE) },
  {
    name: 'splash-light',
    sizePx: 720,
    scale: 1,
    draw: (artwork) => artwork.drawMark({ moon: '#e8a85a', wave: '#08739a' }),
  },
  {
    name: 'splash-dark',
    sizePx: 720,
    scale: 1,
    draw: (artwork) => artwork.drawMark({ moon: '#f9dc9c', wave: '#7fd1cb' }),
  },
];

function renderPng(canvasKit: CanvasKit, { name, sizePx, scale, draw }: ImageSpec): Uint8Array {
  const surface = canvasKit.MakeSurface(sizePx, sizePx);
  if (!surface) throw new Error(`Cannot create a ${sizePx} px surface for ${name}.`);
  const canvas = surface.getCanvas();
  const marginPx = (sizePx * (1 - scale)) / 2;
  const pixelsPerUnit = (sizePx * scale) / ARTWORK_SIZE;
  canvas.clear(canvasKit.TRANSPARENT);
  canvas.translate(marginPx, marginPx);
  canvas.scale(pixelsPerUnit, pixelsPerUnit);
  draw(createArtwork(canvasKit, canvas));
  const png = surface.makeImageSnapshot().encodeToBytes();
  if (!png) throw new Error(`Cannot encode ${name} as PNG.`);
  return png;
}

void loadCanvasKit().then((canvasKit) => {
  for (const image of IMAGES) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${image.name}.png`), renderPng(canvasKit, image));
  }
});
