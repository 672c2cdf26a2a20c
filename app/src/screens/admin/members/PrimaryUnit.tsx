import {coveredUnits, type Member, type OrgChart} from '@crewline/domain';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {SelectField} from '../../../components/inputs/SelectField';
import {useMemberSetting} from '../../../hooks/data/useMembers';
import {unitChoices} from '../../../lib/units';

export function PrimaryUnit({
  chart,
  member,
}: {
  chart: OrgChart;
  member: Member;
}): ReactNode {
  const {t} = useTranslation('admin');
  const {save, saving, error} = useMemberSetting(member.id);
  const choices = useMemo(
    () =>
      unitChoices(
        chart,
        coveredUnits(chart, member).filter(({archived}) => !archived),
      ),
    [chart, member],
  );
  if (choices.length === 0) return null;
  return (
    <Card>
      <SelectField
        label={t('member.primaryUnit')}
        hint={t('member.primaryUnitHint')}
        placeholder={t('role.chooseUnit')}
        error={error}
        choices={choices}
        chosen={(saving ?? member).primaryUnitId ?? ''}
        onPress={primaryUnitId => save({primaryUnitId})}
      />
    </Card>
  );
}
