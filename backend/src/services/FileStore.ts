/** Receipt images and payslips. The app reads them through signed URLs only. */
export interface FileStore {
  put(path: string, bytes: Uint8Array, contentType: string): Promise<void>;
  get(path: string): Promise<Uint8Array | null>;
  /** Deleting a file that is not there is no error. */
  delete(path: string): Promise<void>;
  signedUrl(path: string, validMinutes: number): Promise<string>;
}

/** The part of a store that lies under one folder. */
export const filesUnder = (store: FileStore, folder: string): FileStore => ({
  put: (path, bytes, contentType) => store.put(`${folder}/${path}`, bytes, contentType),
  get: (path) => store.get(`${folder}/${path}`),
  delete: (path) => store.delete(`${folder}/${path}`),
  signedUrl: (path, validMinutes) => store.signedUrl(`${folder}/${path}`, validMinutes),
});
