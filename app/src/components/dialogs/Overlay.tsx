import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext, useState, type ReactNode} from 'react';
import {Modal, Platform, type ModalProps} from 'react-native';
import {CoveredContext} from '../../contexts/CoveredContext';
import {ThemeScope} from '../../themes/ThemeProvider';
import {TapShield} from '../basics/TapShield';

interface OverlayProps {
  /** For screen readers. */
  title: string;
  /** Gives it its ground. */
  className: string;
  onDismiss(): void;
  children: ReactNode;
}

const HasWindow = createContext(false);

function ModalWindow(props: ModalProps): ReactNode {
  const focused = useIsFocused();
  // A covered screen can still ask before it is closed.
  const [openedFromBehind] = useState(!focused);
  const isCovered = useContext(CoveredContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      visible={(focused || openedFromBehind) && !isCovered}
      {...props}
    />
  );
}

/**
 * Goes round dialogs that take each other's place, while one is open. They then share a window on
 * iOS, where a modal that is presented as another goes is never tried again, and blocks the screen.
 */
export function DialogSteps({children}: {children: ReactNode}): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <ModalWindow>
      <HasWindow value>{children}</HasWindow>
    </ModalWindow>
  );
}

/** Covers the window. If a browser's Back or a notification leads away from its screen, it waits there. */
export function Overlay({
  title,
  className,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const contents = (
    <HasWindow value={false}>
      <ThemeScope className={`flex-1 ${className}`}>
        {children}
        <TapShield />
      </ThemeScope>
    </HasWindow>
  );
  if (useContext(HasWindow)) return contents;
  return (
    <ModalWindow aria-label={title} onRequestClose={onDismiss}>
      {contents}
    </ModalWindow>
  );
}
