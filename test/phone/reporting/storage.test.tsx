import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressText,
  setOnline,
  waitForRowCount,
} from '../support/steps';
import {
  createReportingFixture,
  leaveForTab,
  openForm,
  setPickedFiles,
  submitForm,
  takePhoto,
} from './steps';

async function attachPhoto(fixture, text) {
  setPickedFiles(fixture, [{ content: Buffer.from(text) }]);
  await takePhoto(1);
}

describe('storage cleanup', () => {
  it('removes acknowledged and orphaned files, and keeps those of drafts, unsent records and other users', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    const { contentsByPath } = fixture.services.files;
    await attachPhoto(fixture, 'acknowledged');
    await submitForm('Save update');
    await waitForRowCount(fixture, 'uploads', 0);
    await setOnline(fixture, false);
    await pressButton('New update');
    await attachPhoto(fixture, 'unsent');
    await submitForm('Save update');
    await pressButton('New update');
    await attachPhoto(fixture, 'draft');
    await pressButton('Close');
    contentsByPath.set(
      `${fixture.worker.id}/orphan.jpg`,
      Buffer.from('orphan'),
    );
    contentsByPath.set(
      `${fixture.leader.id}/photo.jpg`,
      Buffer.from('other user'),
    );
    await leaveForTab(/Settings/);
    await pressText('Storage');

    await pressButton('Free up 1 KB');
    await pressButton('Remove from this phone');

    await screen.findByText('There is nothing to remove.');
    expect([...contentsByPath.values()].map(String)).toEqual([
      'unsent',
      'draft',
      'other user',
    ]);
  });
});
