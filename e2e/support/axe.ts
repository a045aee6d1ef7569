import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Fails the test, without ending it, on a serious or critical violation in `page`. */
export async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // React Native's autofill hints are not HTML's tokens.
    .disableRules('autocomplete-valid')
    .analyze();
  const findings = violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact!))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
  expect.soft(findings, `axe violations on ${screenName}`).toEqual([]);
}
