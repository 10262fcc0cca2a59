import { plainPicture } from '../../support/pictures.js';
import { button, chooseFile, dialog, field, heading, link, readQrCode } from './steps.js';

/** Opens the drop-down whose button is `opener`, and chooses from it. */
export async function pick(scope, opener, name) {
  await button(scope, opener).click();
  await scope.getByRole('option', { name }).click();
}

async function submitDialog(page, { opener, title, fields, submit = 'Save' }) {
  await button(page, opener).click();
  const form = dialog(page, title);
  for (const [label, value] of Object.entries(fields)) await field(form, label).fill(String(value));
  await button(form, submit).click();
  await form.waitFor({ state: 'detached' });
}

/** From any page of the console to the new site's. Other fields go by their labels. */
export async function addSite(page, { name, ...fields }) {
  await link(page, 'Sites and floors').click();
  await submitDialog(page, {
    opener: 'Add site',
    title: 'Add a site',
    fields: { Name: name, ...fields },
  });
  await heading(page, name).waitFor();
}

/** On a site's page. */
export async function makeGateKey(page, name) {
  await submitDialog(page, {
    opener: 'Add gate key',
    title: 'Add a gate key',
    fields: { Name: name },
    submit: 'Make key',
  });
  const shown = dialog(page, `Key for ${name}`);
  const key = await field(shown, 'Gate key').inputValue();
  const siteId = await field(shown, 'Site id').inputValue();
  await button(shown, 'Done').click();
  return { key, siteId };
}

/** From a site's page to the new floor's, where the steps below start. */
export async function addFloor(page, name) {
  await submitDialog(page, { opener: 'Add floor', title: 'Add a floor', fields: { Name: name } });
  await heading(page, name).waitFor();
}

export async function uploadPlan(page, picture = plainPicture(1200, 800)) {
  await chooseFile(page, 'Upload plan', 'plan.png', await picture.toBuffer());
  await button(page, 'Replace plan').waitFor();
}

export const addDeskGrid = (page, { prefix, rows, columns }) =>
  submitDialog(page, {
    opener: 'Add desks',
    title: 'Add a grid of desks',
    fields: { Rows: rows, 'Desks in a row': columns, 'Names start with': prefix },
    submit: 'Add desks',
  });

/** The code on a space's label, read from a picture of the sheet as it prints. */
export async function readPrintedLabel(page, title) {
  await button(page, 'Print QR labels').click();
  await page.emulateMedia({ media: 'print' });
  const code = await readQrCode(page.getByRole('img', { name: `Label for ${title}`, exact: true }));
  await page.emulateMedia({ media: null });
  await dialog(page, 'Print QR labels').getByText('Close', { exact: true }).click();
  return code;
}
