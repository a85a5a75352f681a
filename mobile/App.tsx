import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';
import { features as allFeatures } from './src/features';
import { CrashBoundary } from './src/features/crashes/CrashBoundary';
import type { Feature } from './src/features/Feature';
import { allTexts } from './src/i18n/allTexts';
import { createI18n } from './src/i18n/createI18n';
import { TranslationProvider } from './src/i18n/TranslationProvider';
import { FeaturesContext, ServicesContext } from './src/providers/AppContext';
import { AppProviders } from './src/providers/AppProviders';
import { Root } from './src/Root';
import type { DeviceServices } from './src/services/DeviceServices';

interface AppProps {
  services: DeviceServices;
  features?: readonly Feature[];
}

export function App({ services, features = allFeatures }: AppProps) {
  const [i18n, setI18n] = useState<I18n>();
  useEffect(() => {
    void createI18n(services, allTexts(features)).then(setI18n);
    for (const feature of features) void feature.onLaunch?.(services);
  }, [services, features]);

  if (!i18n) return null;
  return (
    <ServicesContext value={services}>
      <FeaturesContext value={features}>
        <TranslationProvider i18n={i18n}>
          <AppProviders>
            <CrashBoundary>
              <Root />
            </CrashBoundary>
          </AppProviders>
        </TranslationProvider>
      </FeaturesContext>
    </ServicesContext>
  );
}
