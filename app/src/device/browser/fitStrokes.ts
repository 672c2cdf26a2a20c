const MARGIN_PX = 8;

interface Size {
  width: number;
  height: number;
}

/** Strokes that a pad of this size would cut are centred on it, and shrunk in proportion to fit. */
export function fitStrokes<Stroke extends {points: {x: number; y: number}[]}>(
  strokes: Stroke[],
  {width, height}: Size,
): Stroke[] {
  const points = strokes.flatMap(stroke => stroke.points);
  if (points.every(({x, y}) => x <= width && y <= height)) return strokes;

  const extentOf = (axis: 'x' | 'y'): {middle: number; length: number} => {
    const least = Math.min(...points.map(point => point[axis]));
    const most = Math.max(...points.map(point => point[axis]));
    return {middle: (least + most) / 2, length: most - least};
  };
  const [across, down] = [extentOf('x'), extentOf('y')];
  const scale = Math.min(
    1,
    width / (across.length + 2 * MARGIN_PX),
    height / (down.length + 2 * MARGIN_PX),
  );
  return strokes.map(stroke => ({
    ...stroke,
    points: stroke.points.map(point => ({
      ...point,
      x: width / 2 + (point.x - across.middle) * scale,
      y: height / 2 + (point.y - down.middle) * scale,
    })),
  }));
}
