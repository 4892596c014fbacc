import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import Share from 'react-native-share';
import {MINUTE} from '../../domain/core/time';
import {DOCUMENT_MAX_BYTES} from '../../domain/verification/documents';
import {createDeviceFiles} from '../../src/native/files';
import {shareFile} from '../../src/native/shareFile';

jest.useFakeTimers();

const {fs} = BlobUtil;
const files = createDeviceFiles();

function personPicks(size) {
  pick.mockResolvedValueOnce([{uri: 'content://7', name: null, size: null}]);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'success', localUri: 'file:///cache/a%20b/document'},
  ]);
  fs.stat.mockResolvedValueOnce({size});
}

test.each([
  ['ios', ['com.adobe.pdf', 'public.jpeg', 'public.png']],
  ['android', ['application/pdf', 'image/jpeg', 'image/png']],
])('on %s a HEIC photo is converted, or not offered', async (system, type) => {
  const platform = jest.replaceProperty(Platform, 'OS', system);
  personPicks(10);
  ImagePicker.openPicker.mockResolvedValueOnce({data: '/9j/'});
  await Promise.all([files.pickDocument(), files.pickPhoto({})]);
  platform.restore();

  expect(pick).toHaveBeenCalledWith({type});
  expect(ImagePicker.openPicker.mock.lastCall[0].forceJpg).toBe(true);
});

test('closing either picker is no failure', async () => {
  ImagePicker.openPicker.mockRejectedValueOnce({code: 'E_PICKER_CANCELLED'});
  pick.mockRejectedValueOnce({code: errorCodes.OPERATION_CANCELED});
  expect(await files.pickPhoto({})).toBeNull();
  expect(await files.pickDocument()).toBeNull();
});

test.each([
  ['E_NO_LIBRARY_PERMISSION', 'photosDenied'],
  ['E_NO_IMAGE_DATA_FOUND', 'photoUnusable'],
])("the photo picker's %s is told as %s", async (code, refusal) => {
  ImagePicker.openPicker.mockRejectedValueOnce({code});
  await expect(files.pickPhoto({})).rejects.toMatchObject({code: refusal});
});

test('a document with no name or size is read, and its copy removed', async () => {
  personPicks(4);
  fs.readFile.mockResolvedValueOnce('JVBERg==');
  expect(await files.pickDocument()).toEqual({
    name: 'document',
    base64: 'JVBERg==',
  });
  expect(fs.unlink).toHaveBeenCalledWith('/cache/a b/document');
});

test('a document that is too large is refused unread, and its copy removed', async () => {
  personPicks(DOCUMENT_MAX_BYTES + 1);
  await expect(files.pickDocument()).rejects.toMatchObject({
    code: 'documentTooLarge',
  });
  expect(fs.readFile).not.toHaveBeenCalled();
  expect(fs.unlink).toHaveBeenCalledWith('/cache/a b/document');
});

test('a document that cannot be shown leaves no copy', async () => {
  BlobUtil.ios.openDocument.mockImplementationOnce(async () => {
    fs.unlink.mockClear();
    throw new Error('document is not supported');
  });
  await expect(files.view({type: 'pdf', base64: ''})).rejects.toMatchObject({
    code: 'noDocumentViewer',
  });
  expect(fs.unlink).toHaveBeenCalledWith('/cache/viewed');
});

test.each([true, false])(
  'sharing answers %s as the sheet does, and replaces the last file',
  async success => {
    fs.exists.mockResolvedValueOnce(true);
    Share.open.mockResolvedValueOnce({success});

    expect(
      await shareFile({
        name: '../mis datos.json',
        mimeType: 'application/json',
        text: '{}',
      }),
    ).toBe(success);
    expect(fs.unlink).toHaveBeenCalledWith('/cache/shared');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/shared/.._mis_datos.json',
      type: 'application/json',
      failOnCancel: false,
    });
  },
);

const PDF = {
  name: 'record.pdf',
  mimeType: 'application/pdf',
  parts: [Uint8Array.from({length: 70_001}, (_, at) => at), Uint8Array.of(7)],
};

test('a file of bytes is written whole, in slices', async () => {
  Share.open.mockResolvedValueOnce({success: true});
  await shareFile(PDF);
  const slices = fs.appendFile.mock.calls.map(([, data, encoding]) =>
    Buffer.from(data, encoding),
  );
  expect(slices).toHaveLength(4);
  expect(Buffer.concat(slices).equals(Buffer.concat(PDF.parts))).toBe(true);
});

test.each([
  ['shared', async () => ({success: true}), 5 * MINUTE],
  ['not shared', async () => ({success: false}), 0],
  ['refused by the system', () => Promise.reject(new Error('busy')), 0],
])('a file that was %s leaves the cache', async (_, sheet, after) => {
  Share.open.mockImplementationOnce(sheet);
  await Promise.allSettled([shareFile(PDF)]);
  const start = Date.now();
  fs.exists.mockResolvedValueOnce(true);
  await jest.advanceTimersToNextTimerAsync();

  expect(fs.unlink.mock.calls).toEqual([['/cache/shared']]);
  expect(Date.now() - start).toBe(after);
});
