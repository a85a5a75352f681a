import type { ClaimStatement } from '@hourwell/api/claims';
import { blocksSubmission, type ClaimWarning } from '@hourwell/domain/claims';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { ListRow, RowGroup, Section, Text } from '../../ui';
import { claimTexts } from './claimTexts';
import { useOpenItem } from './useOpenItem';

function WarningRow({ warning, statement }: { warning: ClaimWarning; statement: ClaimStatement }) {
  const t = useTexts(claimTexts);
  const format = useFormat();
  const open = useOpenItem(statement);
  const { item } = warning;
  const remedy =
    blocksSubmission(warning) &&
    t(`remedies.${warning.kind}`, item ? { date: item.date, currency: item.amount?.currency ?? '' } : {});
  return (
    <ListRow
      icon={remedy ? 'circle-alert' : 'triangle-alert'}
      tone={remedy ? 'danger' : 'warning'}
      title={t(`marks.${warning.kind}`)}
      subtitle={
        item &&
        [item.name, format.date(item.date), item.amount && format.money(item.amount)]
          .filter(Boolean)
          .join(' · ')
      }
      onPress={item ? () => open(item) : undefined}
    >
      {!!remedy && <Text variant="small">{remedy}</Text>}
    </ListRow>
  );
}

export function ClaimWarnings({ statement }: { statement: ClaimStatement }) {
  const t = useTexts(claimTexts);
  return [true, false].map((blocking) => {
    const warnings = statement.warnings.filter((warning) => blocksSubmission(warning) === blocking);
    const title = t(blocking ? 'review.blockers' : 'review.cautions');
    return (
      warnings.length > 0 && (
        <Section key={title} title={title}>
          <RowGroup>
            {warnings.map((warning) => (
              <WarningRow key={warning.kind + warning.item?.id} warning={warning} statement={statement} />
            ))}
          </RowGroup>
        </Section>
      )
    );
  });
}
