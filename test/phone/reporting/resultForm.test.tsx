import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  advanceClock,
  pressButton,
  pressText,
  typeText,
  waitForRowCount,
} from '../support/steps';
import {
  createField,
  createReportingFixture,
  HOUSEHOLDS_FIELD,
  killAndReopenActivity,
  openForm,
  submitForm,
} from './steps';

const FRENCH_FIELD = {
  ...HOUSEHOLDS_FIELD,
  label: { en: 'Households served', fr: 'Ménages desservis' },
};
const WORKING_FIELD = createField('working', 'choice', 'Is the pump working?', {
  options: ['yes', 'no'],
  optionLabels: { yes: { en: 'Yes' }, no: { en: 'No' } },
});
const FIVE_FIELDS = [
  WORKING_FIELD,
  HOUSEHOLDS_FIELD,
  createField('inspection', 'date', 'Next inspection'),
  createField('picture', 'photo', 'Pump picture'),
  createField('remarks', 'text', 'Remarks'),
];

function openResultForm(options) {
  return openForm(createReportingFixture(options), 'Fill result');
}

async function openFrenchForm() {
  return openForm(
    createReportingFixture({ fields: [FRENCH_FIELD], languageTags: ['fr-FR'] }),
    'Saisir un résultat',
  );
}

async function submitResult({ server }, buttonName = 'Submit') {
  await submitForm(buttonName);
  await waitFor(() => expect(server.store.results).toHaveLength(1));
  return server.store.results[0];
}

async function fillFiveFields() {
  await pressButton('Photo');
  await screen.findByLabelText('Remove photo.jpg');
  await pressText('Yes');
  await typeText('Households served', '42');
  await pressText('Pick a date');
  fireEvent(screen.getByTestId('date-picker'), 'select', '2026-04-12');
  await typeText('Remarks', 'New seals');
}

describe('validating a result', () => {
  it('Acceptance check 9: Result template', async () => {
    const fixture = await openResultForm();

    await pressButton('Submit');
    expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
    await typeText('Households served', '42');

    expect((await submitResult(fixture)).values).toEqual({ households: 42 });
  });

  it.each([
    ['0', 0],
    ['१२', 12],
    ['٩٠', 90],
  ])('accepts %s in a required number field', async (text, expected) => {
    const fixture = await openResultForm();

    await typeText('Households served', text);

    expect((await submitResult(fixture)).values).toEqual({
      households: expected,
    });
  });

  it.each([
    ['1,2,3', 'Enter a number such as 1200 or 2.5.'],
    ['4', 'Enter 5 or more.'],
    ['2001', 'Enter 2,000 or less.'],
  ])('shows a field error for %s', async (text, message) => {
    await openResultForm({
      fields: [{ ...HOUSEHOLDS_FIELD, minimum: 5, maximum: 2000 }],
    });
    await typeText('Households served', text);

    await pressButton('Submit');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('stores all five field types, a photo as its attachment id', async () => {
    const fixture = await openResultForm({ fields: FIVE_FIELDS });
    await fillFiveFields();

    const { values } = await submitResult(fixture);

    expect(values).toEqual({
      working: 'yes',
      households: 42,
      inspection: '2026-04-12',
      picture: fixture.server.store.attachments[0].id,
      remarks: 'New seals',
    });
  });

  it('neither requires nor stores a hidden field', async () => {
    const visibilityCondition = { fieldKey: 'working', options: ['no'] };
    const fixture = await openResultForm({
      fields: [
        WORKING_FIELD,
        { ...HOUSEHOLDS_FIELD, visibilityCondition },
        createField('picture', 'photo', 'Damage', { visibilityCondition }),
      ],
    });
    await pressText('No');
    await pressButton('Photo');
    await screen.findByLabelText('Remove photo.jpg');

    await pressText('Yes');

    expect((await submitResult(fixture)).values).toEqual({ working: 'yes' });
    expect(fixture.server.store.attachments).toEqual([]);
    expect(fixture.services.files.contentsByPath.size).toBe(0);
  });

  it("counts the team's and the user's submitted results", async () => {
    const fixture = createReportingFixture();
    const { server, leader, worker, activity, template } = fixture;
    for (const user of [leader, worker]) {
      server.addItem(user, {
        type: 'result',
        activityId: activity.id,
        templateId: template.id,
        templateVersion: 1,
        values: { households: 3 },
      });
    }

    await openForm(fixture, 'Fill result');

    expect(
      await screen.findByText(
        'Your team has already submitted 2 results for this activity.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('the language of a result form', () => {
  it('Acceptance check 11: Language', async () => {
    await openFrenchForm();

    expect(await screen.findByText('Ménages desservis *')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Envoyer' })).toBeOnTheScreen();
  });

  it('reads 1,23 in French as 1.23', async () => {
    const fixture = await openFrenchForm();

    await typeText('Ménages desservis', '1,23');

    expect((await submitResult(fixture, 'Envoyer')).values).toEqual({
      households: 1.23,
    });
  });

  it('does not force an Arabic label left to right in the English interface', async () => {
    await openResultForm({
      fields: [
        createField('remarks', 'text', '', { label: { ar: 'ملاحظات؟' } }),
      ],
    });

    expect(await screen.findByText('ملاحظات؟')).not.toHaveStyle({
      writingDirection: 'ltr',
    });
  });
});

describe('the draft of a result', () => {
  it('restores five filled fields after the app is killed', async () => {
    const fixture = await openResultForm({ fields: FIVE_FIELDS });
    await fillFiveFields();
    await advanceClock(fixture, 1000);
    await waitForRowCount(
      fixture,
      "drafts where contentJson like '%New seals%'",
      1,
    );

    await killAndReopenActivity(fixture);
    await pressButton('Fill result');

    expect(await screen.findByText('5 of 5 answered')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Yes/ })).toBeChecked();
    expect(screen.getByDisplayValue('42')).toBeOnTheScreen();
    expect(screen.getByText('12 April 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove photo.jpg')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('New seals')).toBeOnTheScreen();
  });

  it('is shown, validated and stored as version 1 after version 2 arrives', async () => {
    const fixture = await openResultForm();
    await typeText('Households served', '42');
    await submitForm('Save draft');
    fixture.server.addTemplate({
      id: fixture.template.id,
      fields: [createField('depth', 'number', 'Depth', { required: true })],
    });
    await act(async () => void fixture.services.lifecycle.setForeground(true));
    await waitForRowCount(fixture, 'templates', 2);

    await pressText('Continue your draft result');

    await screen.findByDisplayValue('42');
    expect(screen.queryByLabelText('Depth')).toBeNull();
    expect(await submitResult(fixture)).toMatchObject({
      templateVersion: 1,
      values: { households: 42 },
    });
  });
});
