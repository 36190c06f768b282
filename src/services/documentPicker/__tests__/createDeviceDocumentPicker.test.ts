import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createDeviceFiles } from '../../files/createDeviceFiles';
import { PICKED_LOCATION } from '../../files/fileLocations';
import { createDeviceDocumentPicker } from '../createDeviceDocumentPicker';

jest.unmock('expo-file-system');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { pickDocument } = createDeviceDocumentPicker();

it("moves the library's copy into the temporary directory", async () => {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write('abc');
  const { uri } = copy;
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'log.csv', uri, lastModified: 0 }] });

  expect(await pickDocument()).toEqual({
    status: 'picked',
    document: { name: 'log.csv', location: PICKED_LOCATION },
  });
  expect(await createDeviceFiles().getSize(PICKED_LOCATION)).toBe(3);
  expect(new File(uri).exists).toBe(false);
});

it('reports a cancelled pick', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument()).toEqual({ status: 'cancelled' });
});

it('reports a file that its provider cannot deliver', async () => {
  const cause = new Error('Failed to read the selected document');
  jest.mocked(getDocumentAsync).mockRejectedValue(cause);
  expect(await pickDocument()).toEqual({ status: 'unreadable', cause });
});
