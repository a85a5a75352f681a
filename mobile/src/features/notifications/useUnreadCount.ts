import { useNoticeSummary } from './useNoticeSummary';

export const useUnreadCount = () => useNoticeSummary()?.unread ?? 0;
