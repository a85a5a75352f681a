import { useQuery } from '@tanstack/react-query';
import { useTexts } from '../../i18n/useTexts';
import { useServices } from '../../providers/AppContext';
import { useProfile } from '../../providers/SessionContext';
import { Banner } from '../../ui';
import { punchTexts } from './punchTexts';

/** Where punches carry a position, this asks for the permission, so that punching itself never has to. */
export function PunchPositionNotice() {
  const t = useTexts(punchTexts);
  const { location } = useServices();
  const wanted = useProfile().organisation.punch.position;
  const access = useQuery({
    queryKey: ['location-access'],
    queryFn: () => location.access(),
    enabled: wanted,
    staleTime: 0,
    meta: { offline: false },
  });
  if (!wanted || access.data?.permission !== 'not-granted') return null;
  const ask = () => void location.ask('while-in-use').then(() => access.refetch());
  return (
    <Banner
      icon="map-pin"
      message={t('position.needed')}
      action={{ label: t('position.allow'), onPress: ask }}
    />
  );
}
