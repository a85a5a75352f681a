import { MS_PER_MINUTE } from '@hourwell/domain/calendar';
import type { Storage } from 'firebase-admin/storage';
import type { FileStore } from '../services/FileStore';

/** The bucket is asked for when first needed, which spares most calls loading the Storage library. */
export const bucketFileStore = (bucket: () => ReturnType<Storage['bucket']>): FileStore => ({
  put: (path, bytes, contentType) =>
    bucket()
      .file(path)
      .save(bytes, { resumable: false, contentType, metadata: { cacheControl: 'private, no-store' } }),

  async get(path) {
    try {
      const [bytes] = await bucket().file(path).download();
      return bytes;
    } catch (error) {
      if ((error as { code?: unknown }).code === 404) return null;
      throw error;
    }
  },

  async delete(path) {
    await bucket().file(path).delete({ ignoreNotFound: true });
  },

  async signedUrl(path, validMinutes) {
    const [url] = await bucket()
      .file(path)
      .getSignedUrl({ version: 'v4', action: 'read', expires: Date.now() + validMinutes * MS_PER_MINUTE });
    return url;
  },
});
