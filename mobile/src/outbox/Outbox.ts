import { CallFailure } from '@hourwell/api';
import { commonRefusal, Refusal } from '@hourwell/domain/refusal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deviceRefusal, unlessDiskFails } from '../store/deviceRefusal';
import type { Session } from '../store/Session';
import type { Shelf } from '../store/Shelf';
import { takeTurns } from '../store/takeTurns';
import type { OutboxItem, OutboxKind } from './OutboxKind';

/** A new item waits this long, so that it is on the screen before its request is put together. */
const DRAWN_WITHIN_MS = 100;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

interface OutboxState {
  items: OutboxItem[];
  /** The share sent so far of each item that is on its way. */
  progress: Record<string, number>;
}

interface OutboxOptions {
  shelf: Shelf;
  kinds: readonly OutboxKind[];
  session(): Session;
  onSent(): void;
}

/** An expired sign-in or a full disk says nothing about the item itself. */
const isVerdict = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  !commonRefusal.is(error, 'signed-out') &&
  !commonRefusal.is(error, 'too-many-requests') &&
  !deviceRefusal.is(error, 'not-saved');

/** One person's durable queue. An item is on disk before it shows, and leaves only when the server has it. */
export class Outbox {
  readonly store: StoreApi<OutboxState>;
  private readonly options: OutboxOptions;
  private readonly runs = new Map<string, { begun: boolean; done: Promise<void> }>();
  private readonly inTurn = takeTurns();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryMs = FIRST_RETRY_MS;
  private running = false;

  static async open(options: OutboxOptions) {
    return new Outbox(options, Object.values(await options.shelf.readAll<OutboxItem>()));
  }

  private constructor(options: OutboxOptions, items: OutboxItem[]) {
    this.options = options;
    this.store = createStore<OutboxState>(() => ({ items: inOrder(items), progress: {} }));
  }

  itemsOf<Payload>(kind: OutboxKind<Payload>) {
    return this.store.getState().items.filter((item) => item.kind === kind.name) as OutboxItem<Payload>[];
  }

  /** Resolves when the item is on disk. An item with the same id is replaced and keeps its place, which repairs it. */
  async add<Payload>(
    kind: OutboxKind<Payload>,
    id: string,
    payload: Payload,
    { sendInMs = DRAWN_WITHIN_MS } = {},
  ) {
    await this.change(async () => {
      const { items } = this.store.getState();
      const position = this.find(id)?.position ?? (items.at(-1)?.position ?? 0) + 1;
      await this.put({ id, kind: kind.name, position, payload, refusal: null });
    });
    setTimeout(() => void this.flush(kind), sendInMs);
  }

  /** The person gives up on an item. */
  async discard(id: string) {
    const item = this.find(id);
    if (item) await this.drop(item);
  }

  /** Sends what waits, and says whether the server has answered all of it. */
  async flush(only?: OutboxKind): Promise<boolean> {
    const kinds = only ? [only] : this.options.kinds;
    await Promise.all(kinds.map((kind) => this.nextRun(kind)));
    return kinds.every((kind) => this.itemsOf(kind).every((item) => item.refusal));
  }

  start() {
    this.running = true;
    void this.flush();
  }

  stop() {
    this.running = false;
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  /** A run through the queue that begins after this moment. All who ask before it begins share it. */
  private nextRun(kind: OutboxKind) {
    const last = this.runs.get(kind.name);
    if (last && !last.begun) return last.done;
    const run = {
      begun: false,
      done: Promise.resolve(last?.done).then((): Promise<void> => {
        run.begun = true;
        return this.drain(kind);
      }),
    };
    this.runs.set(kind.name, run);
    return run.done;
  }

  private async drain(kind: OutboxKind) {
    for (const { id } of this.itemsOf(kind)) {
      const item = this.find(id);
      if (!this.running) return;
      if (!item || item.refusal) continue;
      try {
        await this.deliver(kind, item);
        this.retryMs = FIRST_RETRY_MS;
      } catch (error) {
        this.retryLater();
        if (kind.ordered || (error instanceof CallFailure && error.reason === 'offline')) return;
      }
    }
  }

  private async deliver(kind: OutboxKind, item: OutboxItem) {
    const showProgress = (share: number) =>
      this.store.setState(({ progress }) => ({ progress: { ...progress, [item.id]: share } }));
    try {
      showProgress(0);
      await kind.send(item.payload, this.options.session(), showProgress);
      await this.drop(item);
      this.options.onSent();
    } catch (error) {
      if (!isVerdict(error)) throw error;
      await this.changeIfCurrent(item, () => this.put({ ...item, refusal: error.toJSON() }));
    } finally {
      this.store.setState(({ progress: { [item.id]: _done, ...progress } }) => ({ progress }));
    }
  }

  private retryLater() {
    if (this.retryTimer || !this.running) return;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      const { progress } = this.store.getState();
      const idle = this.options.kinds.filter((kind) => !this.itemsOf(kind).some(({ id }) => id in progress));
      for (const kind of idle) void this.flush(kind);
    }, this.retryMs);
    this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
  }

  private find(id: string) {
    return this.store.getState().items.find((item) => item.id === id);
  }

  /** Changes take turns, so that the disk and the list never disagree. */
  private change(work: () => Promise<void>) {
    return unlessDiskFails(this.inTurn(work));
  }

  /** An answer about an item that was replaced meanwhile does not touch its replacement. */
  private changeIfCurrent(item: OutboxItem, work: () => Promise<void>) {
    return this.change(async () => {
      if (this.find(item.id) === item) await work();
    });
  }

  private async put(item: OutboxItem) {
    await this.options.shelf.write(item.id, item);
    this.store.setState(({ items }) => ({
      items: inOrder([...items.filter(({ id }) => id !== item.id), item]),
    }));
  }

  private async drop(item: OutboxItem) {
    await this.changeIfCurrent(item, async () => {
      await this.options.shelf.remove(item.id);
      this.store.setState(({ items }) => ({ items: items.filter((other) => other !== item) }));
    });
    const kind = this.options.kinds.find(({ name }) => name === item.kind);
    if (!this.find(item.id)) await kind?.release?.(item.payload, this.options.session());
  }
}

const inOrder = (items: OutboxItem[]) => items.sort((a, b) => a.position - b.position);
