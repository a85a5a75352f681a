import type { Profile } from '@hourwell/api/sign-in';
import type { CalendarDate } from '@hourwell/domain/calendar';
import type { Session } from '../store/Session';
import { requiredContext } from './requiredContext';

export const [SessionContext, useSession] = requiredContext<Session>('The session');
export const [ProfileContext, useProfile] = requiredContext<Profile>('The profile');
/** Today in the organisation's zone, never the phone's. */
export const [TodayContext, useToday] = requiredContext<CalendarDate>('Today');
