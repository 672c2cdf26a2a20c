import {loginSchema} from '@crewline/domain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {CentredScreen} from '../../components/CentredScreen';
import {Icon} from '../../components/Icon';
import {FieldError} from '../../components/Labelled';
import {Heading, Text} from '../../components/Text';
import {TextBox} from '../../components/TextField';
import {useSession} from '../../contexts/SessionContext';
import {useSave} from '../../hooks/useSave';

export function SignIn(): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const {session} = useSession();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const signIn = useSave({
    schema: loginSchema,
    send: login => session.signInWithPassword(login.email, login.password),
  });

  return (
    <CentredScreen>
      <View className="mb-6 items-center gap-3">
        <Icon as={HardHat} tone="action" size={60} />
        <Heading level={1} variant="brand">
          {t('common:appName')}
        </Heading>
        <Text>{t('tagline')}</Text>
      </View>
      <TextBox
        on="gradient"
        icon={Mail}
        label={t('email')}
        placeholder={t('email')}
        value={email}
        onChangeText={setEmail}
      />
      <TextBox
        on="gradient"
        icon={Lock}
        label={t('password')}
        placeholder={t('password')}
        secureTextEntry
        value={password}
        onChangeText={setPassword}
      />
      <FieldError message={signIn.errorBeyond()} />
      <Button
        shape="pill"
        label={t('signIn')}
        busy={signIn.busy}
        onPress={() => signIn.submit({email, password})}
      />
    </CentredScreen>
  );
}
