import { yearOf } from '@hourwell/domain/calendar';
import { useMemo } from 'react';
import { useProfile, useToday } from '../providers/SessionContext';
import { createFormat } from './createFormat';
import { useLanguage } from './useTexts';

export function useFormat() {
  const language = useLanguage();
  const { zone } = useProfile().organisation;
  const thisYear = yearOf(useToday());
  return useMemo(() => createFormat(language, zone, thisYear), [language, zone, thisYear]);
}
