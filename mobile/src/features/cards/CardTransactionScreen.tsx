import {
  type CardTransactionView,
  getCardTransaction,
  matchTransaction,
  setTransactionLink,
} from '@hourwell/api/cards';
import { useState } from 'react';
import { ReadScreen } from '../../components/ReadScreen';
import { useRead } from '../../data/useRead';
import { useWrite } from '../../data/useWrite';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { Banner, Button, RadioRow, RowGroup, Section, Text, useToast } from '../../ui';
import { cardTexts } from './cardTexts';
import { ChargeRow } from './ChargeRow';

type Candidate = CardTransactionView['candidates'][number];

function Candidates({
  all,
  chosen,
  onChoose,
}: {
  all: Candidate[];
  chosen?: Candidate;
  onChoose(id: string): void;
}) {
  const t = useTexts(cardTexts);
  const format = useFormat();
  return (['likely', 'others'] as const).map((group) => {
    const candidates = all.filter(({ likely }) => likely === (group === 'likely'));
    return (
      candidates.length > 0 && (
        <Section key={group} title={t(group)}>
          <RowGroup>
            {candidates.map((expense) => (
              <RadioRow
                key={expense.id}
                label={`${expense.merchant} · ${format.money(expense.amount)}`}
                hint={`${format.date(expense.date)} · ${expense.claim.title}`}
                selected={expense === chosen}
                onSelect={() => onChoose(expense.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )
    );
  });
}

export function CardTransactionScreen({ navigation, route }: ScreenProps<'CardTransaction'>) {
  const t = useTexts(cardTexts);
  const toast = useToast();
  const { id, claimId } = route.params;
  const query = useRead(getCardTransaction, { id });
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = query.data?.candidates.find((expense) =>
    chosenId ? expense.id === chosenId : expense.likely,
  );

  const leaveWith = (message: string) => () => {
    toast(message);
    if (navigation.isFocused()) navigation.goBack();
  };
  const matching = useWrite(matchTransaction, { onSuccess: leaveWith(t('matched')) });
  const takingOff = useWrite(setTransactionLink, { onSuccess: leaveWith(t('takenOff')) });

  const footer = ({ transaction }: CardTransactionView) =>
    !transaction.matchedExpenseId && (
      <>
        {chosen && (
          <Button
            icon="link"
            label={t('match')}
            loading={matching.isPending}
            onPress={() => matching.mutate({ id, claimId: chosen.claim.id, expenseId: chosen.id })}
          />
        )}
        <Button
          variant={chosen ? 'outlined' : 'filled'}
          icon="plus"
          label={t('create')}
          onPress={() => navigation.replace('Expense', { claimId, transaction })}
        />
      </>
    );

  return (
    <ReadScreen query={query} width="narrow" footer={footer}>
      {({ transaction: { lookalike, matchedExpenseId, ...charge }, candidates }) => (
        <>
          <RowGroup>
            <ChargeRow charge={charge} />
          </RowGroup>
          {lookalike && (
            <Banner
              tone="warning"
              title={t('lookalike')}
              message={t('lookalikeMessage', { name: lookalike.merchant, claim: lookalike.claim.title })}
              action={{
                label: t('openClaim'),
                onPress: () => navigation.push('ClaimDetail', { id: lookalike.claim.id }),
              }}
            />
          )}
          <Candidates all={candidates} chosen={chosen} onChoose={setChosenId} />
          {candidates.length === 0 && (
            <Text color="muted">{t(matchedExpenseId ? 'refusals.transaction-matched' : 'noCandidates')}</Text>
          )}
          {!!claimId && !matchedExpenseId && (
            <Button
              variant="bare"
              label={t('takeOff')}
              loading={takingOff.isPending}
              onPress={() => takingOff.mutate({ id, claimId, linked: false })}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
