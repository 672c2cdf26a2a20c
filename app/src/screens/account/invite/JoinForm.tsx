import type {InvitePreview} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {TextField} from '../../../components/inputs/TextField';
import {showToast} from '../../../components/feedback/Toasts';
import {useAcceptInvite, useMe} from '../../../hooks/data/useAccount';
import {preferredLanguage} from '../../../i18n';
import type {InviteAddress} from '../../../lib/inviteLinks';
import {
  ContactFields,
  type Contact,
} from '../../../components/inputs/ContactFields';
import {Failure} from '../components/Failure';
import {usePasswordBox} from '../../../components/inputs/usePasswordBox';

export function JoinForm({
  address,
  invite,
}: {
  address: InviteAddress;
  invite: InvitePreview;
}): ReactNode {
  const {t, i18n} = useTranslation('account');
  const navigation = useNavigation();
  const memberships = useMe()?.memberships ?? [];
  const here = memberships.find(({orgName}) => orgName === invite.orgName);
  const known = here ?? memberships[0];
  const [contact, setContact] = useState<Contact>({
    name: known?.name ?? '',
    phone: known?.phone ?? '',
  });
  const [password, setPassword] = useState('');
  const [joined, setJoined] = useState(false);
  const passwordBox = usePasswordBox('new-password');
  const accept = useAcceptInvite(address, invite, () => {
    showToast(t('invite.welcome', {organisation: invite.orgName}));
    setJoined(true);
  });

  // Another organisation brings fresh screens. After a further role in this one, we are still here.
  const isMember = memberships.length > 0;
  useEffect(() => {
    if (joined && isMember) navigation.reset({routes: [{name: 'Tabs'}]});
  }, [joined, isMember, navigation]);

  const submit = (): void =>
    accept.submit({
      ...contact,
      password: password || undefined,
      language: preferredLanguage([i18n.language]),
    });

  return (
    <>
      <Card holdsFields role="form">
        {/* A text box, so that a password manager saves the address too. */}
        <TextField
          readOnly
          label={t('email')}
          autoComplete="username"
          value={invite.email}
        />
        <ContactFields
          value={contact}
          // A blank number changes none that they have.
          others={
            contact.phone.trim()
              ? memberships.filter(other => other !== here)
              : []
          }
          problemAt={accept.problemAt}
          onChange={setContact}
          onSubmit={invite.hasAccount ? submit : undefined}
        />
        {!invite.hasAccount && (
          <TextField
            {...passwordBox}
            label={t('invite.password')}
            hint={t('invite.passwordHint')}
            error={accept.problemAt('password')}
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={submit}
          />
        )}
      </Card>
      <Failure
        failure={accept.failure}
        message={accept.errorBeyond('name', 'phone', 'password')}
        onRetry={submit}
      />
      <Button
        shape="pill"
        label={t('invite.accept')}
        busy={accept.busy}
        onPress={submit}
      />
    </>
  );
}
