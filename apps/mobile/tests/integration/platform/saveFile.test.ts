import { errorCodes } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { saveFile } from '../../../src/platform/saveFile';

const {
  NativeDocumentPicker: dialog,
} = require('../../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker');

const file = { name: 'books #1.csv', type: 'text/csv', text: 'Brontë' };

beforeEach(() => jest.clearAllMocks());

test('it offers a temporary file to the save dialog, and removes it afterwards', async () => {
  expect(await saveFile(file)).toBe(true);
  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith('/My Cache/books #1.csv', 'Brontë', 'utf8');
  expect(dialog.writeDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///My%20Cache/books%20%231.csv'],
    fileName: file.name,
    mimeType: file.type,
    copy: true,
  });
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/My Cache/books #1.csv');
});

test('cancelling is not a failure', async () => {
  dialog.writeDocuments.mockRejectedValueOnce({ code: errorCodes.OPERATION_CANCELED });
  expect(await saveFile(file)).toBe(false);
});

test('a write that the dialog reports as failed rejects', async () => {
  dialog.writeDocuments.mockResolvedValueOnce([{ uri: 'content://x', error: 'No room' }]);
  await expect(saveFile(file)).rejects.toThrow('No room');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledTimes(1);
});
