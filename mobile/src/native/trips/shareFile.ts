import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { TripServices } from '../../services/trips';

const { fs } = BlobUtil;

/** The receiving app may read the file long after the sheet closes, so it stays in the cache until the next one. */
export const shareFile: TripServices['shareFile'] = async ({ name, type, text }) => {
  // On Android, the library's file provider serves only the cache.
  const folder = `${fs.dirs.CacheDir}/shared`;
  if (await fs.exists(folder)) await fs.unlink(folder);
  await fs.mkdir(folder);
  await fs.writeFile(`${folder}/${name}`, text, 'utf8');
  await Share.open({ url: `file://${encodeURI(`${folder}/${name}`)}`, type, failOnCancel: false });
};
