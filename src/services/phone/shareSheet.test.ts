import Share from 'react-native-share';
import { fileContents } from '../../../dev/fakes/reactNativeFs';
import { shareSheet } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/fakes/reactNativeFs'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function sharePdf(fileName) {
  return shareSheet.shareFile({ path: 'a.pdf', fileName, mimeType: 'application/pdf' });
}

beforeEach(() => {
  fileContents.clear();
  fileContents.set('/documents/a.pdf', 'new');
  Share.open.mockReset();
});

test('shares a copy in the cache directory through an escaped file URL', async () => {
  await sharePdf('Hotel 2/F #1 50%.pdf');

  expect(fileContents.get('/caches/share/Hotel 2-F #1 50%.pdf')).toBe('new');
  expect(Share.open.mock.calls[0][0].url).toBe(
    'file:///caches/share/Hotel%202-F%20%231%2050%25.pdf',
  );
});

test('replaces an earlier copy of the same name', async () => {
  fileContents.set('/caches/share/Hotel.pdf', 'old');

  await sharePdf('Hotel.pdf');

  expect(fileContents.get('/caches/share/Hotel.pdf')).toBe('new');
});

test('removes the copy of an earlier share', async () => {
  await sharePdf('First.pdf');

  await sharePdf('Second.pdf');

  expect(fileContents.has('/caches/share/First.pdf')).toBe(false);
});

test('resolves when the user dismisses the sheet', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(sharePdf('Hotel.pdf')).resolves.toBeUndefined();
});
