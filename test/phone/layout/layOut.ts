import Yoga, {Edge, Errata, MeasureMode, type Node} from 'yoga-layout';
import {WINDOW} from '../host/state';
import type {View} from '../host/views';
import type {Box} from './box';
import {applyStyle} from './style';
import {holdsText, setText, type Paragraph} from './text';

/** iOS's wheel sizes itself. */
const WHEEL = {width: 320, maxWidth: '100%', height: 216};

// As React Native sets Yoga up.
const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(WINDOW.scale);

/** A view as Yoga has it. */
interface Placed {
  view: View;
  node: Node;
  children: Placed[];
  modals: View[];
  textIn?(room: number): Paragraph;
}

const isModal = ({type}: View): boolean => type.endsWith('ModalHostView');

/** Leaves out covered screens, other tabs, and the shapes of a drawing, which Yoga does not place. */
function shownChildren(view: View): View[] {
  if (holdsText(view) || view.type.startsWith('RNSVG')) return [];
  return view.children
    .slice(view.type === 'RNSScreenStack' ? -1 : 0)
    .filter(
      ({type, props}) =>
        type !== 'RNSScreenStackHeaderConfig' &&
        props.activityState !== 0 &&
        props.visible !== false &&
        props.display !== 'none',
    )
    .flatMap(child =>
      child.props.display === 'contents' ? shownChildren(child) : child,
    );
}

function boxOf({view, node, children, textIn}: Placed, parent?: Box): Box {
  const {left, top, width, height} = node.getComputedLayout();
  const {translateX = 0, translateY = 0} = Object.assign(
    {},
    ...(view.props.transform ?? []),
  );
  const [x, y] = [left + translateX, top + translateY];
  const box: Box = {view, parent, x, y, width, height, children: []};
  box.children = children.map(child => boxOf(child, box));
  if (textIn) {
    const inset = (edge: Edge): number =>
      node.getComputedPadding(edge) + node.getComputedBorder(edge);
    const room = {
      x: inset(Edge.Left),
      y: inset(Edge.Top),
      width: width - inset(Edge.Left) - inset(Edge.Right),
      height: height - inset(Edge.Top) - inset(Edge.Bottom),
    };
    box.text = {...textIn(room.width), room};
  }
  return box;
}

/** Gives the function that lays views out in the window with Yoga. Each open modal follows as a layer of its own. */
export function createLayOut(textScale: number): (roots: View[]) => Box[] {
  // React replaces only the views that change, so the rest keep their nodes and what Yoga has worked out.
  const known = new Map<View, Placed>();

  function measured(view: View, node: Node): Placed['textIn'] {
    const byRoom: Record<number, Paragraph> = {};
    const textIn = (room: number) =>
      (byRoom[room] ??= setText(view, textScale, room));
    node.setMeasureFunc((width, mode) =>
      textIn(mode === MeasureMode.Undefined ? Infinity : width),
    );
    return textIn;
  }

  function place(view: View): Placed {
    if (known.has(view)) return known.get(view)!;
    const node = Yoga.Node.create(config);
    if (view.type === 'RNDateTimePicker') applyStyle(node, WHEEL);
    applyStyle(node, view.props);

    const shown = shownChildren(view);
    const children = shown.filter(child => !isModal(child)).map(place);
    children.forEach(({node: child}, index) => {
      child.getParent()?.removeChild(child);
      node.insertChild(child, index);
    });
    const textIn = holdsText(view) ? measured(view, node) : undefined;
    const placed = {
      view,
      node,
      children,
      textIn,
      modals: shown.filter(isModal),
    };
    known.set(view, placed);
    return placed;
  }

  function layersOf(children: View[], unused: Set<View>): Box[] {
    const {width, height} = WINDOW;
    const window = place({
      tag: 0,
      type: 'Window',
      props: {width, height},
      children,
    });
    window.node.calculateLayout(width, height);

    const modals: View[] = [];
    (function visit(placed: Placed): void {
      unused.delete(placed.view);
      modals.push(...placed.modals);
      placed.children.forEach(visit);
    })(window);
    return [
      boxOf(window),
      ...modals.flatMap(modal => layersOf(modal.children, unused)),
    ];
  }

  return roots => {
    const unused = new Set(known.keys());
    const layers = layersOf(roots, unused);
    for (const view of unused) {
      known.get(view)!.node.free();
      known.delete(view);
    }
    return layers;
  };
}
