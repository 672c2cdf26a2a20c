import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../basics/Button';
import type {TextBoxProps} from './TextField';
import {VERBATIM} from './typing';

/** Makes a text box a password box, with show and hide, and the hint that password managers read. */
export function usePasswordBox(
  autoComplete: 'current-password' | 'new-password',
): Omit<TextBoxProps, 'label'> {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return {
    ...VERBATIM,
    autoComplete,
    secureTextEntry: !shown,
    trailing: (
      <IconButton
        icon={shown ? EyeOff : Eye}
        fill="none"
        tone="soft"
        label={t(shown ? 'actions.hidePassword' : 'actions.showPassword')}
        onPress={() => setShown(!shown)}
      />
    ),
  };
}
