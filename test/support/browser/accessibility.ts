import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

/** Fails on anything that axe rates serious or critical on the page as it stands. */
export async function expectAccessible(page: Page): Promise<void> {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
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
