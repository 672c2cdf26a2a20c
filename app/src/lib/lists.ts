export function toggled<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

export function sameItems(
  one: readonly unknown[],
  other: readonly unknown[],
): boolean {
  return (
    one.length === other.length &&
    one.every((item, place) => item === other[place])
  );
}

/** Replaces the item with this id, or adds it at the end. */
export function withItem<Item extends {id: string}>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({id}) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

/** "Crew 4 • Tama Reed", leaving out what is absent. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' • ');
}
