import type {Membership} from '@crewline/domain';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {usePhoneWords} from '../../hooks/words/usePhoneWords';
import {SwitchRow} from './SwitchRow';
import {TextField} from './TextField';

export interface Contact {
  name: string;
  phone: string;
  /** Undefined until the number is edited. */
  phoneEverywhere?: boolean;
}

interface ContactFieldsProps {
  value: Contact;
  /** The person's other organisations. */
  others: readonly Membership[];
  problemAt(path: keyof Contact): string | undefined;
  onChange(edit: (contact: Contact) => Contact): void;
  onSubmit?(): void;
}

export function ContactFields({
  value,
  others,
  problemAt,
  onChange,
  onSubmit,
}: ContactFieldsProps): ReactNode {
  const {t} = useTranslation('account');
  const phoneRef = useRef<TextInput>(null);
  const phoneWords = usePhoneWords();
  const isEdited = value.phoneEverywhere !== undefined;

  function editPhone(phone: string): void {
    onChange(contact => ({
      ...contact,
      phone,
      // Someone with a number for each employer keeps them apart.
      phoneEverywhere:
        contact.phoneEverywhere ??
        (others.length > 0 &&
          others.every(other => (other.phone ?? '') === contact.phone)),
    }));
  }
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
        value={isEdited ? value.phone : phoneWords(value.phone)}
        onChangeText={editPhone}
        onSubmitEditing={onSubmit}
      />
      {isEdited && others.length > 0 && (
        <SwitchRow
          title={t('phoneEverywhere')}
          detail={others.map(({orgName}) => orgName).join(', ')}
          value={value.phoneEverywhere === true}
          onChange={phoneEverywhere =>
            onChange(contact => ({...contact, phoneEverywhere}))
          }
        />
      )}
    </>
  );
}
