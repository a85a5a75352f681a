import type { BalanceSummary, TimeSummary } from '@hourwell/domain/balances';
import { useTexts } from '../../../i18n/useTexts';
import { Divider, KeyValue, Stack, Text } from '../../../ui';
import { balanceTexts } from '../balanceTexts';
import { useAmountFormat } from '../useAmountFormat';
import { Headline } from './Headline';

interface TimeFiguresProps {
  balance: 'flex' | 'comp';
  figures: TimeSummary;
  underway?: BalanceSummary['underway'];
}

export function TimeFigures({
  balance,
  figures: { value, unapproved, booked, pending },
  underway,
}: TimeFiguresProps) {
  const t = useTexts(balanceTexts);
  const amounts = useAmountFormat();
  const notes = [
    unapproved === 0
      ? t('allApproved')
      : t('ofWhichUnapproved', { amount: amounts.change(balance, unapproved) }),
    ...(underway ? [t('underway', underway)] : []),
  ];
  return (
    <>
      <Stack gap="xxs">
        <Headline value={amounts.value(balance, value)} />
        {notes.map((note) => (
          <Text key={note} variant="small" color="muted">
            {note}
          </Text>
        ))}
      </Stack>
      {(booked !== 0 || pending !== 0) && (
        <>
          <Divider />
          <Stack gap="none">
            {booked !== 0 && <KeyValue label={t('leaveBooked')} value={amounts.change(balance, booked)} />}
            {pending !== 0 && <KeyValue label={t('leavePending')} value={amounts.change(balance, pending)} />}
            <KeyValue label={t('afterLeave')} value={amounts.value(balance, value + booked + pending)} />
          </Stack>
        </>
      )}
    </>
  );
}
