import {matchesSearch} from '@crewline/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Button} from '../basics/Button';
import {Dialog} from './Dialog';
import {Icon} from '../basics/Icon';
import {ListRow} from '../layout/ListRow';
import {SearchBox} from '../inputs/SearchBox';
import {Text} from '../basics/Text';

const SEARCH_FROM = 9;
export const MARKS = {
  radio: [Circle, CircleCheck],
  checkbox: [Square, SquareCheck],
} as const;

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  /** A list makes them checkboxes, and keeps the dialog open. */
  chosen: Value | readonly Value[];
  onPress(value: Value): void;
}

export function isChosen<Value>(
  chosen: ChoiceProps<Value>['chosen'],
  value: Value,
): boolean {
  return Array.isArray(chosen) ? chosen.includes(value) : chosen === value;
}

interface ChoiceDialogProps<Value> extends ChoiceProps<Value> {
  title: string;
  /** For choices that grow with what is typed. */
  onSearch?(query: string): void;
  /** Why the list may not be whole. */
  caveat?: string;
  onDismiss(): void;
}

/** A list of any length to choose from, with a search box when it is long. */
export function ChoiceDialog<Value extends string | number | null | undefined>({
  title,
  choices,
  chosen,
  onPress,
  onSearch,
  caveat,
  onDismiss,
}: ChoiceDialogProps<Value>): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const role = Array.isArray(chosen) ? 'checkbox' : 'radio';

  function renderChoice({item}: {item: Choice<Value>}): ReactElement {
    const checked = isChosen(chosen, item.value);
    return (
      <ListRow
        role={role}
        aria-checked={checked}
        title={item.label}
        detail={item.detail}
        trailing={
          <Icon
            as={MARKS[role][checked ? 1 : 0]}
            tone={checked ? 'action' : 'soft'}
            size={26}
          />
        }
        onPress={() => {
          onPress(item.value);
          if (role === 'radio') onDismiss();
        }}
      />
    );
  }

  return (
    <Dialog
      title={title}
      scrolls={false}
      onDismiss={onDismiss}
      footer={
        role === 'checkbox' && (
          <Button
            label={t('actions.done')}
            className="grow"
            onPress={onDismiss}
          />
        )
      }>
      {(onSearch || choices.length >= SEARCH_FROM) && (
        <SearchBox
          label={t('actions.search')}
          value={query}
          onChangeText={text => {
            setQuery(text);
            onSearch?.(text);
          }}
        />
      )}
      <FlatList
        className="grow-0"
        contentContainerClassName="gap-1.5 pr-2.5"
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        data={choices.filter(({label, detail = ''}) =>
          matchesSearch(query, label, detail),
        )}
        keyExtractor={choice => String(choice.value)}
        renderItem={renderChoice}
        ListEmptyComponent={
          caveat ? null : <Text tone="soft">{t('noMatches', {query})}</Text>
        }
      />
      {caveat !== undefined && (
        <Text role="status" variant="detail" tone="soft">
          {caveat}
        </Text>
      )}
    </Dialog>
  );
}
