import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { announceMessage } from '../useAnnouncement';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const TOAST_DURATION_MS = 7000;

// Separate contexts, so that showing a toast renders only the host again.
const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(() => {
  throw new Error('useSetToast requires a ToastProvider above this component');
});

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

export function useToast(): Toast | null {
  return useContext(ToastContext);
}

/** The returned function replaces the current toast, or hides it if given null. */
export function useSetToast(): (toast: Toast | null) => void {
  return useContext(SetToastContext);
}
