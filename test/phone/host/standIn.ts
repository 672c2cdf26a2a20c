export const ignore = (): void => {};

/** What a module that sends events must have. */
export const EMITTER = {addListener: ignore, removeListeners: ignore};

/** For a part that only draws or animates: it has what is given, and takes any other call without effect. */
export function inert(
  given: object = {},
  other: () => unknown = ignore,
): object {
  const known = {then: undefined, getConstants: () => given, ...given};
  return new Proxy(known, {
    get: (_known, name) =>
      name in known || typeof name === 'symbol'
        ? Reflect.get(known, name)
        : other,
  });
}
