export function toggled<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

/** "Crew 4 • Tama Reed", leaving out what is absent. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' • ');
}
