import type { Call, InputOf, OutputOf } from '@hourwell/api';
import { authenticate, type Bearer, letIn, verifyToken } from '../middleware/authenticate';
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

/**
 * A route whose query needs only the token, and so runs while the caller's record is read. `query` must change
 * nothing; what it finds, or refuses, reaches only a person who is let in.
 */
export const queryRoute = <C extends Call, Found>(
  call: C,
  query: (bearer: Bearer, input: NoInfer<InputOf<C>>) => Promise<Found>,
  present: NoInfer<(ctx: CallContext, found: Found) => OutputOf<C> | Promise<OutputOf<C>>>,
): Route => ({
  call,
  maxBytes: USUAL_MAX_BYTES,
  async answer(request, server) {
    const bearer = await verifyToken(server, request.idToken);
    const find = async () => query(bearer, parseInput(call, request, USUAL_MAX_BYTES));
    const [ctx, found] = [letIn(server, bearer), find()];
    await Promise.allSettled([ctx, found]);
    return present(await ctx, await found);
  },
});

/** For signing in, before there is a token. */
export const anonymousRoute = <C extends Call>(call: C, handle: NoInfer<Handler<C, Server>>): Route => ({
  call,
  maxBytes: USUAL_MAX_BYTES,
  answer: async (request, server) => handle(server, parseInput(call, request, USUAL_MAX_BYTES)),
});
