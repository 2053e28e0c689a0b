import {
  createActivity,
  createCoordinator,
  createProject,
  createTeam,
  createTemplate,
  createUser,
} from '../../server/test/support/factories';
import { getButton } from './locators';
import { test as phoneTest } from './phoneFixtures';

export { expect } from '@playwright/test';

export const ACTIVITY_TITLE = 'Repair hand pump at well 4';

function createField(key, type, label, overrides = {}) {
  return { key, type, label, required: false, options: [], ...overrides };
}

const FIELDS = [
  createField(
    'working',
    'choice',
    {
      en: 'Is the pump working?',
      fr: 'La pompe fonctionne-t-elle ?',
      ar: 'هل تعمل المضخة؟',
    },
    {
      options: ['yes', 'no'],
      optionLabels: {
        yes: { en: 'Yes', fr: 'Oui', ar: 'نعم' },
        no: { en: 'No', fr: 'Non', ar: 'لا' },
      },
    },
  ),
  createField(
    'households',
    'number',
    { en: 'Households served', fr: 'Ménages desservis', ar: 'الأسر المستفيدة' },
    { required: true, minimum: 0 },
  ),
  createField('inspection', 'date', {
    en: 'Next inspection',
    fr: 'Prochaine inspection',
    ar: 'الفحص القادم',
  }),
  createField('picture', 'photo', {
    en: 'Picture of the pump',
    fr: 'Image de la pompe',
    ar: 'صورة المضخة',
  }),
  createField('remarks', 'text', { ar: 'ملاحظات أخرى؟' }),
];

export function clickButton(phone, name) {
  return getButton(phone, name).click();
}

export async function attachFile(phone, buttonName, file) {
  const fileChooser = phone.waitForEvent('filechooser');
  await clickButton(phone, buttonName);
  await (await fileChooser).setFiles(file);
  await phone.getByText(file.name).waitFor();
}

export async function takePhotos(phone, photoCount, buttonName = 'Photo') {
  for (let index = 1; index <= photoCount; index++) {
    await clickButton(phone, buttonName);
    await phone
      .getByRole('button', { name: `photo-${index}.jpg` })
      .first()
      .waitFor();
  }
}

export const test = phoneTest.extend({
  /** An activity whose template has every field type and a declaration. */
  reporting: async ({ server, openPhone }, provide) => {
    const coordinator = await createCoordinator(server);
    const worker = await createUser(server, coordinator, {
      displayName: 'Faith Njeri',
      role: 'leader',
    });
    const team = await createTeam(
      server,
      await createProject(server, coordinator),
      { leader: worker },
    );
    const template = await createTemplate(server, coordinator, {
      name: 'Pump repair report',
      fields: FIELDS,
      declarationText:
        'I confirm that this work was carried out as described and on site.',
    });
    const activity = await createActivity(server, team, {
      title: ACTIVITY_TITLE,
      templateId: template.id,
    });
    await provide({
      async openActivity(phoneOptions = {}) {
        const phone = await openPhone({ user: worker, ...phoneOptions });
        await phone.getByText(ACTIVITY_TITLE).click();
        return phone;
      },
      completeActivity: () =>
        coordinator.client
          .post(`/admin/activities/${activity.id}/complete`)
          .expect(200),
      listRows: table =>
        server.context.database
          .select()
          .from(table)
          .then(rows => rows.filter(row => row.userId === worker.id)),
    });
  },
});
