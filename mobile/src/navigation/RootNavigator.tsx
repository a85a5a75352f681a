import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { CrashBoundary } from '../features/crashes/CrashBoundary';
import { useI18n } from '../i18n/TranslationProvider';
import { useFeatures } from '../providers/AppContext';
import { useTheme } from '../ui';
import { isTab } from './defineScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { colors } = useTheme();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        primary: colors.accent,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.hairline,
      },
    }),
    [base, colors],
  );
}

export function RootNavigator(props: Pick<NavigationContainerProps, 'initialState' | 'onStateChange'>) {
  const { t } = useI18n();
  const features = useFeatures();
  const screens = features.flatMap((feature) => feature.screens ?? []).filter(({ name }) => !isTab(name));
  return (
    <NavigationContainer {...props} theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
        screenOptions={{
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTitleAlign: 'center',
          headerTitleStyle: { fontFamily: 'System', fontSize: 17, fontWeight: '700' },
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: 'Hourwell' }} />
        {screens.map(({ name, component, title, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(title), ...options }}
          />
        ))}
      </Stack.Navigator>
      {features.map(({ Lifecycle }, index) => Lifecycle && <Lifecycle key={index} />)}
    </NavigationContainer>
  );
}
