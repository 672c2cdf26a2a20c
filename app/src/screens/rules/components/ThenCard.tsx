import {PRIORITIES, ROLES} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {ChipGroup} from '../../../components/basics/Chip';
import {SelectField} from '../../../components/inputs/SelectField';
import {toggled} from '../../../lib/lists';
import type {RuleDraft} from '../useRuleDraft';
import {ChannelChips} from './ChannelChips';

export function ThenCard({scene, rule, change, save}: RuleDraft): ReactNode {
  const {t} = useTranslation(['rules', 'common']);
  const {recipientRoles, recipientMemberIds} = rule;
  const members = scene.chart.people
    .filter(({id, active}) => active || recipientMemberIds.includes(id))
    .map(({id, name, email, active}) => ({
      value: id,
      label: active ? name : t('then.deactivated', {name}),
      detail: email,
    }));

  return (
    <Card holdsFields title={t('then.title')}>
      <ChipGroup
        label={t('then.roles')}
        hint={t('then.rolesHint')}
        error={save.problemAt('recipientRoles') && t('then.nobody')}
        values={ROLES}
        labelOf={role => t(`common:role.${role}`)}
        chosen={recipientRoles}
        onPress={role =>
          change({recipientRoles: toggled(recipientRoles, role)})
        }
      />
      <SelectField
        label={t('then.members')}
        placeholder={t('then.noMembers')}
        error={save.problemAt('recipientMemberIds')}
        choices={members}
        chosen={recipientMemberIds}
        onPress={id =>
          change({recipientMemberIds: toggled(recipientMemberIds, id)})
        }
      />
      <ChannelChips
        chosen={rule.channels}
        refused={Boolean(save.problemAt('channels'))}
        onChange={channels => change({channels})}
      />
      <ChipGroup
        label={t('then.priority')}
        hint={t('then.priorityHint')}
        values={PRIORITIES}
        labelOf={priority => t(`common:priority.${priority}`)}
        chosen={rule.priority}
        onPress={priority => change({priority})}
      />
    </Card>
  );
}
