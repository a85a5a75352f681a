import type { CalendarDate, Instant } from '../calendar';
import type { TermsHistory } from './Terms';

export const ROLES = ['employee', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** Written by the operator's commands alone. */
export interface Person {
  /** Unique within the organisation. */
  id: string;
  employeeNumber: string;
  name: string;
  email: string | null;
  role: Role;
  managerId: string | null;
  /** The manager, while that is an active admin. */
  approverId: string | null;
  managerOf: string[];
  /** An inactive person is locked out. */
  active: boolean;
  /** A sign-in from before this moment no longer counts. */
  signInResetAt: Instant | null;
  hired: CalendarDate;
  /** The last day of employment. */
  left: CalendarDate | null;
  /** The first day on which Hourwell counts this person's time; never before `hired`. */
  balancesFrom: CalendarDate;
  terms: TermsHistory;
}

export const isEmployedOn = (person: Pick<Person, 'hired' | 'left'>, date: CalendarDate) =>
  person.hired <= date && (person.left === null || date <= person.left);

/** Only an admin decides, for the people in their `managerOf`, and never for themselves. */
export const mayApprove = (
  approver: Pick<Person, 'id' | 'role' | 'managerOf' | 'active'>,
  personId: string,
) =>
  approver.active &&
  approver.role === 'admin' &&
  approver.id !== personId &&
  approver.managerOf.includes(personId);
