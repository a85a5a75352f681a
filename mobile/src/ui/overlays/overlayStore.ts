import type { Tone } from '@hourwell/theme';
import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';

export interface Toast {
  message: string;
  tone: Tone;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Overlays {
  toasts: Toast[];
  question: (Question & { answer(confirmed: boolean): void }) | null;
  /** The open sheets, bottom first. Toasts and questions show in the top one. */
  sheets: string[];
  showToast(message: string, tone?: Tone): void;
  dismissToast(toast: Toast): void;
  confirm(question: Question): Promise<boolean>;
  /** Returns the function that takes the sheet off again. */
  addSheet(id: string): () => void;
}

const mostToasts = 3;

export const createOverlayStore = () =>
  createStore<Overlays>((set, get) => ({
    toasts: [],
    question: null,
    sheets: [],
    showToast(message, tone = 'success') {
      const others = get().toasts.filter((toast) => toast.message !== message);
      set({ toasts: [...others, { message, tone }].slice(-mostToasts) });
    },
    dismissToast: (toast) => set({ toasts: get().toasts.filter((other) => other !== toast) }),
    confirm: (question) =>
      new Promise((resolve) => {
        get().question?.answer(false);
        function answer(confirmed: boolean) {
          set({ question: null });
          resolve(confirmed);
        }
        set({ question: { ...question, answer } });
      }),
    addSheet(id) {
      set({ sheets: [...get().sheets, id] });
      return () => set({ sheets: get().sheets.filter((other) => other !== id) });
    },
  }));

export const OverlayContext = createContext<ReturnType<typeof createOverlayStore> | null>(null);

export function useOverlays<Slice>(select: (overlays: Overlays) => Slice): Slice {
  const store = useContext(OverlayContext);
  if (!store) throw new Error('Toasts, dialogs and sheets need a UiProvider above them.');
  return useStore(store, select);
}

/** `toast('Saved')`, or `toast('Could not save', 'danger')`. */
export const useToast = () => useOverlays((overlays) => overlays.showToast);

/** `if (await confirm({ title, confirmLabel })) …` */
export const useConfirm = () => useOverlays((overlays) => overlays.confirm);
