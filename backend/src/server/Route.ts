import type { Call, InputOf, OutputOf } from '@hourwell/api';
import { authenticate } from '../middleware/authenticate';
import { parseInput } from '../middleware/parseInput';
import type { CallContext, Server } from './Context';

const USUAL_MAX_BYTES = 256 * 1024;

export interface CallRequest {
  idToken: string | null;
  body: unknown;
  /** The size of the body as it was sent. */
  bytes: number;
}

export interface Route {
  call: Call;
  maxBytes: number;
  /** Rejects with a `Refusal` when a rule says no. */
  answer(request: CallRequest, server: Server): Promise<unknown>;
}

type Handler<C extends Call, Given> = (ctx: Given, input: InputOf<C>) => OutputOf<C> | Promise<OutputOf<C>>;

/** The handler runs only for a signed-in, active person and a valid input. */
export const route = <C extends Call>(
  call: C,
  handle: NoInfer<Handler<C, CallContext>>,
  { maxBytes = USUAL_MAX_BYTES } = {},
): Route => ({
  call,
  maxBytes,
  answer: async (request, server) =>
    handle(await authenticate(server, request.idToken), parseInput(call, request, maxBytes)),
});

/** For signing in, before there is a token. */
export const anonymousRoute = <C extends Call>(call: C, handle: NoInfer<Handler<C, Server>>): Route => ({
  call,
  maxBytes: USUAL_MAX_BYTES,
  answer: async (request, server) => handle(server, parseInput(call, request, USUAL_MAX_BYTES)),
});
