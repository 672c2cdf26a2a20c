import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {Modal} from 'react-native';
import {ThemeScope} from '../../themes/ThemeProvider';

interface OverlayProps {
  /** For screen readers. */
  title: string;
  /** Gives it its ground. */
  className: string;
  onDismiss(): void;
  children: ReactNode;
}

/** Covers the window. If a browser's Back or a notification leads away from its screen, it waits there. */
export function Overlay({
  title,
  className,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const focused = useIsFocused();
  // A covered screen can still ask before it is closed.
  const [openedFromBehind] = useState(!focused);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      visible={focused || openedFromBehind}
      aria-label={title}
      onRequestClose={onDismiss}>
      <ThemeScope className={`flex-1 ${className}`}>{children}</ThemeScope>
    </Modal>
  );
}
