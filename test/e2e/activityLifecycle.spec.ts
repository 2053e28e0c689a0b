import { createOrganisation } from '../../server/src/modules/organisation/setupService';
import {
  createEmail,
  TEST_PASSWORD,
} from '../../server/test/support/factories';
import { submitNewPassword, submitSignIn } from '../browser/backofficeAccess';
import {
  chooseDialogOption,
  getButton,
  getDialogButton,
  getRow,
  startBulkAction,
} from '../browser/locators';
import { submitCode } from '../browser/phoneAccess';
import { expect, test } from '../browser/phoneFixtures';

const TITLE = 'Repair hand pump';
const LEADER_NAME = 'Amina Yusuf';
const SEND_BACK_REASON = 'Test the water before you leave';

function openSection(page, name) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

async function createProject(page) {
  await page.getByRole('link', { name: 'Create a project' }).click();
  await page.getByLabel('Name').fill('Clean Water');
  await getDialogButton(page, 'Save').click();
}

async function createTeam(page) {
  await page.getByRole('link', { name: 'Form a team' }).click();
  await page.getByLabel('Team name').fill('Pump team');
  await chooseDialogOption(page, 'Project', 'Clean Water');
  for (const name of [LEADER_NAME, 'Peter Mutua']) {
    await chooseDialogOption(page, 'Members', name);
    await page.getByRole('radio', { name: `Leader: ${name}` }).waitFor();
  }
  await getDialogButton(page, 'Create team').click();
  await expect(getRow(page, 'Pump team')).toContainText('Peter Mutua');
}

async function createTemplate(page) {
  await openSection(page, 'Templates');
  await page.getByRole('link', { name: 'New template' }).first().click();
  await page.getByLabel('Name').fill('Pump report');
  await getButton(page, 'Number').click();
  await page.getByLabel('Label', { exact: true }).fill('Households served');
  await getButton(page, 'Create template').click();
  await page.getByRole('heading', { name: 'Pump report' }).waitFor();
}

async function createActivity(page) {
  await openSection(page, 'Activities');
  await page.getByRole('link', { name: 'Plan an activity' }).click();
  await page.getByLabel('Title').fill(TITLE);
  await chooseDialogOption(page, 'Project', 'Clean Water');
  await chooseDialogOption(page, 'Team', 'Pump team');
  await chooseDialogOption(page, 'Template', 'Pump report');
  await page.getByLabel('Planned hours').fill('4');
  await getDialogButton(page, 'Save draft').click();
  await expect(getRow(page, TITLE)).toContainText('Draft');
}

async function issueLoginCode(page) {
  await page.getByRole('link', { name: 'Go to people' }).click();
  await getButton(getRow(page, LEADER_NAME), 'Login code').click();
  const values = page.getByRole('dialog').getByRole('definition');
  await expect(values).toHaveCount(3);
  const [, email, code] = await values.allTextContents();
  await page.keyboard.press('Escape');
  return { email, code };
}

async function requestCompletion(phone) {
  await getButton(phone, 'Request completion').click();
  await getButton(phone, 'Send request').click();
}

/** The preview has no push connection, so a reconnect is what makes it pull. */
function waitUntilPulled(phone, locator) {
  return expect(async () => {
    await phone.context().setOffline(true);
    await phone.context().setOffline(false);
    await expect(locator).toBeVisible({ timeout: 3_000 });
  }).toPass({ timeout: 30_000 });
}

test('an empty organisation takes an activity to completion, through a send-back and a reopen', async ({
  server,
  page,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone();
  const drawer = page.getByRole('dialog', { name: TITLE });
  const completedNotice = phone.getByText('This activity is completed.');

  await test.step('the coordinator sets a password and signs in', async () => {
    const email = createEmail();
    const link = await createOrganisation(server.context, {
      name: 'Maji Trust',
      email,
      displayName: 'Ruth Achieng',
    });
    await page.goto(link.url);
    await submitNewPassword(page, TEST_PASSWORD);
    await submitSignIn(page, email, TEST_PASSWORD);
  });

  await test.step('the coordinator plans and releases an activity', async () => {
    await createProject(page);
    await createTeam(page);
    await createTemplate(page);
    await createActivity(page);
    await startBulkAction(page, 'Release');
    await getDialogButton(page, 'Release').click();
    await expect(page.getByText('1 released')).toBeVisible();
  });

  await test.step('the leader signs in with a login code', async () => {
    const { email, code } = await issueLoginCode(page);
    await submitCode(phone, email, code);
    await phone.getByText(TITLE).click();
  });

  await test.step('an open Monitor shows logged time without a reload', async () => {
    await openSection(page, 'Monitor');
    await expect(getRow(page, TITLE)).toContainText('0 / 4 h');
    await getButton(phone, 'Log time').click();
    await phone.getByLabel('Minutes').fill('90');
    await phone.getByRole('button', { name: 'Save' }).click();
    await expect(getRow(page, TITLE)).toContainText(/In progress.*1\.5 \/ 4 h/);
  });

  await test.step('the open drawer shows a result on the template', async () => {
    await getButton(page, TITLE).click();
    await getButton(phone, 'Fill result').click();
    await phone.getByLabel('Households served').fill('42');
    await getButton(phone, 'Submit').click();
    await expect(
      drawer.getByRole('article', { name: 'Result: Pump report' }),
    ).toContainText('Households served42');
  });

  await test.step('the phone shows why a request was sent back', async () => {
    await requestCompletion(phone);
    await getButton(drawer, 'Send back').click();
    const dialog = page.getByRole('dialog', { name: 'Send back to the team' });
    await dialog.getByLabel('Reason').fill(SEND_BACK_REASON);
    await getButton(dialog, 'Send back').click();
    await waitUntilPulled(phone, phone.getByText(SEND_BACK_REASON));
  });

  await test.step('completion makes the activity read-only on the phone', async () => {
    await requestCompletion(phone);
    await expect(drawer.getByRole('status')).toContainText(
      'Completion requested',
    );
    await getButton(drawer, 'Mark completed').click();
    await waitUntilPulled(phone, completedNotice);
    await expect(getButton(phone, 'Log time')).toBeHidden();
  });

  await test.step('a reopened activity can be completed again', async () => {
    await getButton(drawer, 'Reopen').click();
    await waitUntilPulled(phone, getButton(phone, 'Log time'));
    await getButton(drawer, 'Mark completed').click();
    await waitUntilPulled(phone, completedNotice);
  });

  await expect(drawer.getByRole('article')).toContainText([
    'Marked completed',
    'Reopened',
    'Marked completed',
    'Completion requested',
    'Sent back',
    'Completion requested',
    'Result: Pump report',
    '1 h 30 min logged',
    'Released',
  ]);
});
