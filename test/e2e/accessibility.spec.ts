import { listRoutePaths } from '../support/route-paths';
import { findAxeViolations } from './support/axe';
import { overwriteDatabaseFile } from './support/database-file';
import { expect, test } from './support/fixtures';
import { tourEveryRoute } from './support/route-tour';

const MIN_TOUCH_SIZE = 44;

test.use({ viewport: { width: 320, height: 640 } });

/** The controls that are too small for a thumb, or reach past the side of the screen. */
function findUnreachableControls(page) {
  const controls = ['radio', 'tab', 'switch', 'checkbox'].reduce(
    (locator, role) => locator.or(page.getByRole(role)),
    page.getByRole('button'),
  );
  return controls.evaluateAll((elements, minSize) => {
    const isUnreachable = ({ width, height, left, right }) =>
      Math.round(Math.min(width, height)) < minSize || left < 0 || right > window.innerWidth;
    return elements
      .filter((element) => isUnreachable(element.getBoundingClientRect()))
      .map((element) => `${location.pathname} unreachable: ${element.ariaLabel ?? element.textContent}`);
  }, MIN_TOUCH_SIZE);
}

test('every route is accessible on a small phone, in both themes', async ({ app, page }) => {
  test.setTimeout(400_000);
  const visitedPaths = new Set();
  const violations = [];
  await tourEveryRoute(app, async () => {
    visitedPaths.add(new URL(page.url()).pathname);
    violations.push(...(await findAxeViolations(page)), ...(await findUnreachableControls(page)));
  });
  expect(violations).toEqual([]);
  expect([...visitedPaths].sort()).toEqual(listRoutePaths());
});

test('the empty states are accessible', async ({ app, page }) => {
  await app.startFresh();
  expect(await findAxeViolations(page)).toEqual([]);
  await app.openTab('Statistics');
  await expect(app.getScreen()).toContainText('No distance in this period');
  expect(await findAxeViolations(page)).toEqual([]);
});

test('a form announces its errors, and focuses the first invalid field', async ({ app, page }) => {
  await app.startFresh();
  await app.tapButton('Add vehicle');
  await app.fillForm({ Name: 'Commuter' });
  await app.tapButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Fill this in');
  await expect(app.getField('Battery capacity')).toBeFocused();
  expect(await findAxeViolations(page)).toEqual([]);
});

test('the recovery screen is accessible', async ({ app, page }) => {
  await app.startFresh();
  await overwriteDatabaseFile(page, 0, [255]);
  await page.goto('/');
  await expect(app.getScreen()).toContainText('damaged');
  expect(await findAxeViolations(page)).toEqual([]);
});
