import {
  amountOf,
  leaveYearName,
  type LeaveYearOutlook,
  type VacationSummary,
} from '@hourwell/domain/balances';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Card, Divider, KeyValue, Section, Text } from '../../../ui';
import { balanceTexts } from '../balanceTexts';
import { useAmountFormat } from '../useAmountFormat';

type Part = keyof LeaveYearOutlook['parts'];

/** The sum that leads to a leave year's "left to book". */
export function LeaveYearCard({ year, vacation }: { year: LeaveYearOutlook; vacation: VacationSummary }) {
  const t = useTexts(balanceTexts);
  const format = useFormat();
  const amounts = useAmountFormat();
  const { policy, earnedForNextYear } = vacation;
  const isCurrent = year.year === vacation.thisYear.year;

  const rows = (...parts: Part[]) =>
    parts
      .filter((part) => year.parts[part] !== 0 || part === 'granted')
      .map((part) => (
        <KeyValue
          key={part}
          label={t(`vacation.${part}`)}
          value={amounts.change('vacation', year.parts[part])}
        />
      ));
  const reserved = rows('booked', 'pending', 'heldForLater');
  const advance = policy.floor < 0 && t('vacation.advance', { days: amounts.days(amountOf(-policy.floor)) });
  const earned =
    earnedForNextYear !== null &&
    t('vacation.earned', { days: amounts.days(earnedForNextYear), date: year.from });

  return (
    <Section
      title={t(isCurrent ? 'vacation.year' : 'vacation.nextYear', { year: leaveYearName(year.year, policy) })}
      note={(isCurrent ? advance : earned) || undefined}
    >
      <Card gap="xs">
        <Text variant="small" color="muted">
          {format.range(year)}
        </Text>
        {rows('saved', 'granted', 'adjusted', 'taken', 'lapsed')}
        {isCurrent && reserved.length > 0 && (
          <>
            <Divider />
            <KeyValue total label={t('vacation.inHand')} value={amounts.days(vacation.value)} />
          </>
        )}
        {reserved}
        <Divider />
        <KeyValue total label={t('vacation.leftToBook')} value={amounts.days(year.leftToBook)} />
      </Card>
    </Section>
  );
}
