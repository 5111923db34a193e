import { createStore, type StoreApi } from 'zustand';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export interface ToastState {
  toast: { id: number; message: string; action?: LabeledAction } | null;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(() => ({ toast: null }));
}
