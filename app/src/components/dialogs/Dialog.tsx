import X from 'lucide-react-native/icons/x';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, type ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TypingScrollView} from '../layout/TypingScrollView';
import {useIsDesk} from '../../themes/useIsDesk';
import {IconButton} from '../basics/Button';
import {Overlay} from './Overlay';
import {PinnedHeading} from '../basics/Text';

interface DialogProps {
  title: string;
  onDismiss(): void;
  /** Buttons that stay in view. Give each the class `grow`. */
  footer?: ReactNode;
  /** False when the children scroll by themselves. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Open while it is mounted. A tap outside does nothing, so a stray glove loses no typed text. */
export function Dialog({
  title,
  onDismiss,
  footer,
  scrolls = true,
  scrollRef,
  children,
}: DialogProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return (
    <Overlay title={title} className="bg-scrim" onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className={`flex-1 items-center p-3 ${isDesk ? 'justify-center' : 'justify-end'}`}
          style={{marginTop: insets.top, marginBottom: insets.bottom}}>
          <View className="max-h-[760px] w-full max-w-dialog shrink gap-3 rounded-3xl bg-card p-4">
            <View className="flex-row items-center gap-3">
              <PinnedHeading className="flex-1" numberOfLines={3}>
                {title}
              </PinnedHeading>
              <IconButton
                icon={X}
                label={t('actions.dismiss')}
                onPress={onDismiss}
              />
            </View>
            {scrolls ? (
              <TypingScrollView
                ref={scrollRef}
                tabIndex={0}
                className="grow-0"
                contentContainerClassName="gap-4">
                {children}
              </TypingScrollView>
            ) : (
              children
            )}
            {footer && (
              <View className="flex-row flex-wrap gap-2">{footer}</View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
