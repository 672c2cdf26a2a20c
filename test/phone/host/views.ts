import {inert} from './standIn';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each native view has its own
export type Props = Record<string, any>;

/** A native view as React describes it. Its style is among its props. */
export interface View {
  tag: number;
  type: string;
  props: Props;
  children: View[];
  /** React's own, to address events to. */
  handle?: object;
}

function changed(view: View, children: View[], changes: Props = {}): View {
  const props = {...view.props, ...changes};
  for (const name in changes) props[name] ??= undefined;
  return {...view, props, children};
}

/** Takes the place of Fabric, to which React commits its trees of views. */
export class Views {
  roots: View[] = [];
  /** What each view does on a command, by its tag. */
  readonly commands = new Map<
    number,
    (name: string, values: unknown[]) => void
  >();
  private handleEvent?: (handle: unknown, type: string, event: object) => void;

  readonly uiManager = inert({
    createNode: (
      tag: number,
      type: string,
      _rootTag: number,
      props: Props | null,
      handle: object,
    ) => changed({tag, type, handle, props: {}, children: []}, [], props ?? {}),
    cloneNodeWithNewChildren: (view: View) => ({...view, children: []}),
    cloneNodeWithNewProps: (view: View, props: Props) =>
      changed(view, [...view.children], props),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) =>
      changed(view, [], props),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot: (_rootTag: number, roots: View[]) => (this.roots = roots),
    registerEventHandler: (handler: Views['handleEvent']) =>
      (this.handleEvent = handler),
    dispatchCommand: ({tag}: View, name: string, values: unknown[]) =>
      this.commands.get(tag)?.(name, values),
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
  });

  /** `Layout` reaches the view's `onLayout`. */
  send({handle, tag}: View, event: string, payload: object = {}): void {
    this.handleEvent!(handle, `top${event}`, {target: tag, ...payload});
  }
}
