import { payslipRefusal } from '@hourwell/domain/payslips';
import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../providers/SessionContext';
import { type OpenedPayslip, openPayslip, type PayslipRequest } from './openPayslip';
import { payslipCacheOf } from './PayslipCache';

interface Outcome {
  opened: OpenedPayslip | null;
  error: Error | null;
}

const loading: Outcome = { opened: null, error: null };

/** Holds a payslip open, as a plain file, for as long as its screen is mounted. */
export function useOpenedPayslip(request: PayslipRequest) {
  const session = useSession();
  const [outcome, setOutcome] = useState(loading);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const closing = new AbortController();
    const settle = (next: Outcome) => !closing.signal.aborted && setOutcome(next);
    openPayslip(session, request, closing.signal).then(
      (opened) => settle({ opened, error: null }),
      (error: Error) => settle({ opened: null, error }),
    );
    return () => {
      closing.abort();
      setOutcome(loading);
      void payslipCacheOf(session).conceal();
    };
  }, [session, request, attempt]);

  return {
    ...outcome,
    refetch: async () => setAttempt(attempt + 1),
    onUnreadable: useCallback(() => setOutcome({ opened: null, error: payslipRefusal('unreadable') }), []),
  };
}
