import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { Toast } from './Toast';
import { useStores } from '../hooks/useStores';
import type { Toast as ToastContent } from '../store/toastStore';
import { sizes } from '../theme/tokens';

const CONFIRMATION_DURATION_MS = 2500;
const READING_DURATION_MS = 6000;

function presentToast(content: ToastContent): void {
  const { type, message, action } = content;
  toast.custom(<Toast {...content} onDismiss={() => toast.dismiss(message)} />, {
    // A repeated message updates its toast instead of adding another.
    id: message,
    duration: type === 'error' || action ? READING_DURATION_MS : CONFIRMATION_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Presents the stores' toasts between the header's buttons and a screen's primary controls. */
export function ToastHost(): ReactNode {
  const { toasts } = useStores();
  const insets = useSafeAreaInsets();

  useEffect(
    () => toasts.subscribe(({ latestToast }) => latestToast && presentToast(latestToast)),
    [toasts],
  );

  return <Toaster position="top-center" offset={insets.top + sizes.header} visibleToasts={1} />;
}
