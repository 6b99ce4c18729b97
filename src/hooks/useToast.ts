import { createContext, useContext } from 'react';

export type ToastKind = 'success' | 'error';

export interface ToastControls {
  showToast(message: string, kind?: ToastKind): void;
  dismissToast(): void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return controls;
}
