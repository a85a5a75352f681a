import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { TripServices } from '../../services/trips';

const { fs } = BlobUtil;

/** The receiving app may read the file long after the sheet closes, so it stays in the cache until the next one. */
export const shareFile: TripServices['shareFile'] = async ({ name, type, text }) => {
  // On Android, the library's file provider serves only the cache.
  const folder = `${fs.dirs.CacheDir}/shared`;
  if (await fs.exists(folder)) await fs.unlink(folder);
  const path = `${folder}/${name}`;
  // As bytes, since iOS drops a string's byte order mark, without which Excel garbles å, ä and ö.
  await fs.writeFile(path, fromByteArray(new TextEncoder().encode(text)), 'base64');
  // Android's chooser is otherwise headed "Share" in every language.
  await Share.open({ url: `file://${encodeURI(path)}`, type, title: name, failOnCancel: false });
};
