import { commonRefusal, Refusal } from '@hourwell/domain/refusal';
import axios from 'axios';
import type { ArgumentOf, Call, OutputOf, RefusedAnswer } from './Call';
import { CallFailure } from './CallFailure';

export const CALL_TIMEOUT_MS = 15_000;

export interface TransportRequest {
  url: string;
  body: unknown;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress?: (share: number) => void;
}

/** Sends one request. It rejects only when no answer came. */
export type Transport = (request: TransportRequest) => Promise<{ status: number; data: unknown }>;

export const httpTransport: Transport = ({ url, body, headers, signal, onProgress }) =>
  axios.post(url, body, {
    headers,
    signal,
    validateStatus: null,
    onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
  });

export interface ClientOptions {
  /** The address under which the functions lie. */
  serverUrl: string;
  /** Null when nobody is signed in. It rejects when the token cannot be renewed for now. */
  idToken(options: { renew: boolean }): Promise<string | null>;
  /** The server refused a fresh token too. */
  onSignedOut?(): void;
  transport?: Transport;
}

interface SendOptions {
  /** For uploads, which then time out only after 15 s without progress. */
  onProgress?(share: number): void;
}

export interface Client {
  /** Rejects with a `Refusal` or a `CallFailure`. */
  call<C extends Call>(call: C, input: ArgumentOf<C>, options?: SendOptions): Promise<OutputOf<C>>;
}

/** Runs `work` until it has been silent for the timeout; `alive` starts the wait over. */
function withTimeout<Result>(
  work: (signal: AbortSignal, alive: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Result>((resolve, reject) => {
    const alive = () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new CallFailure('timeout'));
        controller.abort();
      }, CALL_TIMEOUT_MS);
    };
    alive();
    work(controller.signal, alive).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

const unreachable = () => Promise.reject(new CallFailure('offline'));

export function createClient({
  serverUrl,
  idToken,
  onSignedOut,
  transport = httpTransport,
}: ClientOptions): Client {
  const send = (call: Call, body: unknown, { onProgress }: SendOptions, renew: boolean) =>
    withTimeout(async (signal, alive) => {
      const token = call.anonymous ? null : await idToken({ renew }).catch(unreachable);
      if (!token && !call.anonymous) throw commonRefusal('signed-out');
      const { status, data } = await transport({
        url: `${serverUrl}/${call.functionName}/${call.path}`,
        body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal,
        onProgress:
          onProgress &&
          ((share) => {
            alive();
            onProgress(share);
          }),
      }).catch(unreachable);

      // A hotel's sign-in page or a proxy can answer too. Only the server's own JSON counts as an answer.
      if (status === 200 && typeof data === 'object') return data;
      const refusal = (data as Partial<RefusedAnswer> | null)?.refusal;
      throw refusal ? new Refusal(refusal.code, refusal.details) : new CallFailure('server');
    });

  return {
    async call<C extends Call>(call: C, input: ArgumentOf<C>, options: SendOptions = {}) {
      for (const renew of [false, true]) {
        try {
          return (await send(call, input, options, renew)) as OutputOf<C>;
        } catch (error) {
          if (call.anonymous || !commonRefusal.is(error, 'signed-out')) throw error;
        }
      }
      onSignedOut?.();
      throw commonRefusal('signed-out');
    },
  };
}
