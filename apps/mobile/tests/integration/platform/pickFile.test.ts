import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { pickFile } from '../../../src/platform/pickFile';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ fs: { readFile: jest.fn(), unlink: jest.fn() } }));

test('a picked file gives its bytes and leaves no copy behind', async () => {
  (pick as jest.Mock).mockResolvedValue([{ uri: 'content://1', name: 'books.csv', size: 2 }]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([
    { status: 'success', localUri: 'file:///my%20cache/picked' },
  ]);
  (BlobUtil.fs.readFile as jest.Mock).mockResolvedValue('w6k=');
  const file = await pickFile();
  expect([...(await file!.read())]).toEqual([0xc3, 0xa9]);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/my cache/picked');
});

test('backing out is not an error', async () => {
  (pick as jest.Mock).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickFile()).toBeNull();
});
