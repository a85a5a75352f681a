import { useMemo } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { balanceTexts } from './balanceTexts';
import { createAmountFormat } from './createAmountFormat';

export function useAmountFormat() {
  const t = useTexts(balanceTexts);
  const format = useFormat();
  return useMemo(() => createAmountFormat(t, format), [t, format]);
}
