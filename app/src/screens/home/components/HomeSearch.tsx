import {LIMITS} from '@crewline/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/basics/Button';
import {SearchBox} from '../../../components/inputs/SearchBox';
import {useOpenList} from '../../submissions/useOpenList';

/** Starts a search of every record, which goes on in the list. */
export function HomeSearch(): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const openList = useOpenList();
  const [text, setText] = useState('');
  const q = text.trim();

  function search(): void {
    if (!q) return;
    openList({q});
    setText('');
  }

  return (
    <View className="w-[380px] max-w-full">
      <SearchBox
        on="gradient"
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        maxLength={LIMITS.search}
        value={text}
        onChangeText={setText}
        onSubmitEditing={search}
        trailing={
          q !== '' && (
            <IconButton
              icon={ArrowRight}
              fill="action"
              label={t('common:actions.search')}
              onPress={search}
            />
          )
        }
      />
    </View>
  );
}
