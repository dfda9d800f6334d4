export interface Point {
  x: number;
  y: number;
}

export type Stroke = readonly Point[];

/** Minimum total length of the strokes, in points. */
const MIN_STROKE_LENGTH = 80;
/** Minimum width or height of the drawing, which rejects a finger that jitters in one position. */
const MIN_EXTENT = 40;

function getStrokeLength(stroke: Stroke): number {
  return stroke.reduce((sum, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return sum + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
}

function getExtent(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Reports whether `strokes` are long and wide enough to count as a signature. */
export function isValidSignature(strokes: readonly Stroke[]): boolean {
  const points = strokes.flat();
  const totalLength = strokes.reduce((sum, stroke) => sum + getStrokeLength(stroke), 0);
  const extent = Math.max(getExtent(points.map(({ x }) => x)), getExtent(points.map(({ y }) => y)));
  return totalLength >= MIN_STROKE_LENGTH && extent >= MIN_EXTENT;
}

/** Returns SVG path data that smooths `stroke` with quadratic curves through segment midpoints. */
export function createStrokePath(stroke: Stroke): string {
  return stroke
    .map(({ x, y }, index) => {
      const next = stroke[index + 1] ?? { x, y };
      const curve = `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
      return index === 0 ? `M${x} ${y}${curve}` : curve;
    })
    .join('');
}
