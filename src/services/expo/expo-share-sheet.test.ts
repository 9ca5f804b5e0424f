import { shareAsync } from 'expo-sharing';

import { expoShareSheet } from './expo-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('passes the MIME type, by which Android chooses the receivers', async () => {
  await expoShareSheet.shareFile('file:///cache/report.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.pdf', { mimeType: 'application/pdf' });
});
