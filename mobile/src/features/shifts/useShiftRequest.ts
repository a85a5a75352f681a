import { cancelShiftRequest, requestShift, type ShiftOffer } from '@hourwell/api/shifts';
import type { ShiftRequest } from '@hourwell/domain/shifts';
import { useState } from 'react';
import { useWrite } from '../../data/useWrite';
import { useTexts } from '../../i18n/useTexts';
import { useToast } from '../../ui';
import { shiftTexts } from './shiftTexts';

/** The person's request for a shift. The server's answer shows until a list fetched after it does. */
export function useShiftRequest({ shift, request }: ShiftOffer, listedAt: number) {
  const t = useTexts(shiftTexts);
  const toast = useToast();
  const [answer, setAnswer] = useState<{ request: ShiftRequest; at: number } | null>(null);

  function onSuccess(answered: ShiftRequest) {
    setAnswer({ request: answered, at: Date.now() });
    toast(t(answered.status === 'cancelled' ? 'cancelled' : 'requested'));
  }
  const asking = useWrite(requestShift, { onSuccess });
  const cancelling = useWrite(cancelShiftRequest, { onSuccess });
  const current = answer && answer.at >= listedAt ? answer.request : request;
  return {
    request: current,
    busy: asking.isPending || cancelling.isPending,
    toggle: () => (current?.status === 'pending' ? cancelling : asking).mutate({ shiftId: shift.id }),
  };
}
