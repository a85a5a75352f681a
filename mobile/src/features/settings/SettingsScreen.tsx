import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { useProfile } from '../../providers/SessionContext';
import { Avatar, ListRow, RowGroup, Screen, Section } from '../../ui';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { LanguageChoice } from './LanguageChoice';
import { SignOutButton } from './SignOutButton';
import { settingsTexts } from './texts';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const t = useTexts(settingsTexts);
  const { name, organisation } = useProfile();
  return (
    <Screen width="narrow">
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={organisation.name}
          onPress={() => navigation.navigate('MyDetails')}
        />
      </RowGroup>
      <Section title={t('language')}>
        <LanguageChoice />
      </Section>
      <NotificationSettings />
      <SignOutButton />
    </Screen>
  );
}
