import {bytesAt} from '../host/files';
import {WINDOW} from '../host/state';
import type {Props} from '../host/views';
import type {Box} from '../layout/box';
import {isInput, widthOf} from '../layout/text';
import type {Phone} from '../phone';
import {colourOf, drawPiece, drawShape, element} from './svg';

const ALIGNMENTS: Props = {center: 0.5, right: 1};
/** Views that only the system can draw. They show as grey. */
const FOREIGN = /MapView|WebView|PreviewView|DateTimePicker|Progress|Activity/;

const CORNERS = ['TopLeft', 'TopRight', 'BottomRight', 'BottomLeft'];

function outline(
  {view: {props}, width, height}: Box,
  paint: Props,
  inset = 0,
): string {
  const [a = 0, b = 0, c = 0, d = 0] = CORNERS.map(corner => {
    const wanted = props[`border${corner}Radius`] ?? props.borderRadius ?? 0;
    return Math.max(0, Math.min(wanted, width / 2, height / 2) - inset);
  });
  const [right, bottom] = [width - inset, height - inset];
  const arc = (radius: number, x: number, y: number): string =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  const sides = [
    `M${inset} ${inset + a}${arc(a, 1, -1)}`,
    `H${right - b}${arc(b, 1, 1)}`,
    `V${bottom - c}${arc(c, -1, 1)}`,
    `H${inset + d}${arc(d, -1, -1)}z`,
  ];
  return element('path', {d: sides.join(''), ...paint});
}

function drawBorder(box: Box): string {
  const {width, height} = box;
  const {props} = box.view;
  const {borderWidth, borderTopWidth, borderBottomWidth, borderLeftWidth} =
    props;
  const stroke = colourOf(props.borderColor);
  const rules = [
    borderTopWidth && {width, height: borderTopWidth},
    borderLeftWidth && {width: borderLeftWidth, height},
    borderBottomWidth && {
      y: height - borderBottomWidth,
      width,
      height: borderBottomWidth,
    },
  ];
  return borderWidth
    ? outline(
        box,
        {fill: 'none', stroke, 'stroke-width': borderWidth},
        borderWidth / 2,
      )
    : rules
        .filter(Boolean)
        .map(rule => element('rect', {...rule, fill: stroke}))
        .join('');
}

function drawText({text, view}: Box): string {
  const {room, lines, height} = text!;
  const isCentred = isInput(view) && !view.props.multiline;
  let top = room.y + (isCentred ? (room.height - height) / 2 : 0);
  let drawn = '';
  for (const line of lines) {
    const spare = Math.max(0, room.width - line.width);
    let x = room.x + spare * (ALIGNMENTS[view.props.textAlign] ?? 0);
    for (const piece of line.pieces) {
      const {font, size} = piece.type;
      const rise = ((font.ascent + font.descent) / font.unitsPerEm) * size;
      drawn += drawPiece(piece, x, top + (line.height + rise) / 2);
      x += widthOf(piece);
    }
    top += line.height;
  }
  return drawn;
}

/** The window as SVG, without shadows. */
export function drawScreen({screen, state}: Phone): string {
  function drawContent(box: Box, top: number): string {
    const {view, width, height} = box;
    const {props} = view;
    if (box.text) return drawText(box);
    if (FOREIGN.test(view.type)) return outline(box, {fill: '#8886'});
    if (view.type.startsWith('RNSVG')) {
      const {minX, minY, vbWidth, vbHeight} = props;
      const viewBox = vbWidth && [minX, minY, vbWidth, vbHeight].join(' ');
      const shapes = view.children.map(drawShape).join('');
      return element('svg', {width, height, viewBox}, shapes);
    }
    if (view.type === 'RCTImageView') {
      const bytes = bytesAt(state, props.source[0].uri);
      const format = bytes.toString('latin1', 1, 4) === 'PNG' ? 'png' : 'jpeg';
      return element('image', {
        width,
        height,
        preserveAspectRatio: `xMidYMid ${props.resizeMode === 'contain' ? 'meet' : 'slice'}`,
        href: `data:image/${format};base64,${bytes.toString('base64')}`,
      });
    }
    const {x, y} = screen.offsetOf(box);
    const children = box.children.map(child => draw(child, top - y)).join('');
    return element('g', {transform: `translate(${-x} ${-y})`}, children);
  }

  function draw(box: Box, parentTop: number): string {
    const {tag, props} = box.view;
    const top = parentTop + box.y;
    if (top > WINDOW.height || top + box.height < 0) return '';

    let content = drawContent(box, top);
    if ((props.overflow ?? 'visible') !== 'visible' || isInput(box.view))
      content =
        element('clipPath', {id: `clip${tag}`}, outline(box, {})) +
        element('g', {'clip-path': `url(#clip${tag})`}, content);
    const ground = props.backgroundColor
      ? outline(box, {fill: colourOf(props.backgroundColor)})
      : '';
    return element(
      'g',
      {transform: `translate(${box.x} ${box.y})`, opacity: props.opacity},
      ground + content + drawBorder(box),
    );
  }

  const {width, height} = WINDOW;
  return element(
    'svg',
    {xmlns: 'http://www.w3.org/2000/svg', width, height},
    screen.layers.map(layer => draw(layer, 0)).join(''),
  );
}
