import {INSETS, WINDOW} from '../host/state';
import {
  ancestorsOf,
  boxesIn,
  nameOf,
  scrollAxisOf,
  scrollRangeOf,
  type Box,
} from './box';
import {isInput} from './text';

/** For rounding. */
const SLACK = 1;
/** Less than this, and a page is read through a slit. */
const LEAST_SCROLLING_HEIGHT = 140;
/** It may break anywhere. */
const ADDRESS = /[@/]/;

function inWindow(box: Box, axis: 'x' | 'y'): number {
  return ancestorsOf(box).reduce((sum, outer) => sum + outer[axis], box[axis]);
}

function overflowOf(box: Box): string[] {
  const {parent, x, y, width, height} = box;
  const {props} = box.view;
  if (!parent) return [];
  // It may hang over its parent, as a count does over its tab.
  if (props.position === 'absolute') {
    const left = inWindow(box, 'x');
    const slides = ancestorsOf(box).some(outer => scrollAxisOf(outer) === 'x');
    const isOut = left < -SLACK || left + width > WINDOW.width + SLACK;
    return isOut && !slides ? ['leaves the window'] : [];
  }

  const excess = {
    ...(scrollAxisOf(parent) !== 'x' && {
      Left: -x,
      Right: x + width - parent.width,
    }),
    ...(scrollAxisOf(parent) !== 'y' && {
      Top: -y,
      Bottom: y + height - parent.height,
    }),
  };
  return Object.entries(excess)
    .filter(
      ([side, by]) =>
        by + Math.min(0, Number(props[`margin${side}`]) || 0) > SLACK,
    )
    .map(
      ([side, by]) =>
        `overflows at the ${side.toLowerCase()} by ${Math.round(by)}`,
    );
}

function textFaultsOf(box: Box): (string | false)[] {
  const {text, view} = box;
  if (!text?.words.trim()) return [];
  const isStyled = text.lines.every(({pieces}) =>
    pieces.every(({type}) => type.isStyled),
  );
  const top = inWindow(box, 'y');
  const isUnderBar =
    !ancestorsOf(box).some(outer => scrollAxisOf(outer) === 'y') &&
    (top < INSETS.top || top + box.height > WINDOW.height - INSETS.bottom);
  const broken = text.brokenWords.find(word => !ADDRESS.test(word));
  // What is typed scrolls inside its box.
  const isCutOff = !isInput(view) && text.height > text.room.height + SLACK;
  return [
    !isStyled && 'is unstyled',
    isUnderBar && 'is under a system bar',
    broken !== undefined && `breaks inside "${broken}"`,
    isCutOff && 'is cut off',
  ];
}

function isSlit(box: Box): boolean {
  return (
    scrollAxisOf(box) === 'y' &&
    scrollRangeOf(box) > SLACK &&
    box.height < LEAST_SCROLLING_HEIGHT
  );
}

/** Named by its words, or by those of the nearest part that has some. */
function describe(box: Box): string {
  const name = [box, ...ancestorsOf(box)].map(nameOf).find(Boolean) ?? '';
  return `${box.view.type} "${name.slice(0, 60)}"`;
}

export function faultsIn(layers: Box[]): string[] {
  return layers
    .flatMap(boxesIn)
    .flatMap(box =>
      [
        ...overflowOf(box),
        ...textFaultsOf(box),
        isSlit(box) && `scrolls in a height of ${Math.round(box.height)}`,
      ]
        .filter(Boolean)
        .map(fault => `${describe(box)} ${fault}`),
    );
}
