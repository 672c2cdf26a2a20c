/** Lets every promise that is ready run. */
export function settle(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}
