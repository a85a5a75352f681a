import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTexts } from '../../i18n/useTexts';
import { useServices } from '../../providers/AppContext';
import { ErrorState, Screen } from '../../ui';
import { crashTexts } from './texts';

/** Reports a crash in a screen, or in the whole app, and offers a way on. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashes } = useServices();
  const route = useContext(NavigationRouteContext);
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={(error) => crashes.report(error, route?.name ?? null)}
    >
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const t = useTexts(crashTexts);
  const navigation = useContext(NavigationContext);
  return (
    <Screen safeTop>
      <ErrorState
        title={t('title')}
        message={t('message')}
        onRetry={resetErrorBoundary}
        secondaryAction={
          navigation?.canGoBack() ? { label: t('back'), onPress: navigation.goBack } : undefined
        }
      />
    </Screen>
  );
}
