import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {Notice} from './Notice';

function toastOf(icon: LucideIcon, fill: 'done' | 'high') {
  return ({text1, isVisible}: ToastConfigParams<unknown>): ReactNode =>
    isVisible && (
      <View className="w-[92%] max-w-form rounded-2xl shadow-lg">
        <Notice icon={icon} fill={fill} message={text1 ?? ''} />
      </View>
    );
}

const CONFIG: ToastConfig = {
  success: toastOf(CircleCheck, 'done'),
  error: toastOf(CircleAlert, 'high'),
};

export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 7000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Taps pass through, so a toast never blocks the header under it. */
export function Toasts(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-x-0 top-0 web:[&_*]:!pointer-events-none">
      <Toast config={CONFIG} topOffset={insets.top + 12} swipeable={false} />
    </View>
  );
}
