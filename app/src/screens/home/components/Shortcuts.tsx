import {holdsAnyRole} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Icon} from '../../../components/basics/Icon';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {useHeldRows} from '../../../components/layout/TapGuard';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useFillableForms} from '../../../hooks/data/useTemplates';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {SetUp, useIsSettingUp} from './SetUp';

const SHOWN = 3;

/** The most urgent forms, or the way to a first one. */
export function Shortcuts(): ReactNode {
  const {t} = useTranslation(['home', 'forms']);
  const navigation = useNavigation();
  const isAdmin = holdsAnyRole(useSelf(), ['admin']);
  const isSettingUp = useIsSettingUp();
  const {forms, queries} = useFillableForms();
  const shown = useHeldRows(forms?.slice(0, SHOWN)).rows;

  if (!forms) return <NotLoaded queries={queries} />;
  const hasForms = shown.length > 0;
  if (!hasForms && !isAdmin) {
    return (
      <EmptyState
        icon={ClipboardList}
        title={t('forms:none.title')}
        hint={t('forms:none.hint')}
      />
    );
  }
  return (
    <>
      {(isSettingUp || !hasForms) && <SetUp />}
      {hasForms && (
        <Card title={t('shortcuts')}>
          <View className="flex-row flex-wrap gap-2">
            {shown.map(({id, name}) => (
              <Touchable
                key={id}
                className="min-h-20 max-w-full grow basis-text-[5.75rem] items-center gap-1 rounded-xl bg-tint px-1.5 pb-3 pt-4"
                onPress={() =>
                  navigation.navigate('FillForm', {templateId: id})
                }>
                <Icon as={FilePlus} tone="action" size={26} />
                <Text
                  variant="detailLabel"
                  tone="action"
                  numberOfLines={3}
                  className="w-full text-center">
                  {name}
                </Text>
              </Touchable>
            ))}
          </View>
        </Card>
      )}
    </>
  );
}
