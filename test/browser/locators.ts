export function getRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getDialogButton(page, name) {
  return getButton(page.getByRole('dialog'), name);
}

/** Searches in the open dialog's select named `label`, and picks the option `name`. */
export async function chooseDialogOption(page, label, name) {
  await page
    .getByRole('dialog')
    .getByRole('combobox', { name: label })
    .fill(name);
  await page.getByRole('option', { name }).click();
}

export async function chooseRowAction(page, rowName, actionName) {
  await page.getByRole('button', { name: `Actions for ${rowName}` }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

export async function startBulkAction(page, name) {
  await page.getByRole('checkbox', { name: 'Select all on this page' }).check();
  await getButton(page.getByRole('group', { name: 'Selection' }), name).click();
}
