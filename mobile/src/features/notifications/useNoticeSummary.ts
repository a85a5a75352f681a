import { getNoticeSummary } from '@hourwell/api/notifications';
import { useRead } from '../../data/useRead';

export const useNoticeSummary = () => useRead(getNoticeSummary, {}).data;
