import { leaveYearName, type VacationSummary } from '@hourwell/domain/balances';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../../i18n/useTexts';
import { Divider, Row, Text } from '../../../ui';
import { balanceTexts } from '../balanceTexts';
import { useAmountFormat } from '../useAmountFormat';
import { Headline } from './Headline';
import { VacationBar } from './VacationBar';

export function VacationFigures({
  figures: { thisYear, lots, policy, unpaidToBook },
}: {
  figures: VacationSummary;
}) {
  const t = useTexts(balanceTexts);
  const amounts = useAmountFormat();
  const unbookedLots = lots.filter(({ unbooked }) => unbooked !== 0);
  const byYear = unbookedLots.some(({ lastDay }) => lastDay) ? unbookedLots : [];
  return (
    <>
      <Headline
        value={amounts.days(thisYear.leftToBook)}
        caption={t('vacation.leftIn', { year: leaveYearName(thisYear.year, policy) })}
      />
      <VacationBar year={thisYear} />
      {(byYear.length > 0 || unpaidToBook !== 0) && <Divider />}
      {byYear.map(({ year, unbooked, lastDay }) => (
        <Row key={year} accessible wrap style={styles.lot}>
          <Text variant="small">
            {t(lastDay ? 'vacation.savedFrom' : 'vacation.ofThisYear', {
              days: amounts.dayCount(unbooked),
              year: leaveYearName(year, policy),
            })}
          </Text>
          {lastDay && (
            <Text variant="small" color="muted">
              {t('vacation.useBy', { date: lastDay })}
            </Text>
          )}
        </Row>
      ))}
      {unpaidToBook !== 0 && (
        <Text variant="small">{t('vacation.unpaid', { days: amounts.days(unpaidToBook) })}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ lot: { justifyContent: 'space-between', rowGap: 0 } });
