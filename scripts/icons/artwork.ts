import type { Canvas, CanvasKit, Paint, Path } from 'canvaskit-wasm';

/** The artwork is drawn in a square of this many units. */
export const ARTWORK_SIZE = 100;

/** A circle of radius 19 at (48, 37), less a circle of radius 15.5 at (57.5, 30). */
const MOON_CIRCLE = 'M29 37a19 19 0 1 0 38 0a19 19 0 1 0-38 0Z';
const MOON_SHADOW = 'M42 30a15.5 15.5 0 1 0 31 0a15.5 15.5 0 1 0-31 0Z';
const STARS = [
  { x: 72, y: 22, radius: 3.4 },
  { x: 80.5, y: 35, radius: 1.9 },
  { x: 20, y: 24, radius: 2.1 },
];
const SWELLS = [
  { wave: { y: 68, amplitude: 2.6, crestX: 30 }, colors: ['#2f97b0', '#1f84a3'] },
  { wave: { y: 77, amplitude: 3, crestX: 50 }, colors: ['#6cc8c8', '#4db3bd'] },
  { wave: { y: 87, amplitude: 3.2, crestX: 30 }, colors: ['#d3f3ee', '#a5e2db'] },
];
const MARK_WAVE = { y: 72, amplitude: 3.6, crestX: 30 };
const WAVELENGTH = 40;

const NIGHT_SKY = ['#1b2555', '#08739a'];
const MOONLIGHT = ['#fff8e7', '#f9dc9c'];

interface MarkColors {
  moon: string;
  wave: string;
}

export interface Artwork {
  /** The sky and the sea. */
  drawScenery(): void;
  /** The moon and the stars. */
  drawMoonAndStars(): void;
  /** The moon above a wave line, in flat colours on a transparent background. */
  drawMark(colors: MarkColors): void;
}

function getWavePath({ y, amplitude, crestX }: typeof MARK_WAVE, startX: number, endX: number): string {
  const stepX = 0.25;
  const points = Array.from({ length: (endX - startX) / stepX + 1 }, (_, index) => {
    const x = startX + index * stepX;
    return `${x} ${y - amplitude * Math.cos((2 * Math.PI * (x - crestX)) / WAVELENGTH)}`;
  });
  return `M${points.join('L')}`;
}

export function createArtwork(canvasKit: CanvasKit, canvas: Canvas): Artwork {
  /** A vertical gradient through `colors` from `topY` to `bottomY`. */
  function createPaint(colors: string[], topY = 0, bottomY = ARTWORK_SIZE): Paint {
    const paint = new canvasKit.Paint();
    const stops = colors.map((color) => canvasKit.parseColorString(color));
    paint.setAntiAlias(true);
    paint.setShader(
      canvasKit.Shader.MakeLinearGradient([0, topY], [0, bottomY], stops, null, canvasKit.TileMode.Clamp),
    );
    return paint;
  }

  function parsePath(svgPath: string): Path {
    const path = canvasKit.Path.MakeFromSVGString(svgPath);
    if (!path) throw new Error(`Invalid SVG path: ${svgPath}`);
    return path;
  }

  function drawMoon(paint: Paint): void {
    canvas.save();
    canvas.clipPath(parsePath(MOON_SHADOW), canvasKit.ClipOp.Difference, true);
    canvas.drawPath(parsePath(MOON_CIRCLE), paint);
    canvas.restore();
  }

  return {
    drawScenery() {
      canvas.drawPaint(createPaint(NIGHT_SKY, 0, 85));
      for (const { wave, colors } of SWELLS) {
        // The sea extends past the square, because an adaptive icon's layers do.
        const sea = `${getWavePath(wave, -50, 150)}V150H-50Z`;
        canvas.drawPath(parsePath(sea), createPaint(colors, wave.y - wave.amplitude, wave.y + 12));
      }
    },
    drawMoonAndStars() {
      drawMoon(createPaint(MOONLIGHT, 18, 56));
      for (const { x, y, radius } of STARS) {
        const star = `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`;
        canvas.drawPath(parsePath(star), createPaint(MOONLIGHT));
      }
    },
    drawMark(colors) {
      const wavePaint = createPaint([colors.wave]);
      wavePaint.setStyle(canvasKit.PaintStyle.Stroke);
      wavePaint.setStrokeWidth(6.5);
      wavePaint.setStrokeCap(canvasKit.StrokeCap.Round);
      wavePaint.setStrokeJoin(canvasKit.StrokeJoin.Round);
      canvas.drawPath(parsePath(getWavePath(MARK_WAVE, 21, 79)), wavePaint);
      drawMoon(createPaint([colors.moon]));
    },
  };
}
