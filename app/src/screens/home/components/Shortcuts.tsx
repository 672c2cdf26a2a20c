import {holdsAnyRole, type Template} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Icon} from '../../../components/basics/Icon';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {useHeldRows} from '../../../components/layout/TapGuard';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {drawingOf} from '../../../components/records/FormIcon';
import {useShownRecords} from '../../../hooks/data/useShownRecords';
import {useFillableForms} from '../../../hooks/data/useTemplates';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {tilesOf} from '../tiles';
import {SetUp, useIsSettingUp} from './SetUp';

/** What four tiles in one row need. */
const FOUR_ACROSS = {windowPx: 370, longestWord: 9};

/** Four go in one row or in two pairs. */
function tileWidth(tiles: Template[], windowPx: number): string {
  if (tiles.length < 4) return 'basis-text-[5.75rem] px-1.5';
  const words = tiles.flatMap(({name}) => name.split(/\s+/));
  return windowPx >= FOUR_ACROSS.windowPx &&
    words.every(({length}) => length <= FOUR_ACROSS.longestWord)
    ? 'basis-text-[4.5rem] px-0.5'
    : 'basis-text-[8rem] px-1.5';
}

/** The forms that I am likeliest to need, or the way to a first one. */
export function Shortcuts(): ReactNode {
  const {t} = useTranslation(['home', 'forms']);
  const navigation = useNavigation();
  const self = useSelf();
  const isAdmin = holdsAnyRole(self, ['admin']);
  const isSettingUp = useIsSettingUp();
  const {forms, queries} = useFillableForms();
  const myReports = useShownRecords({authorId: self.id}).rows;
  const shown = useHeldRows(forms && tilesOf(forms, myReports)).rows;
  const width = tileWidth(shown, useWindowDimensions().width);

  if (!forms) return <NotLoaded queries={queries} />;
  const hasForms = shown.length + forms.length > 0;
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
      {shown.length > 0 && (
        <Card title={t('shortcuts')}>
          <View className="flex-row flex-wrap gap-2">
            {shown.map(({id, name, icon}) => (
              <Touchable
                key={id}
                className={`min-h-20 max-w-full grow items-center gap-1 rounded-xl bg-tint pb-3 pt-4 ${width}`}
                onPress={() =>
                  navigation.navigate('FillForm', {templateId: id})
                }>
                <Icon as={drawingOf(icon)} tone="action" size={26} />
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
