import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSession } from '../../providers/SessionContext';
import { payslipCacheOf } from './PayslipCache';

/** The cache's contents, looked up again each time the screen comes back into view. */
export function useCachedNames() {
  const cache = payslipCacheOf(useSession());
  const [names, setNames] = useState<string[]>([]);
  useFocusEffect(useCallback(() => void cache.names().then(setNames), [cache]));
  return names;
}
