import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/steps';
import {
  createReportingFixture,
  MEGABYTE,
  openForm,
  setPickedFiles,
  takePhoto,
} from './steps';

function createDocument(fileName, bytes, mime = 'application/pdf') {
  return { fileName, mime, content: Buffer.alloc(bytes) };
}

describe('attaching files', () => {
  let fixture;
  beforeEach(async () => {
    fixture = await openForm(createReportingFixture(), 'New update');
  });

  it('stores the photo as compressed to 1,920 px', async () => {
    const { files, mediaPicker } = fixture.services;
    mediaPicker.compressPhoto = async (_photo, maxSidePx) =>
      files.createPickedFile({ content: Buffer.from(`${maxSidePx} px`) });

    await takePhoto(1);

    expect([...files.contentsByPath.values()].map(String)).toEqual(['1920 px']);
  });

  it('rejects an eleventh attachment', async () => {
    setPickedFiles(fixture, Array(11).fill({}));

    await pressButton('Gallery');

    await screen.findByText(
      'You can attach up to 10 files. Remove one to add another.',
    );
    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
    expect(fixture.services.files.contentsByPath.size).toBe(10);
  });

  it.each([
    [
      'plan.pdf is too large. The limit is 25 MB.',
      'plan.pdf',
      25 * MEGABYTE + 1,
      'application/pdf',
    ],
    [
      'pump.mp4 is too large. The limit is 100 MB.',
      'pump.mp4',
      100 * MEGABYTE + 1,
      'video/mp4',
    ],
    ['plan.pdf is empty.', 'plan.pdf', 0, 'application/pdf'],
  ])(
    'shows "%s" and keeps the other picked file',
    async (message, fileName, bytes, mime) => {
      setPickedFiles(fixture, [
        createDocument(fileName, bytes, mime),
        createDocument('receipt.pdf', 10),
      ]);

      await pressButton('File');

      await screen.findByText(message);
      expect(screen.getByText('1 of 10')).toBeOnTheScreen();
      expect(fixture.services.files.contentsByPath.size).toBe(1);
    },
  );

  it('warns before capture with 5 MB free, and continues on request', async () => {
    fixture.services.files.freeBytes = 5 * MEGABYTE;

    await pressButton('Photo');

    await screen.findByText(/^Your phone has only 5 MB free/);
    expect(screen.getByText('0 of 10')).toBeOnTheScreen();
    await pressButton('Continue anyway');
    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  it('offers the system settings when the camera is refused', async () => {
    const { permissions } = fixture.services;
    permissions.statuses.camera = 'blocked';
    permissions.openSettings = jest.fn();

    await pressButton('Photo');
    await pressButton('Open settings');

    expect(
      screen.getByText(/^The camera is off for Waypost/),
    ).toBeOnTheScreen();
    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a full disk during the import', async () => {
    fixture.services.files.importFile = () =>
      Promise.reject(new Error('ENOSPC'));

    await pressButton('Gallery');

    expect(
      await screen.findByText(
        'Your phone is full. Free up space, then try again.',
      ),
    ).toBeOnTheScreen();
  });
});
