import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** react-native-fs over a temporary directory, with the stricter platform's errors. For the adapter tests. */
const root = fs.mkdtempSync(path.join(os.tmpdir(), 'waypost-fs-'));

export const DocumentDirectoryPath = `${root}/Documents`;
export const CachesDirectoryPath = `${root}/Caches`;
export const TemporaryDirectoryPath = `${root}/tmp`;

export const exists = async (filePath: string) => fs.existsSync(filePath);
export const stat = async (filePath: string) => fs.statSync(filePath);
export const unlink = async (filePath: string) =>
  fs.rmSync(filePath, { recursive: true });
export const mkdir = jest.fn(async (directory: string) => {
  fs.mkdirSync(directory, { recursive: true });
});
export const hash = async (filePath: string, algorithm: string) =>
  createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex');
export const getFSInfo = async () => ({ freeSpace: 5_000_000 });

export async function moveFile(sourcePath: string, targetPath: string) {
  fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL);
  fs.rmSync(sourcePath);
}

export async function readDir(directory: string) {
  return fs.readdirSync(directory).map(name => {
    const stats = fs.statSync(`${directory}/${name}`);
    return {
      name,
      path: `${directory}/${name}`,
      size: stats.size,
      mtime: stats.mtime,
      isFile: () => stats.isFile(),
    };
  });
}

export function writeTestFile(filePath: string, content = 'abc') {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

beforeEach(() => {
  fs.mkdirSync(CachesDirectoryPath, { recursive: true });
  fs.mkdirSync(TemporaryDirectoryPath, { recursive: true });
});
afterEach(() => fs.rmSync(root, { recursive: true, force: true }));
