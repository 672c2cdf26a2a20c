import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {FILLS} from '../basics/fills';
import {Banner} from './Banner';

function toastOf(icon: LucideIcon, fill: 'done' | 'high') {
  return ({text1, isVisible}: ToastConfigParams<unknown>): ReactNode =>
    isVisible && (
      <View className="w-full max-w-dialog px-3">
        {/* As tall as a screen's header, so that no half line shows from under it. */}
        <View
          className={`min-h-[68px] justify-center rounded-2xl shadow-lg ${FILLS[fill].background}`}>
          <Banner icon={icon} fill={fill} message={text1 ?? ''} />
        </View>
      </View>
    );
}

const CONFIG: ToastConfig = {
  success: toastOf(CircleCheck, 'done'),
  unsent: toastOf(CloudOff, 'high'),
  error: toastOf(CircleAlert, 'high'),
};

export function showToast(
  message: string,
  type: 'success' | 'unsent' | 'error' = 'success',
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 7000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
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
