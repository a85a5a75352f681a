import { useQuery } from '@tanstack/react-query';
import { useIsInView } from '../../data/useIsInView';
import { useSession } from '../../providers/SessionContext';
import { payslipCacheOf } from './PayslipCache';

/** The cache's contents, looked up again each time the screen comes back into view. */
export function useCachedNames() {
  const cache = payslipCacheOf(useSession());
  const { data = [] } = useQuery({
    queryKey: ['cached-payslips'],
    queryFn: () => cache.names(),
    staleTime: 0,
    subscribed: useIsInView(),
    meta: { offline: false, changedByWrites: false },
  });
  return data;
}
