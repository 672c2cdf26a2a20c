import type {View} from '../host/views';
import type {Paragraph} from './text';

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

/** A view with its place in its parent. */
export interface Box extends Frame {
  view: View;
  parent?: Box;
  children: Box[];
  /** `room` is what the view's border and padding leave. */
  text?: Paragraph & {room: Frame};
}

/** Itself first, then in reading order. */
export function boxesIn(box: Box): Box[] {
  const found: Box[] = [];
  (function visit(next: Box): void {
    found.push(next);
    next.children.forEach(visit);
  })(box);
  return found;
}

/** Nearest first. */
export function ancestorsOf({parent}: Box): Box[] {
  return parent ? [parent, ...ancestorsOf(parent)] : [];
}

export function wordsIn(box: Box): string {
  return boxesIn(box)
    .flatMap(({text}) => text?.words || [])
    .join(' ');
}

/** What a screen reader calls it. */
export function nameOf(box: Box): string {
  return box.view.props.accessibilityLabel ?? wordsIn(box);
}

export function scrollAxisOf({view}: Box): 'x' | 'y' | undefined {
  if (!view.type.endsWith('ScrollView')) return undefined;
  return view.props.flexDirection === 'row' ? 'x' : 'y';
}

/** How far it can scroll. */
export function scrollRangeOf(box: Box): number {
  const size = scrollAxisOf(box) === 'x' ? 'width' : 'height';
  return Math.max(0, (box.children.at(-1)?.[size] ?? 0) - box[size]);
}
