import { CallFailure } from '@hourwell/api';
import { getPayslip } from '@hourwell/api/payslips';
import { type Payslip, payslipRefusal } from '@hourwell/domain/payslips';
import type { Session } from '../../store/Session';
import { payslipCacheOf } from './PayslipCache';

/** The list knows the whole payslip; a notification knows only its id. */
export type PayslipRequest = Payslip | { id: string };

export interface OpenedPayslip {
  payslip: Payslip;
  uri: string;
}

async function fetchPayslip({ client, services }: Session, id: string) {
  try {
    const { pdfUrl, ...payslip } = await client.call(getPayslip, { id });
    const { status, bytes } = await services
      .download(pdfUrl)
      .catch(() => Promise.reject(new CallFailure('offline')));
    if (status !== 200) throw new CallFailure('server');
    return { payslip, pdf: bytes };
  } catch (error) {
    throw error instanceof CallFailure && error.reason === 'offline'
      ? payslipRefusal('not-on-device')
      : error;
  }
}

/** From the cache if it is there. Once `closed` has fired nothing more is written, and the result is null. */
export async function openPayslip(
  session: Session,
  request: PayslipRequest,
  closed: AbortSignal,
): Promise<OpenedPayslip | null> {
  const cache = payslipCacheOf(session);
  const show = async (payslip: Payslip, pdf: Uint8Array) =>
    closed.aborted ? null : { payslip, uri: await cache.reveal(pdf) };

  if ('revision' in request) {
    const cached = await cache.read(request);
    if (cached) return show(request, cached);
  }
  const { payslip, pdf } = await fetchPayslip(session, request.id);
  // It can be read even if it cannot be kept; the list then does not mark it as available offline.
  if (!closed.aborted) await cache.keep(payslip, pdf).catch(() => undefined);
  return show(payslip, pdf);
}
