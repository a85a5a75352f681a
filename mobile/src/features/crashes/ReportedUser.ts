import { useEffect } from 'react';
import { useServices } from '../../providers/AppContext';
import { useSession } from '../../providers/SessionContext';

/** Crash reports carry the account's id for as long as it is signed in. */
export function ReportedUser() {
  const { crashes } = useServices();
  const { accountId } = useSession();
  useEffect(() => {
    crashes.setUser(accountId);
    return () => crashes.setUser(null);
  }, [crashes, accountId]);
  return null;
}
