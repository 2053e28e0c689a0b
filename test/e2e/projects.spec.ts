import {
  createActivity,
  createProject,
} from '../../server/test/support/factories';
import { expect, test } from '../browser/fixtures';
import { createPlanningTeam } from '../browser/planningData';

async function runMenuAction(page, name) {
  await page.getByRole('button', { name: 'Actions for' }).click();
  await page.getByRole('menuitem', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('a new organisation is led from its first project to a team', async ({
  page,
  coordinator: _coordinator,
}) => {
  await page.goto('/activities');
  await page.getByRole('link', { name: 'Create a project' }).click();
  await page.getByLabel('Name').fill('Forêt Nord');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('link', { name: 'Forêt Nord' })).toBeVisible();
  await expect(page.getByText('Step 2 of 5: Form a team')).toBeVisible();
});

test("the server's refusal appears beside its field", async ({
  page,
  server,
  coordinator,
}) => {
  await createProject(server, coordinator, { externalRef: 'KE-1' });
  await page.goto('/projects?project=new');
  await page.getByLabel('Name').fill('Second project');
  await page.getByLabel('External reference').fill('KE-1');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByLabel('External reference'),
  ).toHaveAccessibleDescription(/already in use/);
});

test('an archived project moves to the Archived list', async ({
  page,
  server,
  coordinator,
}) => {
  await createProject(server, coordinator);
  await page.goto('/projects');
  await runMenuAction(page, 'Archive');
  await expect(page.getByRole('article')).toHaveCount(0);
  await page.getByText('Archived', { exact: true }).click();
  await expect(page.getByRole('article')).toContainText('Clean Water');
});

test('deleting a project that has a team explains the refusal', async ({
  page,
  server,
  coordinator,
}) => {
  await createPlanningTeam(server, coordinator);
  await page.goto('/projects');
  await runMenuAction(page, 'Delete');
  await expect(page.getByRole('alert')).toContainText(
    'other work refers to it',
  );
});

test('the project page lists the activities of the chosen week', async ({
  page,
  server,
  coordinator,
}) => {
  const team = await createPlanningTeam(server, coordinator);
  await createActivity(server, team, {
    title: 'Dig pit',
    startDate: '2026-03-03',
  });
  await createActivity(server, team, {
    title: 'Test water',
    startDate: '2026-03-10',
  });
  await page.goto(`/projects/${team.projectId}`);
  await page.getByRole('button', { name: 'Week of 2 Mar' }).click();
  await expect(page.getByRole('link', { name: 'Dig pit' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Test water' })).toBeHidden();
});

test("the browser's Back button asks before it discards a form", async ({
  page,
  coordinator: _coordinator,
}) => {
  await page.goto('/activities');
  await page.getByRole('link', { name: 'Create a project' }).click();
  await page.getByLabel('Name').fill('Forêt Nord');
  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/activities');
});
