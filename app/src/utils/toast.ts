import Toast from 'react-native-toast-message';

export type ToastTone = 'good' | 'bad' | 'moving';

export function showToast(text: string, tone: ToastTone = 'good'): void {
  Toast.show({ type: tone, text1: text, visibilityTime: tone === 'bad' ? 5000 : 3000 });
}
