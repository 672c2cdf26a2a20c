import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {Banner} from '../../components/feedback/Banner';
import {Card} from '../../components/layout/Card';
import {CentredScreen} from '../../components/layout/CentredScreen';
import {useDevice} from '../../contexts/DeviceContext';
import {useSession} from '../../contexts/SessionContext';
import {isStillTried} from '../../core/outbox/commands';
import {useWatched, useWatchedPart} from '../../hooks/data/useWatched';
import {useBackButton} from '../../hooks/ui/useBackButton';
import type {ScreenProps} from '../../navigation/routes';
import {Masthead} from './components/Masthead';
import {PersonRow} from './components/PersonRow';
import {Unlock} from './pin/Unlock';

/** Home says this too, but nobody sees Home while the device is locked. */
function KeepOpen(): ReactNode {
  const {t} = useTranslation();
  const onceLeft = useWatched(useDevice().background);
  const isSending = useWatchedPart(useSession().outboxes, all => {
    const views = [...all.values()].flat().map(({get}) => get());
    return views.some(({entries, photos}) =>
      [...entries, ...photos].some(({item}) => isStillTried(item)),
    );
  });
  return (
    isSending &&
    onceLeft === 'waits' && (
      <Banner icon={CloudOff} fill="high" message={t('onceLeft.waits')} />
    )
  );
}

/** What a shared device shows while it is locked. */
export function People({navigation}: ScreenProps<'People'>): ReactNode {
  const {t} = useTranslation('account');
  const {state} = useSession();
  const [chosenId, choose] = useState<string>();
  const people = state.status === 'locked' ? state.people : [];
  const chosen = people.find(({signInId}) => signInId === chosenId);
  useBackButton(Boolean(chosen), () => choose(undefined));

  if (chosen) {
    return (
      <CentredScreen key={chosenId}>
        <Unlock person={chosen} onBack={() => choose(undefined)} />
      </CentredScreen>
    );
  }
  return (
    <CentredScreen>
      <Masthead
        title={t('people.title')}
        line={t(people.length > 0 ? 'people.hint' : 'people.nobody')}
      />
      {people.length > 0 && (
        <Card>
          {people
            .toSorted((a, b) => a.name.localeCompare(b.name))
            .map(person => (
              <PersonRow
                key={person.signInId}
                person={person}
                hasNamesake={people.some(
                  other => other !== person && other.name === person.name,
                )}
                onPress={() => choose(person.signInId)}
              />
            ))}
        </Card>
      )}
      <KeepOpen />
      <Button
        shape="pill"
        fill="card"
        tone="action"
        className="border border-line"
        icon={UserPlus}
        label={t('people.add')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </CentredScreen>
  );
}
