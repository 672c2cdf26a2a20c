import {isDeepStrictEqual} from 'node:util';
import {
  ancestorsOf,
  boxesIn,
  scrollAxisOf,
  scrollRangeOf,
  type Box,
  type Frame,
  type Point,
} from '../layout/box';
import {createLayOut} from '../layout/layOut';
import {Views, type View} from './views';

const NOWHERE: Frame = {x: 0, y: 0, width: 0, height: 0};

/** The app's views as laid out in the window: where each is, how far it is scrolled, and what a finger would touch. */
export class Screen {
  readonly views = new Views();
  /** The app, then each open modal. */
  layers: Box[] = [];
  private laidOut = this.views.roots;
  private readonly reported = new Map<number, Frame>();
  private readonly scrolled = new Map<number, number>();
  private readonly layOut;

  constructor(textScale: number, ended: AbortSignal) {
    this.layOut = createLayOut(textScale);
    // Yoga's nodes would keep the whole app in memory.
    ended.addEventListener('abort', () => this.layOut([]));
  }

  /** Lays out what React last committed, and tells the views that ask. False if nothing was new. */
  update(): boolean {
    if (this.laidOut === this.views.roots) return false;
    this.laidOut = this.views.roots;
    this.layers = this.layOut(this.laidOut);
    for (const {view, x, y, width, height} of this.layers.flatMap(boxesIn)) {
      if (!view.props.onLayout) continue;
      const layout = {x, y, width, height};
      if (isDeepStrictEqual(this.reported.get(view.tag), layout)) continue;
      this.reported.set(view.tag, layout);
      this.views.send(view, 'Layout', {layout});
    }
    return true;
  }

  offsetOf(box: Box): Point {
    const axis = scrollAxisOf(box);
    const wanted =
      this.scrolled.get(box.view.tag) ?? box.view.props.contentOffset?.y ?? 0;
    return {
      x: 0,
      y: 0,
      ...(axis && {[axis]: Math.min(wanted, scrollRangeOf(box))}),
    };
  }

  private boxOf({tag}: View): Box | undefined {
    return this.layers.flatMap(boxesIn).find(box => box.view.tag === tag);
  }

  /** In the window. */
  frameOf(view: View): Frame {
    const box = this.boxOf(view);
    if (!box) return NOWHERE;
    let {x, y} = box;
    for (const outer of ancestorsOf(box)) {
      const offset = this.offsetOf(outer);
      x += outer.x - offset.x;
      y += outer.y - offset.y;
    }
    return {x, y, width: box.width, height: box.height};
  }

  centreOf(view: View): Point {
    const {x, y, width, height} = this.frameOf(view);
    return {x: x + width / 2, y: y + height / 2};
  }

  scroll(scroller: Box, to: number): void {
    const before = this.offsetOf(scroller);
    this.scrolled.set(scroller.view.tag, Math.max(0, to));
    const contentOffset = this.offsetOf(scroller);
    if (isDeepStrictEqual(before, contentOffset)) return;
    const sizeOf = ({width, height}: Box) => ({width, height});
    this.views.send(scroller.view, 'Scroll', {
      contentOffset,
      contentSize: sizeOf(scroller.children.at(-1)!),
      layoutMeasurement: sizeOf(scroller),
    });
  }

  /** Scrolls it to near the top, clear of what floats over a list. */
  reveal(view: View): void {
    const box = this.boxOf(view);
    for (const outer of box ? ancestorsOf(box) : []) {
      const axis = scrollAxisOf(outer);
      if (!axis) continue;
      const extent = axis === 'x' ? outer.width : outer.height;
      const place = this.frameOf(outer.view)[axis] + extent / 5;
      const gap = this.centreOf(view)[axis] - place;
      this.scroll(outer, this.offsetOf(outer)[axis] + gap);
    }
  }

  /** What a finger at this place lands on. */
  touchedAt(place: Point): Box | undefined {
    return this.hit(this.layers.at(-1)!, place);
  }

  /** The view that a finger on the middle of this one lands on, unless that is no part of it. */
  touchedIn(view: View): View | undefined {
    const hit = this.touchedAt(this.centreOf(view));
    const path = hit ? [hit, ...ancestorsOf(hit)] : [];
    return path.some(box => box.view.tag === view.tag) ? hit?.view : undefined;
  }

  private hit(box: Box, inParent: Point): Box | undefined {
    const {pointerEvents, overflow = 'visible'} = box.view.props;
    const x = inParent.x - box.x;
    const y = inParent.y - box.y;
    const isInside = x >= 0 && y >= 0 && x < box.width && y < box.height;
    if (pointerEvents === 'none' || (!isInside && overflow !== 'visible'))
      return undefined;

    const offset = this.offsetOf(box);
    for (const child of box.children.toReversed()) {
      const found = this.hit(child, {x: x + offset.x, y: y + offset.y});
      if (found) return found;
    }
    return isInside && pointerEvents !== 'box-none' ? box : undefined;
  }
}
