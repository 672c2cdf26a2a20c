import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CountBadge} from '../../components/basics/Badge';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Touchable} from '../../components/basics/Touchable';
import {useMenu} from '../useMenu';

export function TabBar({current}: {current: string | undefined}): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {tabs} = useMenu();
  return (
    <View
      role="tablist"
      aria-label={t('tabs.menu')}
      className="absolute w-[92%] max-w-dialog flex-row self-center rounded-full border border-line bg-card px-2 shadow-lg"
      style={{bottom: Math.max(insets.bottom, 14)}}>
      {tabs.map(({name, icon, label, spokenLabel, count, open}) => {
        const selected = name === current;
        const tone = selected ? 'action' : 'soft';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={spokenLabel}
            className="min-h-16 flex-auto items-center justify-center gap-0.5 px-0.5"
            onPress={open}>
            <Icon as={icon} tone={tone} size={24} />
            {/* Four labels share one row, so they grow less than other text. */}
            <Text
              variant={selected ? 'captionLabel' : 'caption'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
              className="web:!text-[length:min(0.75rem,15px)] web:!leading-tight">
              {label}
            </Text>
            <CountBadge
              count={count}
              className="absolute left-1/2 top-1 ml-1"
            />
          </Touchable>
        );
      })}
    </View>
  );
}
