import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { fileContents } from '../../../dev/fakes/reactNativeFs';
import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/fakes/reactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(() => {
  fileContents.set('/caches/My Files/picked-document', '{}');
  pick.mockResolvedValue([{ uri: 'content://drive/1', size: 2 }]);
  keepLocalCopy
    .mockReset()
    .mockResolvedValue([
      { status: 'success', localUri: 'file:///caches/My%20Files/picked-document' },
    ]);
});

test('reads the picked document through a local copy', async () => {
  const pickedDocument = await documentPicker.pickDocument();

  await expect(pickedDocument.readText()).resolves.toBe('{}');
});

test('reports the size without copying the document', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/1', size: 4_000_000_000 }]);

  const pickedDocument = await documentPicker.pickDocument();

  expect(pickedDocument.sizeBytes).toBe(4_000_000_000);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('measures the copy when the provider gives no size', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/1', size: null }]);

  await expect(documentPicker.pickDocument()).resolves.toMatchObject({ sizeBytes: 2 });
});

test('rejects the read when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Provider is offline' }]);

  const pickedDocument = await documentPicker.pickDocument();

  await expect(pickedDocument.readText()).rejects.toThrow('Provider is offline');
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(documentPicker.pickDocument()).resolves.toBeNull();
});
