import {expect, type Locator} from '@playwright/test';

const SLOWEST_GAP_MS = 450;
const STEPS = 3;
/** The page's clock runs on until it is told where to stop. */
const STOP_WITHIN_MS = 3000;

/** Buttons are named with their dialog, as in `Filter: Dismiss`. */
export interface Tapped {
  button: string;
  /** Those that stay in view in the dialogs that were open: Dismiss, and the footer's. */
  offered: string[];
}

/** Runs in the page. */
function survey(control: Element) {
  const dialogOf = (button: Element) => button.closest('[role="dialog"]');
  const nameOf = (button: Element): string =>
    `${dialogOf(button)?.ariaLabel}: ${button.ariaLabel ?? button.textContent}`;
  const scrolls = (part: Element): boolean =>
    part !== dialogOf(part) &&
    (getComputedStyle(part).overflow.includes('auto') ||
      scrolls(part.parentElement!));

  const {left, top, width, height} = control.getBoundingClientRect();
  return {
    place: {x: left + width / 2, y: top + height / 2},
    nowMs: Date.now(),
    byTouch: navigator.maxTouchPoints > 0,
    button: nameOf(control),
    offered: [...document.querySelectorAll('[role="dialog"] [role="button"]')]
      .filter(button => !scrolls(button) && button.ariaBusy !== 'true')
      .map(nameOf),
  };
}

/** Taps twice at one place, on a stopped clock. The second tap may meet the same control, and no other. */
export async function doubleTap(control: Locator): Promise<Tapped> {
  const {clock, touchscreen, mouse} = control.page();
  await control.click({trial: true});
  const first = (await control.elementHandle())!;
  const {place, nowMs, byTouch, ...tapped} = await first.evaluate(survey);
  const {x, y} = place;
  const press = (): Promise<void> =>
    byTouch ? touchscreen.tap(x, y) : mouse.click(x, y);

  await clock.pauseAt(nowMs + STOP_WITHIN_MS);
  await press();
  for (let step = 0; step < STEPS; step++)
    await clock.runFor(SLOWEST_GAP_MS / STEPS);
  const met = await first.evaluate((element, at) => {
    const under = document.elementFromPoint(at.x, at.y)!;
    // A busy button lets the pointer through to its parent.
    return element.contains(under) || under === element.parentElement
      ? 'itself'
      : (under.getAttribute('data-testid') ?? under.outerHTML.slice(0, 300));
  }, place);
  expect(['itself', 'tap-shield'], tapped.button).toContain(met);
  await press();
  await clock.runFor(SLOWEST_GAP_MS);
  await clock.resume();
  return tapped;
}
