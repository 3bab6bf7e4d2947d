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

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility([content.title, content.body].filter(Boolean).join('. '));
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.tone === 'success' ? CONFIRMATION_DURATION_MS : ALERT_DURATION_MS,
  });
}
