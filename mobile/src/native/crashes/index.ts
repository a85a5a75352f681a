import Bugsnag from '@bugsnag/react-native';
import type { CrashServices } from '../../services/crashes';
import { scrubEvent } from './scrubEvent';

/** Bugsnag's key is set in the native projects, which read it from config.json. */
export function nativeCrashServices(): CrashServices {
  // Its own breadcrumbs are console lines and request addresses, and those can hold anything.
  Bugsnag.start({ onBreadcrumb: () => false, onError: scrubEvent });
  return {
    crashes: {
      setUser: (accountId) => Bugsnag.setUser(accountId ?? undefined),
      report: (error, screen) =>
        Bugsnag.notify(error as Error, (event) => {
          event.context = screen ?? undefined;
          event.severity = 'error';
        }),
    },
  };
}
