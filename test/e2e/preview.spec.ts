import { expect, test } from './support/fixtures';

test('a second tab says that the logbook is open elsewhere', async ({ app, context }) => {
  await app.startFresh();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByRole('heading')).toHaveText('EV Logbook is open in another tab');
});
