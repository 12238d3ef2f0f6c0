import { AxeBuilder } from '@axe-core/playwright';

/** Returns the serious and critical axe findings on `page`, one line per element. */
export async function listSeriousViolations(page) {
  // Legacy mode scans in the page itself instead of opening a second one.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
