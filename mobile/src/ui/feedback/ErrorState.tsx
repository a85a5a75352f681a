import { useUi } from '../foundation/useUi';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps extends Partial<Pick<EmptyStateProps, 'icon' | 'message' | 'secondaryAction'>> {
  title: string;
  onRetry(): void;
}

export function ErrorState({ icon = 'circle-alert', onRetry, ...rest }: ErrorStateProps) {
  const { labels } = useUi();
  useAnnouncement(rest.title);
  return (
    <EmptyState
      {...rest}
      icon={icon}
      tone="danger"
      action={{ label: labels.retry, icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
