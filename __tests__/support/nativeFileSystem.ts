// Stands in for @dr.pogodin/react-native-fs on real temporary directories.
import fs from 'node:fs';
import {createTemporaryDirectory} from './cleanup';

export const DocumentDirectoryPath = createTemporaryDirectory();
export const CachesDirectoryPath = createTemporaryDirectory();

export const {appendFile, stat, writeFile} = fs.promises;

export const mkdir = jest.fn((path: string) => fs.promises.mkdir(path, {recursive: true}));

export async function exists(path: string) {
  return fs.existsSync(path);
}

export function unlink(path: string) {
  return fs.promises.rm(path, {recursive: true});
}

/** As on iOS, it rejects when `targetPath` exists. */
export async function moveFile(sourceUri: string, targetPath: string) {
  const sourcePath = sourceUri.replace('file://', '');
  fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL);
  fs.rmSync(sourcePath);
}

export async function read(path: string, length: number, position: number, encoding: string) {
  const bytes = fs.readFileSync(path).subarray(position, position + length);
  return bytes.toString(encoding === 'ascii' ? 'latin1' : 'utf8');
}
