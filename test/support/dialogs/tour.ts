import {expect, test, type Locator, type Page} from '@playwright/test';
import type {Company} from '../company';
import type {TestServer} from '../server';
import {boxOf} from '../steps/account';
import {doubleTap, type Tapped} from './doubleTap';

export interface Scene {
  page: Page;
  server: TestServer;
  company: Company;
  /** Of "Check-in", whose `yesNo` question has an alert rule. */
  formId: string;
  /** Of the worker's Hazard, which has a photo. */
  recordId: string;
}

/** The name of a button to double-tap, or something else to do. */
export type Step = string | RegExp | ((scene: Scene) => Promise<unknown>);

/** Under the names of the files that open them, the steps that open some dialogs and close them again. */
export type Tour = Record<string, (Step | Step[])[]>;

export function visit(path: string | ((scene: Scene) => string)): Step {
  return scene =>
    scene.page.goto(typeof path === 'string' ? path : path(scene));
}

export function type(label: string, text: string): Step {
  return ({page}) => boxOf(page, label).fill(text);
}

export function see(text: string): Step {
  return ({page}) =>
    expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
}

/** Opens a dialog, and leaves it by each of these buttons in turn. */
export function eachWayOut(
  opener: Step | Step[],
  ...ways: (Step | Step[])[]
): Step[] {
  return ways.flatMap(way => [opener, way].flat());
}

/** Backs out of a question in both ways, then asks it again and takes these steps. */
export function confirming(opener: Step | Step[], ...steps: Step[]): Step[] {
  return eachWayOut(opener, 'Dismiss', 'Cancel', steps);
}

export const closed: Step = ({page}) =>
  expect(page.getByRole('dialog')).toHaveCount(0);

/** The dialog that is on top comes last in the page. */
function controlNamed(page: Page, name: string | RegExp): Locator {
  return page
    .getByRole('button', {name, exact: true})
    .or(page.getByRole('radio', {name, exact: true}))
    .last();
}

/** Fails if a dialog on the way has a button that stays in view and was not double-tapped. */
export async function takeTour(tour: Tour, scene: Scene): Promise<void> {
  await scene.page.clock.install();
  for (const [files, steps] of Object.entries(tour))
    await test.step(files, async () => {
      const taps: Tapped[] = [];
      for (const step of [...steps.flat(), closed]) {
        if (typeof step === 'function') await step(scene);
        else taps.push(await doubleTap(controlNamed(scene.page, step)));
      }

      const offered = new Set(taps.flatMap(tap => tap.offered));
      expect(offered.size, `Buttons met in ${files}`).toBeGreaterThan(0);
      for (const {button} of taps) offered.delete(button);
      expect.soft([...offered], `Never double-tapped in ${files}`).toEqual([]);
    });
}
