import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../basics/Button';
import {TextBox, type TextBoxProps} from './TextField';

interface SearchBoxProps extends Pick<
  TextBoxProps,
  'label' | 'on' | 'placeholder' | 'maxLength' | 'trailing' | 'onSubmitEditing'
> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox({trailing, ...props}: SearchBoxProps): ReactNode {
  const {t} = useTranslation();
  return (
    <TextBox
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      // A browser would offer one person's searches to the next.
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        <>
          {props.value !== '' && (
            <IconButton
              icon={X}
              fill="none"
              tone="soft"
              label={t('actions.clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
      {...props}
    />
  );
}
