import type { FunctionName } from '@hourwell/api';
import express, { type Request } from 'express';
import * as logger from 'firebase-functions/logger';
import { answerCall } from './answerCall';
import type { Server } from './Context';

/** Serves one function's routes. Cloud Functions has parsed the JSON body before the app sees it. */
export function createApp(functionName: FunctionName, server: () => Server) {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .post('/*path', async (request: Request & { rawBody?: Buffer }, response) => {
      response.set('Cache-Control', 'no-store');
      try {
        const { status, data } = await answerCall(server(), `${functionName}${request.path}`, {
          idToken: /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? null,
          body: request.body,
          bytes: request.rawBody?.length ?? 0,
        });
        response.status(status).json(data);
      } catch (fault) {
        logger.error(`${request.path} failed`, fault);
        response.sendStatus(500);
      }
    });
}
