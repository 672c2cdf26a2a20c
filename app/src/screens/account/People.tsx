import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/layout/Card';
import {CentredScreen} from '../../components/layout/CentredScreen';
import {ListRow} from '../../components/layout/ListRow';
import {Avatar} from '../../components/people/Avatar';
import {useSession} from '../../contexts/SessionContext';
import type {ListedPerson} from '../../core/people/createSession';
import {useWatchedPart} from '../../hooks/data/useWatched';
import {useBackButton} from '../../hooks/ui/useBackButton';
import {dotted} from '../../lib/lists';
import type {ScreenProps} from '../../navigation/routes';
import {Masthead} from './components/Masthead';
import {Unlock} from './pin/Unlock';

interface PersonRowProps {
  person: ListedPerson;
  hasNamesake: boolean;
  onPress(): void;
}

function PersonRow({
  person: {signInId, name, email, needsSignIn},
  hasNamesake,
  onPress,
}: PersonRowProps): ReactNode {
  const {t} = useTranslation('account');
  const unsent = useWatchedPart(useSession().outboxes, all => {
    const reports = all.get(signInId)?.flatMap(one => one.get().reports) ?? [];
    const refused = reports.filter(({item}) => item.attention).length;
    const waiting = reports.length - refused;
    return dotted(
      waiting > 0 && t('people.waiting', {count: waiting}),
      refused > 0 && t('people.refused', {count: refused}),
    );
  });
  return (
    <ListRow
      className="py-1"
      leading={<Avatar name={name} />}
      title={name}
      detail={dotted(
        hasNamesake && email,
        needsSignIn && t('people.signInAgain'),
        unsent,
      )}
      onPress={onPress}
    />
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
