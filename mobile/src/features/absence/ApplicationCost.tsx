import { Refusal } from '@hourwell/domain/refusal';
import { useErrorText } from '../../i18n/useErrorText';
import { useTexts } from '../../i18n/useTexts';
import { Banner, Pulse, SkeletonList } from '../../ui';
import { AbsenceEffectCard } from '../balances/AbsenceEffectCard';
import { absenceTexts } from './absenceTexts';
import type { LivePreview } from './useLivePreview';

/** What the application would cost, or why it would be refused. */
export function ApplicationCost({ preview, drawsBalance }: { preview: LivePreview; drawsBalance: boolean }) {
  const t = useTexts(absenceTexts);
  const errorText = useErrorText();
  const { data, error, isCurrent } = preview;

  const refusal = error instanceof Refusal ? error : data?.refusal;
  if (refusal && isCurrent) return <Banner tone="danger" message={errorText(refusal)} />;
  if (!drawsBalance) return null;
  if (error && isCurrent) return <Banner tone="neutral" icon="cloud-off" message={t('form.noPreview')} />;
  if (!data?.effect)
    return data === undefined || !isCurrent ? <SkeletonList count={1} shape="figure" /> : null;

  const card = <AbsenceEffectCard effect={data.effect} />;
  return isCurrent ? card : <Pulse>{card}</Pulse>;
}
