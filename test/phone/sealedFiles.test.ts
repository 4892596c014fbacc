import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import {FILE_MAX_BYTES} from '../../domain/core/files/file';
import {createDeviceFiles} from '../../src/native/files';
import {fileStorage} from '../../src/native/fileStorage';

const {fs} = BlobUtil;
const files = createDeviceFiles();

beforeEach(() => fs.unlink.mockClear());

test('a start removes what a killed app left in the clear', () => {
  createDeviceFiles();
  expect(fs.unlink.mock.calls).toEqual([['/cache/viewed'], ['/cache/picked']]);
});

test('a photo comes as a shrunk JPEG, is read in parts, and leaves no copy', async () => {
  ImagePicker.openPicker.mockResolvedValueOnce({path: 'file:///tmp/a%20b.jpg'});
  fs.stat.mockResolvedValueOnce({size: '20'});
  const picked = await createDeviceFiles().pickFile('photos');
  const [from, whole] = fs.cp.mock.lastCall;

  expect(ImagePicker.openPicker.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    forceJpg: true,
    compressImageMaxWidth: 2048,
  });
  expect([from, picked.name, picked.size]).toEqual(['/tmp/a b.jpg', '', 20]);
  expect(fs.unlink).toHaveBeenCalledWith(from);
  expect(ImagePicker.clean).toHaveBeenCalled();

  fs.readFile.mockResolvedValueOnce('/9k=');
  expect([...(await picked.read(18, 100))]).toEqual([0xff, 0xd9]);
  expect(await picked.read(20, 100)).toHaveLength(0);
  expect(fs.slice.mock.calls).toEqual([
    [whole, fs.readFile.mock.lastCall[0], 18, 20],
  ]);

  await picked.close();
  expect(whole).toMatch(/^\/cache\/picked\/.+\/whole$/);
  expect(fs.unlink).toHaveBeenLastCalledWith(whole.replace('/whole', ''));
});

test.each([
  ['a start', () => createDeviceFiles()],
  ['a photo to send', () => files.pickFile('photos')],
  ['a profile photo', () => files.pickPhoto({})],
])('on Android, %s leaves no photo in external storage', async (_, act) => {
  const own = '/storage/emulated/0/Android/data/amaina';
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  BlobUtil.android.getSDCardApplicationDir.mockResolvedValueOnce(own);
  ImagePicker.openPicker.mockResolvedValue({path: `file://${own}/a.jpg`});
  fs.stat.mockResolvedValue({size: '20'});
  await act();
  await new Promise(resume => setImmediate(resume));
  platform.restore();

  expect(fs.unlink).toHaveBeenCalledWith(`${own}/cache/temp`);
  expect(fs.unlink).toHaveBeenCalledWith(`${own}/files/Pictures`);
});

test('a document keeps its name out of every path, and a large one is never copied', async () => {
  const {pickFile} = createDeviceFiles();
  pick.mockResolvedValueOnce([{uri: 'content://1', size: FILE_MAX_BYTES + 1}]);
  await expect(pickFile('documents')).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(keepLocalCopy).not.toHaveBeenCalled();

  pick.mockResolvedValueOnce([{uri: 'content://2', name: '../informe.pdf'}]);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'success', localUri: 'file:///cache/1/document'},
  ]);
  fs.stat.mockResolvedValueOnce({size: 9});
  expect((await pickFile('documents')).name).toBe('../informe.pdf');
  expect(
    JSON.stringify([keepLocalCopy.mock.calls, fs.cp.mock.calls]),
  ).not.toContain('informe');
});

test('a poured PDF is written in slices, and one that breaks off is removed unseen', async () => {
  const {view} = createDeviceFiles();
  const pour = take =>
    take(Uint8Array.of(1)).then(() => take(Uint8Array.of(2)));
  await view({type: 'pdf', pour});
  expect(fs.appendFile.mock.calls).toEqual(
    ['AQ==', 'Ag=='].map(data => [
      '/cache/viewed/document.pdf',
      data,
      'base64',
    ]),
  );

  const broken = async take => {
    await pour(take);
    fs.unlink.mockClear();
    throw new Error('No connection');
  };
  await expect(view({type: 'pdf', pour: broken})).rejects.toThrow('connection');
  expect(fs.unlink).toHaveBeenCalledWith('/cache/viewed');
  expect(BlobUtil.ios.openDocument).toHaveBeenCalledTimes(1);
});

test('sealed chunks are kept outside the cache and the backups, in a folder for each account', async () => {
  expect(await fileStorage.read('ana', 'a.0')).toBeNull();
  expect(await fileStorage.list('ana')).toEqual([]);
  await fileStorage.write('ana', 'a.0', 'AAAA');
  expect(fs.writeFile).toHaveBeenCalledWith(
    '/documents/sealed/ana/a.0',
    'AAAA',
    'utf8',
  );
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/documents/sealed',
  );

  fs.exists.mockResolvedValueOnce(true).mockResolvedValueOnce(true);
  fs.lstat.mockResolvedValueOnce([
    {filename: 'a.0', size: '4', lastModified: '7'},
  ]);
  expect(await fileStorage.list('ana')).toEqual([
    {name: 'a.0', size: 4, writtenAt: 7},
  ]);
  await fileStorage.remove('ana');
  expect(fs.unlink.mock.calls).toEqual([['/documents/sealed/ana']]);
});
