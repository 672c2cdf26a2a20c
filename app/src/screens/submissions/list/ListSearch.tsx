import {LIMITS} from '@crewline/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../../components/basics/Button';
import {SearchBox} from '../../../components/inputs/SearchBox';
import {FilterDialog} from './FilterDialog';
import type {ListChoices} from './useListChoices';

const TYPING_PAUSE_MS = 200;

interface ListSearchProps {
  choices: ListChoices;
  /** There is room for the whole hint and the word Filter. */
  roomy: boolean;
}

/** The search box, with Filter in it. What is typed reaches the address, and so the list, at each pause. */
export function ListSearch({choices, roomy}: ListSearchProps): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const [filtering, setFiltering] = useState(false);
  const [text, setText] = useState(choices.typed);
  const inAddress = useRef(choices.typed);

  function search(): void {
    if (text.trim() === inAddress.current) return;
    inAddress.current = text.trim();
    choices.setTyped(inAddress.current);
  }
  const onPause = useEffectEvent(search);
  useEffect(() => {
    const timer = setTimeout(() => onPause(), text ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  // Back, or a figure on Home, changes the address from outside.
  useEffect(() => {
    if (choices.typed !== inAddress.current) setText(choices.typed);
    inAddress.current = choices.typed;
  }, [choices.typed]);

  const filter = {
    icon: SlidersHorizontal,
    label: t('filter.title'),
    onPress: () => setFiltering(true),
  };
  return (
    <>
      <SearchBox
        on="gradient"
        label={t('search.label')}
        placeholder={t(roomy ? 'search.placeholder' : 'common:actions.search')}
        maxLength={LIMITS.search}
        value={text}
        onChangeText={setText}
        onSubmitEditing={search}
        trailing={
          roomy ? (
            <Button fill="none" shape="small" className="!pl-0" {...filter} />
          ) : (
            <IconButton fill="none" {...filter} />
          )
        }
      />
      {filtering && (
        <FilterDialog choices={choices} onDismiss={() => setFiltering(false)} />
      )}
    </>
  );
}
