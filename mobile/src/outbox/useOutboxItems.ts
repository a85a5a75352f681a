import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../providers/SessionContext';
import type { OutboxItem, OutboxKind } from './OutboxKind';

/** What the server does not have yet, oldest first: of one kind, or of all. */
export function useOutboxItems<Payload>(kind?: OutboxKind<Payload>) {
  return useStore(
    useSession().outbox.store,
    useShallow(
      ({ items }) => items.filter((item) => !kind || item.kind === kind.name) as OutboxItem<Payload>[],
    ),
  );
}

/** The share of an item that has been sent, or null while it is not on its way. */
export const useOutboxProgress = (id: string) =>
  useStore(useSession().outbox.store, (state) => state.progress[id] ?? null);
