import type {Member, OrgChart} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/people/Avatar';
import {ListRow} from '../../../components/layout/ListRow';
import {dotted} from '../../../lib/lists';
import {useRoleWords} from './useRoleWords';

const ROLES_NAMED = 2;

interface MemberRowProps {
  chart: OrgChart;
  member: Member;
  /** In a unit's own list, only the role held there is named. */
  unitId?: string;
}

export function MemberRow({
  chart,
  member: {id, name, roles},
  unitId,
}: MemberRowProps): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const roleWords = useRoleWords(chart);
  const here = roles.find(held => held.unitId === unitId);
  const summary = dotted(
    ...roles.slice(0, ROLES_NAMED).map(roleWords),
    roles.length > ROLES_NAMED && `+${roles.length - ROLES_NAMED}`,
    roles.length === 0 && t('members.noRole'),
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      detail={here ? t(`common:role.${here.role}`) : summary}
      onPress={() => navigation.navigate('Member', {id})}
    />
  );
}
