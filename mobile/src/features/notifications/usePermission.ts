import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../providers/SessionContext';

const ASKED = 'notifications/asked';

/** Whether the phone lets the app notify. It asks once, and looks again whenever the app comes to the front. */
export function usePermission() {
  const { drafts, services } = useSession();
  const { data: allowed = true } = useQuery({
    queryKey: ['notifications/permission'],
    async queryFn() {
      if (!drafts.get(ASKED)) await Promise.all([drafts.set(ASKED, true), services.notifier.askPermission()]);
      return services.notifier.isAllowed();
    },
    staleTime: 0,
    meta: { offline: false, changedByWrites: false },
  });
  return allowed;
}
