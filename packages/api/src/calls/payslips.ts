import { cursorSchema, idSchema, type Page } from '@hourwell/domain/input';
import type { Payslip } from '@hourwell/domain/payslips';
import { z } from 'zod';
import { defineRead } from '../Call';

/** The latest pay date first. */
export const listPayslips = defineRead('payslips/list', z.strictObject({ cursor: cursorSchema })).returns<
  Page<Payslip>
>();

/** The address is signed, and works for a few minutes. */
export const getPayslip = defineRead('payslips/get', z.strictObject({ id: idSchema })).returns<
  Payslip & { pdfUrl: string }
>();
