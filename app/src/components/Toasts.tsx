import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useReadAloud } from '../hooks/useSpeak';
import { radii, shadows, space } from '../theme';
import type { ToastTone } from '../utils/toast';
import { Notice } from './Notice';

function ShownToast({ type, text1 = '', isVisible }: ToastConfigParams<unknown>): ReactNode {
  // It stays mounted once hidden, so the voice finishes a sentence that outlasts the toast.
  useReadAloud(isVisible && type !== 'good' ? text1 : undefined);
  return (
    isVisible && (
      <View style={styles.toast}>
        <Notice text={text1} tone={type as ToastTone} />
      </View>
    )
  );
}

const draw = (toast: ToastConfigParams<unknown>): ReactNode => <ShownToast {...toast} />;

// `success` is the library's type until the first toast is shown.
const config = { good: draw, bad: draw, moving: draw, success: draw };

export function Toasts(): ReactNode {
  return (
    <View style={styles.layer}>
      <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: { width: '92%', borderRadius: radii.button, boxShadow: shadows.floating, pointerEvents: 'none' },
});
