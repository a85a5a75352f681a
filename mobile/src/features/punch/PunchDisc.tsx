import { nextPunchType } from '@hourwell/domain/punch';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { TabDisc, useToast } from '../../ui';
import { punchTexts } from './punchTexts';
import { usePunch } from './usePunch';
import { usePunchState } from './usePunchState';

/** The tab bar's central button. Away from Home nothing else shows the punch, so it is confirmed with a toast. */
export function PunchDisc() {
  const t = useTexts(punchTexts);
  const format = useFormat();
  const toast = useToast();
  const punchNow = usePunch();
  const next = nextPunchType(usePunchState().state);

  async function onPress() {
    const punch = await punchNow();
    if (punch) toast(t(`punchedAt.${punch.type}`, { time: format.time(punch.at) }));
  }
  return (
    <TabDisc
      label={t(`disc.${next}`)}
      caption={t('discCaption')}
      icon={`log-${next}`}
      running={next === 'out'}
      onPress={onPress}
    />
  );
}
