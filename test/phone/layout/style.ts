import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout';
import type {Props} from '../host/views';

type Setter = (node: Node, value: Props[string]) => unknown;

/** `space-between` is `Justify.SpaceBetween`. */
function member<Members extends object>(members: Members, keyword: string) {
  const name = Object.keys(members).find(
    key => key.toLowerCase() === keyword.replaceAll('-', ''),
  );
  if (!name) throw new Error(`Yoga has no "${keyword}"`);
  return members[name as keyof Members & string];
}

const SETTERS: Record<string, Setter> = {
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  flex: (node, value) => node.setFlex(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  flexDirection: (node, word) =>
    node.setFlexDirection(member(FlexDirection, word)),
  flexWrap: (node, word) => node.setFlexWrap(member(Wrap, word)),
  justifyContent: (node, word) => node.setJustifyContent(member(Justify, word)),
  alignContent: (node, word) => node.setAlignContent(member(Align, word)),
  alignItems: (node, word) => node.setAlignItems(member(Align, word)),
  alignSelf: (node, word) => node.setAlignSelf(member(Align, word)),
  position: (node, word) => node.setPositionType(member(PositionType, word)),
  overflow: (node, word) => node.setOverflow(member(Overflow, word)),
};

const SIDES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End'] as const;
const EDGES = {
  ...Object.fromEntries(SIDES.map(side => [side, Edge[side]])),
  '': Edge.All,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Inline: Edge.Horizontal,
  Block: Edge.Vertical,
};
for (const [name, edge] of Object.entries(EDGES)) {
  SETTERS[`margin${name}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${name}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${name}Width`] = (node, value) => node.setBorder(edge, value);
  SETTERS[`inset${name}`] = (node, value) => node.setPosition(edge, value);
}
for (const side of SIDES)
  SETTERS[side.toLowerCase()] = SETTERS[`inset${side}`]!;

export function applyStyle(node: Node, props: Props): void {
  for (const name in props)
    if (props[name] !== undefined) SETTERS[name]?.(node, props[name]);
}
