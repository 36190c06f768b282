import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { Database } from '@/db/database';
import { listPhotos } from '@/db/repositories/photoRepository';
import { weights } from '@/db/schema';
import type { FileLocation } from '@/services/files/files';
import { SETTINGS_URL } from '@dev/fakes/createFakeLinks';
import { SAMPLE_JPEG_BYTES } from '@dev/fakes/sampleJpeg';
import { buildWeight } from '@dev/testing/builders';
import type { TestServices } from '@dev/testing/createTestServices';
import {
  launchApp,
  pressButton,
  pressRadio,
  renderApp,
  setSwitch,
  settleApp,
  typeText,
} from '@dev/testing/renderApp';

import { storePhoto } from '../storePhoto';

const WITH_PRO = { billing: 'subscribed' };
const WEIGHTS_BY_DATE = { '2026-10-18': 98, '2026-12-27': 90, '2027-01-10': 88 };

/** Stores a weigh-in and a photo for each date. A photo's id is its date. */
async function seedPhotos(database: Database, services: TestServices): Promise<void> {
  for (const [localDate, weightKg] of Object.entries(WEIGHTS_BY_DATE)) {
    await database.insert(weights).values(buildWeight({ localDate, weightKg }));
    const capturedAt = new Date(`${localDate}T12:00:00Z`);
    await storePhoto(services, localDate, { jpegBytes: SAMPLE_JPEG_BYTES, capturedAt });
  }
}

describe('adding a photo', () => {
  async function takePhoto(modes?: Record<string, string>): Promise<TestServices> {
    const services = await renderApp({ url: '/photos', modes });
    await pressButton('Add a photo');
    await pressButton('Take a photo');
    return services;
  }

  test('shows it in the gallery', async () => {
    await takePhoto();
    expect(screen.getByRole('img', { name: 'Photo from Jan 10, 2027' })).toBeOnTheScreen();
  });

  test.each([
    ['denied', /Try again and allow it/],
    ['unavailable', /no app for that/],
    ['failing', /couldn’t be opened/],
  ])('explains the picker mode %s', async (imagePicker, expectedText) => {
    await takePhoto({ imagePicker });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers Settings when the camera is blocked', async () => {
    const { links } = await takePhoto({ imagePicker: 'blocked' });
    await pressButton('Open Settings');
    expect(links.openedUrls).toEqual([SETTINGS_URL]);
  });

  test('keeps the photo after a failed save, for another try', async () => {
    const { database, files } = await takePhoto({ files: 'full' });
    expect(await listPhotos(database)).toEqual([]);
    files.control.setMode('working');
    await pressButton('Try again');
    expect(await listPhotos(database)).toHaveLength(1);
  });

  test('recovers a photo that was taken while Android stopped the app', async () => {
    const { database } = await renderApp({ url: '/photos', modes: { imagePicker: 'interrupted' } });
    expect(await listPhotos(database)).toHaveLength(1);
  });
});

describe('viewer', () => {
  function renderViewer(): Promise<TestServices> {
    return renderApp({ url: '/photo/2026-12-27', seed: seedPhotos });
  }

  test('changes the weight', async () => {
    await renderViewer();
    await pressButton('Edit');
    await typeText('Weight', '89,5');
    await pressButton('Save');
    expect(screen.getByText('89.5 kg')).toBeOnTheScreen();
  });

  test('deletes after a confirmation, and Undo restores the photo', async () => {
    const { database } = await renderViewer();
    await pressButton('Delete');
    await pressButton('Delete');
    expect(await listPhotos(database)).toHaveLength(2);
    await pressButton('Undo');
    expect(await listPhotos(database)).toHaveLength(3);
  });

  test('says when the file cannot be shown', async () => {
    await renderViewer();
    fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'missing' } });
    await settleApp();
    expect(screen.getByRole('img', { name: 'This photo can’t be shown.' })).toBeOnTheScreen();
  });
});

describe('compare', () => {
  test('shows no photo without Pro', async () => {
    await renderApp({ url: '/photo-compare', seed: seedPhotos });
    expect(screen.getByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
    expect(screen.queryByTestId('photo-image')).toBeNull();
  });

  test('measures between the chosen photos', async () => {
    await renderApp({ url: '/photo-compare', seed: seedPhotos, modes: WITH_PRO });
    expect(screen.getByText('−10.0 kg')).toBeOnTheScreen();
    fireEvent.press(
      within(screen.getByLabelText('Before')).getByRole('radio', { name: /Dec 27, 2026/ }),
    );
    expect(screen.getByText('−2.0 kg')).toBeOnTheScreen();
    expect(screen.getByText('14 days')).toBeOnTheScreen();
  });
});

describe('progress picture', () => {
  function getPicture(): ReturnType<typeof within> {
    return within(screen.getByTestId('progress-picture'));
  }

  test('names the medication only after the user turns it on', async () => {
    await renderApp({ url: '/progress-picture' });
    expect(getPicture().queryByText('Zepbound')).toBeNull();
    await setSwitch('Medication', true);
    expect(getPicture().getByText('Zepbound')).toBeOnTheScreen();
  });

  test('leaves out the photos and the weight when they are turned off', async () => {
    await renderApp({ url: '/progress-picture', seed: seedPhotos, modes: WITH_PRO });
    expect(getPicture().getAllByRole('img')).toHaveLength(2);
    await setSwitch('Photos', false);
    await setSwitch('Weight change', false);
    expect(getPicture().queryByRole('img')).toBeNull();
    expect(getPicture().queryByText(/kg/)).toBeNull();
  });

  test('shows the one chosen photo without Pro', async () => {
    await renderApp({ url: '/progress-picture', seed: seedPhotos });
    await pressRadio('Photo from Dec 27, 2026');
    expect(getPicture().getByRole('img')).toHaveAccessibleName('Photo from Dec 27, 2026');
  });

  test('shares the captured JPEG', async () => {
    const { sharing } = await renderApp({ url: '/progress-picture' });
    await pressButton('Share picture');
    expect(sharing.sharedFiles).toEqual([
      { name: 'andante-progress-2027-01-10.jpg', mimeType: 'image/jpeg', bytes: SAMPLE_JPEG_BYTES },
    ]);
  });

  test('reports a failed capture', async () => {
    await renderApp({ url: '/progress-picture', modes: { viewCapture: 'failing' } });
    await pressButton('Share picture');
    expect(screen.getByText(/The picture couldn’t be made/)).toBeOnTheScreen();
  });
});

test('regression 21: a photo loads after the document directory moves', async () => {
  const services = await renderApp({ url: '/photo/2026-12-27', seed: seedPhotos });
  screen.unmount();
  const getUri = ({ path }: FileLocation): string => `file:///B/Documents/${path}`;
  await launchApp({ ...services, files: { ...services.files, getUri } }, '/photo/2026-12-27');
  expect(screen.getByTestId('photo-image')).toHaveProp('source', [
    { uri: 'file:///B/Documents/photos/2026-12-27.jpg' },
  ]);
});
