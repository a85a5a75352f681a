import type { Transport } from '@hourwell/api';
import { answerCall } from '@hourwell/backend/server/answerCall';
import type { Server } from '@hourwell/backend/server/Context';

/** Hands requests straight to the routes, as JSON both ways. The client's server address is empty. */
export const inProcessTransport =
  (server: Server): Transport =>
  async ({ url, body, headers }) => {
    const sent = JSON.stringify(body);
    try {
      const { status, data } = await answerCall(server, url.slice(1), {
        idToken: headers.Authorization?.replace('Bearer ', '') ?? null,
        body: JSON.parse(sent),
        bytes: Buffer.byteLength(sent),
      });
      return { status, data: JSON.parse(JSON.stringify(data)) };
    } catch (fault) {
      console.error(`${url} failed`, fault);
      return { status: 500, data: null };
    }
  };
