import { createHash, createHmac } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from '@hourwell/backend/services/FileStore';
import { MS_PER_MINUTE } from '@hourwell/domain/calendar';
import type { RequestHandler } from 'express';
import type { Stack } from '../../stack/Stack';

type Place = Stack['files'];

const nameOf = (path: string) => createHash('sha256').update(path).digest('hex');

const signatureOf = ({ secret }: Place, name: string, expires: number) =>
  createHmac('sha256', secret).update(`${name} ${expires}`).digest('hex');

const readOrNull = (file: string) => readFile(file).catch(() => null);

/** Stands in for the bucket. Its URLs are really signed, and really expire. */
export const diskFileStore = (place: Place): FileStore => {
  const fileOf = (path: string) => join(place.folder, nameOf(path));
  return {
    async put(path, bytes, contentType) {
      await mkdir(place.folder, { recursive: true });
      await Promise.all([writeFile(fileOf(path), bytes), writeFile(`${fileOf(path)}.type`, contentType)]);
    },
    get: (path) => readOrNull(fileOf(path)),
    delete: (path) => rm(fileOf(path), { force: true }),
    async signedUrl(path, validMinutes) {
      const [name, expires] = [nameOf(path), Date.now() + validMinutes * MS_PER_MINUTE];
      return `${place.url}/${name}?expires=${expires}&signature=${signatureOf(place, name, expires)}`;
    },
  };
};

/** Answers the signed URLs. */
export const serveSignedFiles =
  (place: Place): RequestHandler<{ name: string }> =>
  async ({ params: { name }, query }, response) => {
    response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'private, no-store' });
    const expires = Number(query.expires);
    if (query.signature !== signatureOf(place, name, expires) || expires < Date.now())
      return response.sendStatus(403);
    const file = join(place.folder, name);
    const [bytes, contentType] = await Promise.all([readOrNull(file), readOrNull(`${file}.type`)]);
    return bytes ? response.type(String(contentType)).send(bytes) : response.sendStatus(404);
  };
