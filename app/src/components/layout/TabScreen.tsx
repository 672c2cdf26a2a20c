import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSession} from '../../contexts/SessionContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useIsShared} from '../../hooks/data/useAccount';
import {useIsDesk} from '../../themes/useIsDesk';
import {IconButton} from '../basics/Button';
import {Avatar, initialsOf} from '../people/Avatar';
import {COLUMN, WIDE_COLUMN} from './column';
import {Gradient} from '../basics/Gradient';
import {LiveChip} from '../basics/LiveChip';
import {ScreenBody} from './ScreenBody';
import {Heading} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

const SPACING = 'gap-2.5 pb-32';

/** For the content container of a list that takes the place of the screen's own scrolling. It clears the tab bar. */
export const TAB_CONTENT = `${COLUMN} ${SPACING}`;

interface TabScreenProps {
  title: string;
  /** Set when an inner screen led here. */
  onBack?(): void;
  /** Sits across from the title. */
  aside?: ReactNode;
  /** Stays in view under the title. */
  toolbar?: ReactNode;
  /** False when the children scroll by themselves. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Room for two columns of cards. */
  wide?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  onBack,
  aside,
  toolbar,
  scrolls = true,
  scrollRef,
  wide = false,
  children,
}: TabScreenProps): ReactNode {
  const {t} = useTranslation(['common', 'account']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const {membership} = useWorkspace();
  const {lock} = useSession().session;
  const isShared = useIsShared();
  const column = wide ? WIDE_COLUMN : COLUMN;
  const hasAccountButtons = !isDesk && !onBack;

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      {!isDesk && <Gradient />}
      <View
        className={`${column} gap-2.5 pb-2.5 pt-4`}
        style={{marginTop: insets.top}}>
        <View className="min-h-12 flex-row items-center gap-2">
          {onBack && (
            <IconButton
              icon={ArrowLeft}
              fill="card"
              tone="action"
              label={t('actions.back')}
              onPress={onBack}
            />
          )}
          <View
            className={`flex-1 flex-row flex-wrap items-center justify-between gap-x-2 ${onBack ? '' : 'pl-3'}`}>
            {/* Any larger, and "Submissions" would not fit beside the buttons. */}
            <Heading
              level={1}
              variant="title"
              maxFontSizeMultiplier={4 / 3}
              className="max-w-full web:!text-[length:min(1.5rem,32px)] web:!leading-[1.3333]">
              {title}
            </Heading>
            {aside && <View className="ml-auto">{aside}</View>}
            <LiveChip />
          </View>
          {hasAccountButtons && isShared && (
            <IconButton
              icon={Users}
              fill="card"
              tone="action"
              label={t('account:people.switch')}
              onPress={lock.handOver}
            />
          )}
          {hasAccountButtons && (
            <Touchable
              aria-label={`${t('profile')}, ${initialsOf(membership.name)}`}
              className="rounded-full"
              onPress={() => navigation.navigate('Profile')}>
              <Avatar name={membership.name} on="gradient" />
            </Touchable>
          )}
        </View>
        {toolbar}
      </View>
      <ScreenBody
        scrolls={scrolls}
        scrollRef={scrollRef}
        contentClassName={`${column} ${SPACING}`}>
        {children}
      </ScreenBody>
    </KeyboardAvoidingView>
  );
}
