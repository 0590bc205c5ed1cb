import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {filesAdapter} from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../__tests__/support/nativeFileSystem'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
}));

function pickFileWithText(text: string, size: number | null = Buffer.byteLength(text)) {
  (pick as jest.Mock).mockResolvedValue([{uri: 'content://files/1', name: 'leads.csv', size}]);
  (keepLocalCopy as jest.Mock).mockImplementation(async () => {
    writeFileSync(`${CachesDirectoryPath}/picked copy`, text);
    return [{status: 'success', localUri: `file://${CachesDirectoryPath}/picked%20copy`}];
  });
  return filesAdapter.pickFile();
}

function shareChunks(name: string, ...chunks: string[]) {
  return filesAdapter.shareFile({
    name,
    mimeType: 'text/csv',
    async writeContent(appendText) {
      for (const chunk of chunks) {
        await appendText(chunk);
      }
    },
  });
}

beforeEach(() => jest.clearAllMocks());

describe('picking', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await filesAdapter.pickFile()).toBeNull();
  });

  it('rejects for any other picker error', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(filesAdapter.pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });

  it('reports the size without copying the file', async () => {
    const file = await pickFileWithText('', 2_000_000_000);

    expect(file).toMatchObject({name: 'leads.csv', sizeBytes: 2_000_000_000});
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('measures a file whose provider reports no size', async () => {
    expect(await pickFileWithText('Zoë', null)).toMatchObject({sizeBytes: 4});
  });

  it('rejects when the copy resolves with an error status', async () => {
    const file = await pickFileWithText('text');
    (keepLocalCopy as jest.Mock).mockResolvedValue([{status: 'error', copyError: 'disk full'}]);

    await expect(file?.readText()).rejects.toThrow('Could not copy the picked file: disk full');
  });

  it.each([0, 1, 2, 3])('keeps a character whole across chunks at byte offset %i', async offset => {
    const text = 'a'.repeat(offset) + '😀'.repeat(32_768);

    const file = await pickFileWithText(text);

    expect(await file?.readText()).toBe(text);
  });
});

describe('sharing', () => {
  it('replaces an earlier export of the same name', async () => {
    await shareChunks('leads.csv', 'an earlier export');

    await shareChunks('leads.csv', 'Name\n', 'Zoë\n');

    expect(readFileSync(`${CachesDirectoryPath}/transfers/leads.csv`, 'utf8')).toBe('Name\nZoë\n');
  });

  it('shares from the cache directory whatever the file name contains', async () => {
    await shareChunks('../Q1 #2 é.csv');

    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${CachesDirectoryPath}/transfers/..-Q1%20-2%20%C3%A9.csv`,
      type: 'text/csv',
      failOnCancel: false,
    });
  });
});

it('deletes the picked and the shared copies', async () => {
  await (await pickFileWithText('picked'))?.readText();
  await shareChunks('leads.csv', 'shared');

  await filesAdapter.deleteCachedFiles();

  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});
