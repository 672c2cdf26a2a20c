import {ROLES} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar, initialsOf} from '../../components/people/Avatar';
import {CountBadge} from '../../components/basics/Badge';
import {Button} from '../../components/basics/Button';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Touchable} from '../../components/basics/Touchable';
import {useSession} from '../../contexts/SessionContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useIsShared} from '../../hooks/data/useAccount';
import {useMenu, type MenuItem} from '../useMenu';

function RailItem({
  item,
  selected,
}: {
  item: MenuItem;
  selected: boolean;
}): ReactNode {
  const tone = selected ? 'action' : 'text';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={item.spokenLabel}
      className={`min-h-12 flex-row items-center gap-3 rounded-3xl py-1 pl-4 pr-2.5 ${selected ? 'bg-tint' : 'web:hover:bg-page'}`}
      onPress={item.open}>
      <Icon as={item.icon} tone={tone} />
      <Text
        variant={selected ? 'label' : 'body'}
        tone={tone}
        numberOfLines={1}
        className="flex-1">
        {item.label}
      </Text>
      <CountBadge count={item.count} />
    </Touchable>
  );
}

export function SideRail({current}: {current: string | undefined}): ReactNode {
  const {t} = useTranslation(['common', 'account']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {membership} = useWorkspace();
  const {lock} = useSession().session;
  const isShared = useIsShared();
  const {tabs, extras} = useMenu();
  const highestRole = ROLES.filter(role =>
    membership.roles.some(held => held.role === role),
  ).pop();
  const details = [
    ...(highestRole ? [t(`role.${highestRole}`)] : []),
    membership.orgName,
  ];

  return (
    <View
      role="navigation"
      className="my-4 w-[14.5rem] max-w-[27%] rounded-2xl bg-card p-2.5">
      <View
        className="flex-row items-center gap-2.5 p-2.5 pb-4"
        style={{marginTop: insets.top}}>
        <Icon as={HardHat} tone="action" size={28} />
        <Text variant="title" numberOfLines={1}>
          {t('appName')}
        </Text>
      </View>
      <ScrollView>
        <View role="tablist" aria-label={t('tabs.menu')} className="gap-1">
          {[...tabs, ...extras].map(item => (
            <RailItem
              key={item.name}
              item={item}
              selected={item.name === current}
            />
          ))}
        </View>
      </ScrollView>
      {isShared && (
        <Button
          fill="tint"
          shape="small"
          className="my-1.5"
          icon={Users}
          label={t('account:people.switch')}
          onPress={lock.handOver}
        />
      )}
      <Touchable
        aria-label={`${t('profile')}, ${initialsOf(membership.name)}, ${membership.name}, ${details.join(', ')}`}
        className="flex-row items-center gap-2.5 py-1.5"
        style={{marginBottom: insets.bottom}}
        onPress={() => navigation.navigate('Profile', undefined, {pop: true})}>
        <Avatar name={membership.name} />
        <View className="flex-1">
          <Text numberOfLines={1}>{membership.name}</Text>
          {details.map((detail, line) => (
            <Text key={line} variant="detail" tone="soft" numberOfLines={1}>
              {detail}
            </Text>
          ))}
        </View>
      </Touchable>
    </View>
  );
}
