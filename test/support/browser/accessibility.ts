import {readFileSync} from 'node:fs';
import {expect, type Page} from '@playwright/test';
import type axe from 'axe-core';

const AXE_SCRIPT = readFileSync(
  new URL(import.meta.resolve('axe-core/axe.min.js')),
  'utf8',
);

/** Fails on anything that axe rates serious or critical on the page as it stands. */
export async function expectAccessible(page: Page): Promise<void> {
  if (await page.evaluate('!window.axe')) await page.evaluate(AXE_SCRIPT);
  const {violations} = await page.evaluate<axe.AxeResults>(
    `axe.run({resultTypes: ['violations'], preload: false})`,
  );
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect(findings, 'What axe found').toEqual([]);
}
