import type {Props, View} from '../host/views';
import {onceAWord, typeOf, widthOf, type Piece} from '../layout/text';

const SHAPES: Record<string, string[]> = {
  RNSVGPath: ['d'],
  RNSVGRect: ['x', 'y', 'width', 'height', 'rx', 'ry'],
  RNSVGCircle: ['cx', 'cy', 'r'],
  RNSVGEllipse: ['cx', 'cy', 'rx', 'ry'],
  RNSVGLine: ['x1', 'y1', 'x2', 'y2'],
};
const ANCHORS: Props = {middle: 0.5, end: 1};

export function element(name: string, attributes: Props, inner = ''): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${written.join('')}>${inner}</${name}>`;
}

/** From React Native's ARGB number. */
export function colourOf(argb: number | undefined): string {
  if (argb === undefined) return 'none';
  const [alpha, ...rgb] = [24, 16, 8, 0].map(shift => (argb >>> shift) & 255);
  return `rgba(${rgb.join()},${alpha! / 255})`;
}

const outlineOf = onceAWord((font, text) => {
  const {glyphs, positions} = font.layout(text);
  let outline = '';
  let pen = 0;
  for (const [index, glyph] of glyphs.entries()) {
    outline += glyph.path.translate(pen, 0).toSVG();
    pen += positions[index]!.xAdvance;
  }
  return outline;
});

/** As outlines, so that the picture has the very letters that were measured. */
export function drawPiece(piece: Piece, x: number, baseline: number): string {
  const scale = piece.type.size / piece.type.font.unitsPerEm;
  return element('path', {
    d: outlineOf(piece),
    fill: colourOf(piece.type.color),
    transform: `matrix(${scale} 0 0 ${-scale} ${x} ${baseline})`,
  });
}

const pick = (props: Props, names: string[]): Props =>
  Object.fromEntries(names.map(name => [name, props[name]]));

const brushOf = (brush?: Props): string =>
  brush?.brushRef ? `url(#${brush.brushRef})` : colourOf(brush?.payload);

function drawGradient(props: Props): string {
  const stops = [];
  for (let index = 0; index < props.gradient.length; index += 2) {
    const [offset, colour] = props.gradient.slice(index);
    stops.push(element('stop', {offset, 'stop-color': colourOf(colour)}));
  }
  const line = pick(props, ['x1', 'y1', 'x2', 'y2']);
  return element('linearGradient', {id: props.name, ...line}, stops.join(''));
}

function drawLabel({props, children}: View): string {
  const text = children.map(span => span.props.content ?? '').join('');
  const type = typeOf({...props.font, color: props.fill?.payload}, 1);
  const shift = widthOf({text, type}) * (ANCHORS[props.font?.textAnchor] ?? 0);
  return drawPiece(
    {text, type},
    (props.x?.[0] ?? 0) - shift,
    props.y?.[0] ?? 0,
  );
}

/** Turns one of react-native-svg's views back into SVG. */
export function drawShape(view: View): string {
  const {type, props, children} = view;
  if (type === 'RNSVGLinearGradient') return drawGradient(props);
  if (type === 'RNSVGClipPath') return '';
  const common = {
    opacity: props.opacity,
    transform: props.matrix && `matrix(${props.matrix.join(' ')})`,
  };
  if (type === 'RNSVGText') return element('g', common, drawLabel(view));
  const geometry = SHAPES[type];
  if (!geometry) return element('g', common, children.map(drawShape).join(''));
  return element(type.replace('RNSVG', '').toLowerCase(), {
    ...common,
    ...pick(props, geometry),
    fill: brushOf(props.fill),
    'fill-opacity': props.fillOpacity,
    stroke: brushOf(props.stroke),
    'stroke-opacity': props.strokeOpacity,
    'stroke-width': props.strokeWidth,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}
