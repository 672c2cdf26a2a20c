const resets: (() => void)[] = [];

/** A part of the phone that tests read and change. Each test starts with it as new. */
export function phoneState<State extends object>(create: () => State): State {
  const state = create();
  resets.push(() => Object.assign(state, create()));
  return state;
}

export function resetPhone(): void {
  resets.forEach(reset => reset());
}
