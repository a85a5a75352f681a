import { getMyDetails } from '@hourwell/api/details';
import { ReadScreen } from '../../components/ReadScreen';
import { useRead } from '../../data/useRead';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useProfile } from '../../providers/SessionContext';
import { Avatar, Columns, Row, Section, Stack, Text } from '../../ui';
import { EmploymentCard } from './EmploymentCard';
import { detailTexts } from './texts';
import { WorkingTimeCard } from './WorkingTimeCard';

export function MyDetailsScreen() {
  const t = useTexts(detailTexts);
  const format = useFormat();
  const { name, organisation } = useProfile();
  const query = useRead(getMyDetails, {});
  const header = (
    <Row gap="md" padding="xs">
      <Avatar name={name} size={64} />
      <Stack gap="none" grow>
        <Text variant="title">{name}</Text>
        <Text color="muted">{organisation.name}</Text>
      </Stack>
    </Row>
  );
  return (
    <ReadScreen query={query} header={header}>
      {(details) => (
        <Columns>
          <Section title={t('employment')} note={t('correction')}>
            <EmploymentCard details={details} />
          </Section>
          <Stack gap="md">
            <Section title={t('workingTime')}>
              <WorkingTimeCard terms={details.terms} />
            </Section>
            {details.comingTerms && (
              <Section title={t('comingWorkingTime', { date: format.date(details.comingTerms.from) })}>
                <WorkingTimeCard terms={details.comingTerms} />
              </Section>
            )}
          </Stack>
        </Columns>
      )}
    </ReadScreen>
  );
}
