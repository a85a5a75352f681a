import { once } from 'node:events';
import express from 'express';
import { serveProviders } from '../provider/serveProviders';
import { serveSignedFiles } from '../stand-ins/server/diskFileStore';
import { HOST, portOf, type Stack } from './Stack';

/** What stands in for the world outside: the organisations' sign-in pages and the bucket's signed URLs. */
export async function startSite(stack: Stack) {
  const site = express()
    .get('/files/:name', serveSignedFiles(stack.files))
    .use('/providers/:company', serveProviders(stack));
  await once(site.listen(portOf(stack.providersUrl), HOST), 'listening');
}
