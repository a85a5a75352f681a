import type { PrivateFiles } from '@hourwell/mobile/src/services/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const disk = createAsyncStorage('files');

const pathsUnder = async (folder: string) =>
  (await disk.getAllKeys()).filter((path) => path.startsWith(`${folder}/`));

async function read(path: string) {
  const base64 = await disk.getItem(path);
  if (base64 === null) throw new Error(`No such file: ${path}`);
  return base64;
}

export const privateFiles: PrivateFiles = {
  write: disk.setItem,
  read,
  remove: async (path) => disk.removeMany([path, ...(await pathsUnder(path))]),
  list: async (folder) => (await pathsUnder(folder)).map((path) => path.slice(folder.length + 1)),
  uri: async (path) => `data:image/jpeg;base64,${await read(path)}`,
};
