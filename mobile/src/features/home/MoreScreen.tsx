import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile } from '../../providers/SessionContext';
import { Avatar, Columns, ListRow, Row, RowGroup, Screen, Section, Stack, Text } from '../../ui';
import { homeTexts } from './homeTexts';
import { type Place, placeIcons } from './places';

function PlaceGroup({ title, places }: { title: string; places: Place[] }) {
  const t = useTexts(homeTexts);
  const navigation = useAppNavigation();
  return (
    <Section title={title}>
      <RowGroup>
        {places.map((place) => (
          <ListRow
            key={place}
            icon={placeIcons[place]}
            title={t(`places.${place}.title`)}
            subtitle={t(`places.${place}.hint`)}
            onPress={() => navigation.navigate(place)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function MoreScreen() {
  const t = useTexts(homeTexts);
  const { name, organisation } = useProfile();
  return (
    <Screen>
      <Row gap="ms">
        <Avatar name={name} size={56} />
        <Stack gap="none" grow>
          <Text variant="heading">{name}</Text>
          <Text color="muted">{organisation.name}</Text>
        </Stack>
      </Row>
      <Columns>
        <Stack gap="md">
          <PlaceGroup title={t('groups.work')} places={['Tasks', 'Balances', 'Absences']} />
          <PlaceGroup title={t('groups.travel')} places={['Trips', 'ReceiptInbox']} />
        </Stack>
        <PlaceGroup title={t('groups.you')} places={['Payslips', 'Colleagues', 'MyDetails', 'Settings']} />
      </Columns>
    </Screen>
  );
}
