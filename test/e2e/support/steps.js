import jsQR from 'jsqr';
import sharp from 'sharp';
import { latestCode } from '../../support/client.js';

const named = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = named('button');
export const radio = named('radio');
export const checkbox = named('checkbox');
export const heading = named('heading');
export const dialog = named('dialog');
export const link = named('link');
export const toggle = named('switch');
export const verdict = (page) => named('status')(page, 'Result');
export const tableRow = (scope, words) => scope.getByRole('row').filter({ hasText: words });
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const openTab = (page, name) => named('tab')(page, name).click();

export async function askForCode(page, email) {
  await field(page, 'Work e-mail').fill(email);
  await button(page, 'Continue').click();
}

export async function signIn(page, mailCatcher, email) {
  await askForCode(page, email);
  await heading(page, 'Enter your code').waitFor();
  await field(page, 'Sign-in code').fill(latestCode(mailCatcher, email));
}

/** Presses `control` and waits for a toast with `words`. It soon goes, so every frame is checked. */
export async function pressForToast(control, words) {
  const shows = (wanted) =>
    [...document.querySelectorAll('[role=status]')].some(({ textContent }) =>
      textContent.includes(wanted),
    );
  await Promise.all([control.page().waitForFunction(shows, words), control.click()]);
}

/** Presses the button `label`, and answers the file chooser that it opens. */
export async function chooseFile(page, label, name, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** What a camera would read from a page, or from a part of one. */
export async function readQrCode(shown) {
  const { data, info } = await sharp(await shown.screenshot())
    .resize(780)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** A dialog hears Escape only from the frame after it has come to the top. */
export async function escapeFrom(opened) {
  const page = opened.page();
  await opened.and(page.getByRole('dialog')).waitFor();
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
  );
  await page.keyboard.press('Escape');
  await opened.waitFor({ state: 'detached' });
}
