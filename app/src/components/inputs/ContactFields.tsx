import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {TextField} from './TextField';

type Contact = Record<'name' | 'phone', string>;

interface ContactFieldsProps {
  value: Contact;
  problemAt(path: keyof Contact): string | undefined;
  onChange(edit: (contact: Contact) => Contact): void;
  onSubmit?(): void;
}

export function ContactFields({
  value,
  problemAt,
  onChange,
  onSubmit,
}: ContactFieldsProps): ReactNode {
  const {t} = useTranslation('account');
  const phoneRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label={t('name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        error={problemAt('name')}
        value={value.name}
        onChangeText={name => onChange(contact => ({...contact, name}))}
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <TextField
        ref={phoneRef}
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        error={problemAt('phone')}
        value={value.phone}
        onChangeText={phone => onChange(contact => ({...contact, phone}))}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
