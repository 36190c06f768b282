import { shareAsync } from 'expo-sharing';

import { getTemporaryLocation } from '../../files/fileLocations';
import { createDeviceSharing } from '../createDeviceSharing';

jest.unmock('expo-file-system');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it("shares the file's URI with its type", async () => {
  await createDeviceSharing().shareFile(getTemporaryLocation('log.csv'), 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/temporary/log.csv', {
    mimeType: 'text/csv',
  });
});
