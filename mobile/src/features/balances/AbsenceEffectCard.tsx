import { type AbsenceEffect, numberOf } from '@hourwell/domain/balances';
import { Fragment } from 'react';
import { useErrorText } from '../../i18n/useErrorText';
import { useTexts } from '../../i18n/useTexts';
import { Banner, Card, Divider, KeyValue, Stack, Text } from '../../ui';
import { balanceTexts } from './balanceTexts';
import { BalanceHeading } from './cards/BalanceHeading';
import { useAmountFormat } from './useAmountFormat';

/** What an application costs and leaves, in the same words for the employee and the approver. */
export function AbsenceEffectCard({ effect }: { effect: AbsenceEffect }) {
  const { balance, workdays, parts, unpaid, estimated, refusal } = effect;
  const t = useTexts(balanceTexts);
  const amounts = useAmountFormat();
  const errorText = useErrorText();
  return (
    <Stack gap="sm">
      {effect.cost !== 0 || !refusal ? (
        <Card>
          <BalanceHeading balance={balance} detail={amounts.workdays(workdays)} />
          {parts.map(({ leaveYear: year, cost, left }, index) => (
            <Fragment key={year}>
              {index > 0 && <Divider />}
              <KeyValue
                label={year && parts.length > 1 ? t('effect.costIn', { year }) : t('effect.cost')}
                value={amounts.quantity(balance, cost)}
              />
              <KeyValue
                total
                label={
                  year ? t('effect.leftIn', { year }) : t('effect.left', { balance: t(`names.${balance}`) })
                }
                value={amounts.value(balance, left)}
                color={refusal && numberOf(left) < 0 ? 'danger' : undefined}
              />
            </Fragment>
          ))}
          {balance === 'vacation' && numberOf(effect.cost) > workdays && (
            <Text variant="small" color="muted">
              {t('effect.fiveDayWeek')}
            </Text>
          )}
          {estimated && (
            <Text variant="small" color="muted">
              {t('effect.estimated')}
            </Text>
          )}
        </Card>
      ) : null}
      {refusal && <Banner tone="danger" message={errorText(refusal)} />}
      {!refusal && unpaid !== 0 && (
        <Banner
          tone="warning"
          message={t('effect.unpaid', { count: numberOf(unpaid), days: amounts.days(unpaid) })}
        />
      )}
    </Stack>
  );
}
