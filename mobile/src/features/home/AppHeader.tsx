import { memo } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFeatures } from '../../providers/AppContext';
import { useProfile, useToday } from '../../providers/SessionContext';
import { IconButton, TabHeader } from '../../ui';
import { useUnreadCount } from '../notifications/useUnreadCount';
import { homeTexts } from './homeTexts';

/** The top of every tab. Without a title it greets the person. */
export const AppHeader = memo(function AppHeader({ title }: { title?: string }) {
  const t = useTexts(homeTexts);
  const navigation = useAppNavigation();
  const today = useFormat().longDay(useToday());
  const [firstName = ''] = useProfile().name.split(' ');
  return (
    <>
      <TabHeader title={title ?? t('greeting', { name: firstName })} subtitle={title ? undefined : today}>
        <IconButton
          variant="card"
          icon="bell"
          badge={useUnreadCount()}
          label={t('notifications')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <IconButton
          variant="card"
          icon="layout-grid"
          label={t('more')}
          onPress={() => navigation.navigate('More')}
        />
      </TabHeader>
      {useFeatures().map(({ Indicator }, index) => Indicator && <Indicator key={index} />)}
    </>
  );
});
