import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AppHeader } from '../features/home/AppHeader';
import { PunchDisc } from '../features/punch/PunchDisc';
import { CrashBoundary } from '../features/crashes/CrashBoundary';
import { useI18n } from '../i18n/TranslationProvider';
import { useFeatures } from '../providers/AppContext';
import { type IconName, TabBar } from '../ui';
import { isTab, type TabName } from './defineScreen';

const Tab = createBottomTabNavigator();

const ICONS: Record<TabName, IconName> = {
  Home: 'house',
  Schedule: 'calendar-days',
  TimeReport: 'clock',
  Claims: 'receipt-text',
};

function FloatingTabs({ state, descriptors, navigation }: BottomTabBarProps) {
  const tabs = state.routes.map(({ key, name }, index) => {
    const { tabBarLabel, title = name } = descriptors[key]?.options ?? {};
    return {
      key,
      label: typeof tabBarLabel === 'string' ? tabBarLabel : title,
      icon: ICONS[name as TabName],
      selected: index === state.index,
      onPress: () => navigation.navigate(name),
    };
  });
  return <TabBar tabs={tabs} disc={<PunchDisc />} />;
}

export function Tabs() {
  const { t } = useI18n();
  const screens = useFeatures()
    .flatMap((feature) => feature.screens ?? [])
    .filter(({ name }) => isTab(name));
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      tabBar={(props) => <FloatingTabs {...props} />}
      screenOptions={{
        header: ({ route, options }) => (
          <AppHeader title={route.name === 'Home' ? undefined : options.title} />
        ),
      }}
    >
      {screens.map(({ name, component, title }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(title), tabBarLabel: t(`home:tabs.${name}`) }}
        />
      ))}
    </Tab.Navigator>
  );
}
