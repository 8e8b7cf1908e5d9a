// The JavaScript of each Expo module is real. `picker`, `print` and `sharing` are jest-expo's mocks of their native halves.
import picker from 'expo-document-picker/build/ExpoDocumentPicker';
import { Directory, File, Paths } from 'expo-file-system';
import print from 'expo-print/build/ExponentPrint';
import sharing from 'expo-sharing/build/SharingNativeModule';

import { deviceFiles } from '@/device/files';

function createCacheFile(directoryName, name, text) {
  const file = new File(Paths.cache, directoryName, name);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

const getSharedFile = () => new File(sharing.shareAsync.mock.lastCall[0]);

beforeEach(() => {
  jest.clearAllMocks();
  for (const entry of new Directory(Paths.cache).list()) entry.delete();
});

describe('pickFile', () => {
  test('resolves to null when the picker is cancelled', async () => {
    picker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await deviceFiles.pickFile()).toBeNull();
  });

  test('asks for a cached copy of one file of any type', async () => {
    picker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await deviceFiles.pickFile();
    expect(picker.getDocumentAsync.mock.lastCall).toMatchObject([
      { type: ['*/*'], copyToCacheDirectory: true, multiple: false },
    ]);
  });

  test('takes the size from the copy when the provider reports none', async () => {
    const { uri } = createCacheFile('DocumentPicker', 'copy.json', '{}');
    picker.getDocumentAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri, name: 'backup.json', size: null }],
    });
    const picked = await deviceFiles.pickFile();
    expect(picked).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
    expect(Buffer.from(await picked.readBytes()).toString()).toBe('{}');
  });

  test('passes on a failure of the picker', async () => {
    picker.getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document'));
    await expect(deviceFiles.pickFile()).rejects.toThrow('Failed to read');
  });
});

describe('shareFile', () => {
  test('writes text and byte chunks in order, as UTF-8', async () => {
    await deviceFiles.shareFile({ baseName: 'rides', extension: 'csv', chunks: ['Zoë,', new Uint8Array([49, 50])] });
    expect(await getSharedFile().text()).toBe('Zoë,12');
  });

  test('replaces an earlier export of the same name', async () => {
    await deviceFiles.shareFile({ baseName: 'rides', extension: 'csv', chunks: ['a longer text'] });
    await deviceFiles.shareFile({ baseName: 'rides', extension: 'csv', chunks: ['short'] });
    expect(await getSharedFile().text()).toBe('short');
  });

  test('shares a file URI inside the cache, with a MIME type and a UTI', async () => {
    await deviceFiles.shareFile({ baseName: '../My bike #1', extension: 'json', chunks: ['{}'] });
    expect(sharing.shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/My-bike-1.json`, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('closes the file and shares nothing when a write fails', async () => {
    const handle = {
      close: jest.fn(),
      writeBytes() {
        throw new Error('ENOSPC');
      },
    };
    jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);
    await expect(deviceFiles.shareFile({ baseName: 'backup', extension: 'json', chunks: ['{}'] })).rejects.toThrow(
      'ENOSPC',
    );
    expect(handle.close).toHaveBeenCalled();
    expect(sharing.shareAsync).not.toHaveBeenCalled();
  });
});

describe('sharePdf', () => {
  const request = { baseName: 'report', html: '<p>Report</p>', paperSize: 'a4' };

  beforeEach(() => {
    print.printToFileAsync.mockResolvedValue({
      uri: createCacheFile('Print', 'uuid.pdf', '%PDF').uri,
      numberOfPages: 1,
    });
  });

  test.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])('prints %s at %i by %i points', async (paperSize, width, height) => {
    await deviceFiles.sharePdf({ ...request, paperSize });
    expect(print.printToFileAsync.mock.lastCall).toMatchObject([{ html: request.html, width, height }]);
  });

  test('shares the printed file under the requested name', async () => {
    await deviceFiles.sharePdf(request);
    expect(getSharedFile().name).toBe('report.pdf');
    expect(await getSharedFile().text()).toBe('%PDF');
  });

  test('passes on a failure to print', async () => {
    print.printToFileAsync.mockRejectedValueOnce(new Error('Could not render the PDF'));
    await expect(deviceFiles.sharePdf(request)).rejects.toThrow('Could not render');
  });
});

describe('deleteCachedFiles', () => {
  test('deletes picked, printed and shared files', async () => {
    createCacheFile('DocumentPicker', 'copy.json', '{}');
    createCacheFile('Print', 'uuid.pdf', '%PDF');
    await deviceFiles.shareFile({ baseName: 'backup', extension: 'json', chunks: ['{}'] });
    await deviceFiles.deleteCachedFiles();
    expect(new Directory(Paths.cache).list()).toEqual([]);
  });

  test('succeeds on an empty cache', async () => {
    await expect(deviceFiles.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
