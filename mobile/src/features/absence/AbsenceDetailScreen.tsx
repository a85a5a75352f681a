import { getAbsence } from '@hourwell/api/absence';
import { ReadScreen } from '../../components/ReadScreen';
import { useRead } from '../../data/useRead';
import type { ScreenProps } from '../../navigation/defineScreen';
import { AbsenceActions } from './AbsenceActions';
import { AbsenceFacts } from './AbsenceFacts';

export function AbsenceDetailScreen({ route }: ScreenProps<'AbsenceDetail'>) {
  const { id } = route.params;
  const query = useRead(getAbsence, { id }, { staleTime: 0 });
  return (
    <ReadScreen
      key={id}
      query={query}
      width="narrow"
      footer={(detail) => detail.actions.length > 0 && <AbsenceActions {...detail} />}
    >
      {(detail) => <AbsenceFacts detail={detail} />}
    </ReadScreen>
  );
}
