import { commonRefusal } from '@hourwell/domain/refusal';
import type { CallContext } from '../../server';
import { findPayslip, pagePayslips, pdfPathOf } from './payslipRepository';

const LINK_MINUTES = 5;

// Neither call can name a person, so nobody reaches another's payslip, not even their manager.

export const listOwnPayslips = ({ db, caller }: CallContext, { cursor }: { cursor: string | null }) =>
  pagePayslips(db, caller.id, cursor);

export async function linkOwnPayslip({ db, files, caller }: CallContext, { id }: { id: string }) {
  const payslip = await findPayslip(db, caller.id, id);
  if (!payslip) throw commonRefusal('not-found');
  return { ...payslip, pdfUrl: await files.signedUrl(pdfPathOf(caller.id, id), LINK_MINUTES) };
}
