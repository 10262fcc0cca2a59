import { expect, test } from './support/fixtures.js';
import { button, checkbox, field, heading, link } from './support/steps.js';

test('back, forward, the menu, sign-out and reload all ask before they drop what was typed', async ({
  server,
  openConsole,
}) => {
  const { admin, floor } = await server.company();
  const page = await openConsole(admin, { path: `/floors/${floor.id}` });
  async function keepEditing(label, typed, address) {
    await button(page, 'Keep editing').click();
    await expect(field(page, label)).toHaveValue(typed);
    await expect(page).toHaveURL(address);
  }
  async function type(label, words) {
    await field(page, label).fill(words);
    // A test can leave sooner than any hand, before the form has noticed the change.
    await page.waitForFunction(
      () => !dispatchEvent(new Event('beforeunload', { cancelable: true })),
    );
  }
  async function typeAZone() {
    await checkbox(page, 'Desk N-01').press('Enter');
    await type('Zone', 'Atrium');
  }

  await typeAZone();
  await button(page, 'Sign out').click();
  await keepEditing('Zone', 'Atrium', /\/floors\//);
  await link(page, 'People and teams').click();
  await keepEditing('Zone', 'Atrium', /\/floors\//);
  await link(page, 'People and teams').click();
  await button(page, 'Discard').click();

  await button(page, 'Add person').click();
  await type('Full name', 'Zoe Hart');
  await page.goBack();
  await keepEditing('Full name', 'Zoe Hart', /\/people$/);

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Floor 3')).toBeVisible();
  await expect(page).toHaveURL(/\/floors\//);

  await typeAZone();
  await page.goForward();
  await keepEditing('Zone', 'Atrium', /\/floors\//);
});
