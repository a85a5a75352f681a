import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { PrivateFiles } from '../../services/core';

const { fs } = BlobUtil;

// iOS moves the app's container at each update, so only relative paths are ever stored.
const root = () => `${fs.dirs.DocumentDir}/private`;
const onDisk = (path: string) => `${root()}/${path}`;

async function makeFolder(folder: string) {
  // `mkdir` rejects a folder that is already there.
  await fs.mkdir(folder).catch(async (error: unknown) => {
    if (!(await fs.isDir(folder))) throw error;
  });
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(root());
}

export const privateFiles: PrivateFiles = {
  async write(path, base64) {
    await makeFolder(onDisk(path).replace(/\/[^/]*$/, ''));
    await fs.writeFile(onDisk(path), base64, 'base64');
  },
  read: (path) => fs.readFile(onDisk(path), 'base64'),
  async remove(path) {
    if (await fs.exists(onDisk(path))) await fs.unlink(onDisk(path));
  },
  list: async (folder) => ((await fs.isDir(onDisk(folder))) ? fs.ls(onDisk(folder)) : []),
  uri: async (path) => `file://${encodeURI(onDisk(path))}`,
};
