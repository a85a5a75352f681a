import { setTransactionLink, unmatchTransaction } from '@hourwell/api/cards';
import type { ClaimView } from '@hourwell/api/claims';
import type { ReactNode } from 'react';
import { useWrite } from '../../data/useWrite';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState, RowGroup, Section, useConfirm } from '../../ui';
import { ChargeRow } from '../cards/ChargeRow';
import { claimTexts } from './claimTexts';
import { useOpenItem } from './useOpenItem';

function Group({ title, children }: { title: string; children: ReactNode[] }) {
  return (
    children.length > 0 && (
      <Section title={title}>
        <RowGroup>{children}</RowGroup>
      </Section>
    )
  );
}

export function CardsTab({ view }: { view: ClaimView }) {
  const t = useTexts(claimTexts);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const open = useOpenItem(view);
  const unmatching = useWrite(unmatchTransaction);
  const linking = useWrite(setTransactionLink);
  const { claim, cards, allowed } = view;
  const claimId = claim.id;
  const matched = claim.expenses.flatMap(({ cardTxId, cardCharge, merchant }) =>
    cardTxId && cardCharge ? [{ id: cardTxId, charge: cardCharge, expenseName: merchant }] : [],
  );

  async function unmatch(id: string) {
    if (await confirm({ title: t('cards.unmatchTitle'), confirmLabel: t('cards.unmatch') }))
      unmatching.mutate({ id, claimId });
  }

  async function putBack(id: string) {
    if (await confirm({ title: t('cards.putBackTitle'), confirmLabel: t('cards.putBack') }))
      linking.mutate({ id, claimId, linked: true });
  }

  if (matched.length + cards.linked.length + cards.takenOff.length === 0)
    return (
      <EmptyState
        icon="credit-card"
        title={t('cards.none')}
        message={allowed.edit ? t('cards.noneMessage') : undefined}
        secondaryAction={{ label: t('cards.showAll'), onPress: () => navigation.navigate('Cards') }}
      />
    );

  return (
    <>
      <Group title={t('cards.unmatched')}>
        {cards.linked.map(({ id, ...charge }) => (
          <ChargeRow key={id} charge={charge} onPress={() => open({ type: 'card', id })} />
        ))}
      </Group>
      <Group title={t('cards.matched')}>
        {matched.map(({ id, charge, expenseName }) => (
          <ChargeRow
            key={id}
            charge={charge}
            noteTone="success"
            note={t('cards.matchedTo', { name: expenseName })}
            onPress={allowed.edit ? () => void unmatch(id) : undefined}
          />
        ))}
      </Group>
      <Group title={t('cards.takenOff')}>
        {cards.takenOff.map(({ id, ...charge }) => (
          <ChargeRow key={id} charge={charge} onPress={() => void putBack(id)} />
        ))}
      </Group>
    </>
  );
}
