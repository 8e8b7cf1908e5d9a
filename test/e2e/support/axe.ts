import axe from 'axe-core';

/** Runs every axe rule on the current screen in both themes, and describes each violation. */
export async function findAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const descriptions = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // The app receives the new scheme in one frame, and has rendered it by the next.
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    const violations = await page.evaluate(
      async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
    );
    for (const { id, nodes } of violations) {
      descriptions.push(
        `${new URL(page.url()).pathname} (${colorScheme}) ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
      );
    }
  }
  return descriptions;
}
