import type { NoticeKind, PushMessage } from '@hourwell/domain/notifications';
import type { IconName, Tone } from '../../ui';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const noticeLooks: Record<NoticeKind, Look> = {
  task: { icon: 'list-checks', tone: 'accent' },
  reminder: { icon: 'alarm-clock', tone: 'warning' },
  decision: { icon: 'circle-check', tone: 'success' },
  payslip: { icon: 'wallet', tone: 'info' },
};

export const lookOf = (message: PushMessage): Look =>
  message.kind === 'decision' && message.outcome === 'rejected'
    ? { icon: 'circle-x', tone: 'danger' }
    : noticeLooks[message.kind];
