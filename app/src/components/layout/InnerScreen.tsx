import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsDesk} from '../../themes/useIsDesk';
import {IconButton} from '../basics/Button';
import {ProgressBar, type Progress} from '../basics/ProgressBar';
import {COLUMN, WIDE_COLUMN} from './column';
import {ScreenBody} from './ScreenBody';
import {PinnedHeading, Text} from '../basics/Text';

const SPACING = 'gap-2.5 pb-6';

/** For the content container of a list that takes the place of the screen's own scrolling. */
export const INNER_CONTENT = `${COLUMN} ${SPACING}`;

interface InnerScreenProps {
  title: string;
  subtitle?: string;
  /** A bar under the header. The subtitle then keeps to one line, so the page never moves as it changes. */
  progress?: Progress;
  /** Sits across from the title. */
  aside?: ReactNode;
  /** The main actions, fixed at the bottom. Give each the class `grow`. */
  footer?: ReactNode;
  /** Beside a list on a desk: no back button, and the actions sit under the title. */
  asPane?: boolean;
  /** False when the children scroll by themselves. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Room for two columns of cards. */
  wide?: boolean;
  children: ReactNode;
}

export function InnerScreen({
  title,
  subtitle,
  progress,
  aside,
  footer,
  asPane = false,
  scrolls = true,
  scrollRef,
  wide = false,
  children,
}: InnerScreenProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const column = wide ? WIDE_COLUMN : COLUMN;
  const actions = footer && (
    <View className="flex-row flex-wrap gap-2">{footer}</View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      className={`flex-1 overflow-hidden bg-page ${isDesk ? 'my-4 rounded-3xl' : ''}`}>
      <View
        className={`${column} pt-3 ${progress ? '' : 'pb-2.5'}`}
        style={{marginTop: insets.top}}>
        <View className="gap-2.5 rounded-2xl bg-card p-2.5">
          <View className="flex-row flex-wrap items-center justify-end gap-2">
            <View className="min-h-12 grow basis-[58%] flex-row items-center gap-2.5">
              {!asPane && (
                <IconButton
                  icon={ArrowLeft}
                  label={t('actions.back')}
                  onPress={navigation.goBack}
                />
              )}
              <View className={`flex-1 ${asPane ? 'pl-1.5' : ''}`}>
                <PinnedHeading level={1} numberOfLines={2}>
                  {title}
                </PinnedHeading>
                {Boolean(subtitle) && (
                  <Text
                    variant="detail"
                    tone="soft"
                    numberOfLines={progress ? 1 : 2}
                    maxFontSizeMultiplier={1.5}
                    className="web:!text-[length:min(0.875rem,21px)] web:!leading-[1.4286]">
                    {subtitle}
                  </Text>
                )}
              </View>
            </View>
            {aside}
          </View>
          {asPane && actions}
        </View>
        {progress && (
          <View className="px-2 py-1.5">
            <ProgressBar {...progress} />
          </View>
        )}
      </View>

      <ScreenBody
        scrolls={scrolls}
        scrollRef={scrollRef}
        contentClassName={`${column} ${SPACING}`}>
        {children}
      </ScreenBody>

      {actions && !asPane ? (
        <View
          className="border-t border-line bg-card"
          style={{paddingBottom: insets.bottom}}>
          <View className={`${column} py-3`}>{actions}</View>
        </View>
      ) : (
        <View style={{height: insets.bottom}} />
      )}
    </KeyboardAvoidingView>
  );
}
