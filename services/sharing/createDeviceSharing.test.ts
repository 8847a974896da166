import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileStore } from '@/services/files/createDeviceFileStore';

import { createDeviceSharing } from './createDeviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it("hands the file's URI and type to the share sheet", async () => {
  const mimeType = 'application/pdf';
  await createDeviceSharing(createDeviceFileStore()).shareFile('cache/Plan 1.pdf', mimeType);
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}Plan%201.pdf`, { mimeType });
});
