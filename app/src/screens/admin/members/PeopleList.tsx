import {
  matchesSearch,
  type Invite,
  type Member,
  type OrgChart,
} from '@crewline/domain';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Users from 'lucide-react-native/icons/users';
import {useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardList} from '../../../components/layout/CardList';
import {Chips} from '../../../components/basics/Chip';
import {COLUMN} from '../../../components/layout/column';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {NoMatches} from '../../../components/feedback/NoMatches';
import {Banner} from '../../../components/feedback/Banner';
import {SearchBox} from '../../../components/inputs/SearchBox';
import {InviteRow} from '../invites/InviteRow';
import {mailStateOf} from '../invites/mailState';
import {useExtraInvites} from '../invites/useExtraInvites';
import {MemberRow} from './MemberRow';
import {useRoleWords} from './useRoleWords';

const VIEWS = ['active', 'invited', 'deactivated'] as const;

interface PeopleListProps {
  chart: OrgChart<Member>;
  invites: Invite[];
}

export function PeopleList({chart, invites}: PeopleListProps): ReactNode {
  const {t} = useTranslation('admin');
  const roleWords = useRoleWords(chart);
  const [view, setView] = useState<(typeof VIEWS)[number]>('active');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  const found = useMemo(() => {
    const members = chart.people.filter(
      ({name, email, roles}) =>
        !query || matchesSearch(query, name, email, ...roles.map(roleWords)),
    );
    return {
      active: members.filter(({active}) => active),
      deactivated: members.filter(({active}) => !active),
      invited: invites.filter(invite =>
        matchesSearch(query, invite.email, roleWords(invite)),
      ),
    };
  }, [chart, invites, query, roleWords]);
  const notEmailed = invites.filter(
    invite => !invite.ended && mailStateOf(invite) === 'notEmailed',
  ).length;
  const extra = useExtraInvites(chart, invites);
  const ended = invites.filter(invite => invite.ended).length;
  const rankOf = (invite: Invite): number =>
    invite.ended || extra.has(invite.id) ? 0 : 1;
  const warnings = [
    notEmailed > 0 && t('invites.notEmailedCount', {count: notEmailed}),
    ended > 0 && t('invites.endedCount', {count: ended}),
    extra.size > 0 && t('invites.extraCount', {count: extra.size}),
  ].filter(warning => warning !== false);
  const views = VIEWS.filter(
    each =>
      each !== 'deactivated' || each === view || found.deactivated.length > 0,
  );

  return (
    <>
      <View className={`${COLUMN} pb-2.5`}>
        <SearchBox
          on="gradient"
          label={t('members.search')}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <CardList<Member | Invite>
        key={query}
        header={
          <>
            <Chips
              on="gradient"
              label={t('members.show')}
              values={views}
              labelOf={each =>
                t(`members.${each}.chip`, {total: found[each].length})
              }
              chosen={view}
              onPress={each => setView(each)}
            />
            {warnings.map(warning => (
              <Banner
                key={warning}
                fill="high"
                icon={MailWarning}
                message={warning}
                action={
                  view === 'invited'
                    ? undefined
                    : {
                        label: t('members.show'),
                        onPress: () => setView('invited'),
                      }
                }
              />
            ))}
          </>
        }
        items={
          view === 'invited'
            ? found.invited.toSorted((a, b) => rankOf(a) - rankOf(b))
            : found[view]
        }
        renderRow={item =>
          'roles' in item ? (
            <MemberRow chart={chart} member={item} />
          ) : (
            <InviteRow
              chart={chart}
              invite={item}
              warning={extra.get(item.id)}
            />
          )
        }
        empty={
          query ? (
            <NoMatches query={query} />
          ) : (
            <EmptyState
              icon={Users}
              title={t(`members.${view}.none`)}
              hint={t(`members.${view}.hint`)}
            />
          )
        }
      />
    </>
  );
}
