import type { CalendarDate } from '@hourwell/domain/calendar';
import { type PropsWithChildren, useCallback } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { commonTexts } from '../i18n/commonTexts';
import { formatDate } from '../i18n/createFormat';
import { useLanguage } from '../i18n/useTexts';
import { UiProvider } from '../ui';
import { useServices } from './AppContext';

/** What the design system needs around it. */
export function AppProviders({ children }: PropsWithChildren) {
  const { ui } = useServices();
  const language = useLanguage();
  const spellDate = useCallback((date: string) => formatDate(language, date as CalendarDate), [language]);
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <UiProvider device={ui} labels={commonTexts[language]} locale={language} formatDate={spellDate}>
            {children}
          </UiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
