import type { RefusedAnswer } from '@hourwell/api';
import { commonRefusal, Refusal } from '@hourwell/domain/refusal';
import type { Server } from './Context';
import type { CallRequest } from './Route';

const STATUS_BY_CODE: Record<string, number> = {
  'common/invalid-input': 400,
  'common/signed-out': 401,
  'common/forbidden': 403,
  'common/not-found': 404,
  'common/too-large': 413,
  'common/too-many-requests': 429,
};

export const routesOf = ({ features }: Pick<Server, 'features'>) =>
  features.flatMap(({ routes = [] }) => routes);

/** Answers `<function>/<path>`. A refusal is an answer; only a fault rejects. */
export async function answerCall(server: Server, address: string, request: CallRequest) {
  try {
    const found = routesOf(server).find(({ call }) => `${call.functionName}/${call.path}` === address);
    if (!found) throw commonRefusal('not-found');
    return { status: 200, data: (await found.answer(request, server)) ?? null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const data: RefusedAnswer = { refusal: error.toJSON() };
    return { status: STATUS_BY_CODE[error.code] ?? 422, data };
  }
}
