import type { RefusalData } from '@hourwell/domain/refusal';
import type { z } from 'zod';

/** The deployed Cloud Functions that the app calls. */
export type FunctionName = 'api' | 'exchangeToken' | 'readReceipt';

/** The contract of one call: `POST <server>/<function>/<path>` with its input as JSON. */
export interface Call<Schema extends z.ZodType = z.ZodType, Output = unknown> {
  kind: 'read' | 'write';
  path: string;
  input: Schema;
  functionName: FunctionName;
  /** Sent without an ID token. Only signing in is. */
  anonymous: boolean;
  /** Carries the answer's type; never set. */
  output?: Output;
}

/** What the server's handler receives. */
export type InputOf<C extends Call> = z.output<C['input']>;
/** What a caller passes: fields with a default may be left out. */
export type ArgumentOf<C extends Call> = z.input<C['input']>;
export type OutputOf<C extends Call> = C extends Call<z.ZodType, infer Output> ? Output : never;

/** The body of every 4xx answer. A 200 answer's body is the output itself. */
export interface RefusedAnswer {
  refusal: RefusalData;
}

type CallOptions = Partial<Pick<Call, 'functionName' | 'anonymous'>>;

const define =
  (kind: Call['kind']) =>
  <Schema extends z.ZodType>(path: string, input: Schema, options: CallOptions = {}) => ({
    returns: <Output>(): Call<Schema, Output> => ({
      kind,
      path,
      input,
      functionName: 'api',
      anonymous: false,
      ...options,
    }),
  });

export const defineRead = define('read');
export const defineWrite = define('write');
