import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const CONFIRMATION_DURATION_MS = 2500;
const ALERT_DURATION_MS = 6000;

export interface ToastContent {
  tone: 'success' | 'primary' | 'warning' | 'danger';
  title: string;
  body?: string;
  onPress?: () => void;
}

let lastContent: ToastContent | undefined;

function renderToast(content: ToastContent): void {
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.tone === 'success' ? CONFIRMATION_DURATION_MS : ALERT_DURATION_MS,
  });
}

export function showToast(content: ToastContent): void {
  lastContent = content;
  AccessibilityInfo.announceForAccessibility([content.title, content.body].filter(Boolean).join('. '));
  renderToast(content);
}

/** Shows the last toast in the topmost host. An alert, which has `onPress`, is dropped: its user may have signed out. */
export function repeatLastToast(): void {
  if (lastContent && !lastContent.onPress) renderToast(lastContent);
}
