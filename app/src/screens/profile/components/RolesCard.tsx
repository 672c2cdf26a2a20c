import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {RoleRow} from '../../../components/people/RoleRow';
import {Text} from '../../../components/basics/Text';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useOrgChart} from '../../../hooks/data/useOrganisation';

export function RolesCard(): ReactNode {
  const {t} = useTranslation('profile');
  const {roles} = useWorkspace().membership;
  const chart = useOrgChart();
  if (!chart) return null;
  return (
    <Card title={t('roles.title')}>
      {roles.map(held => (
        <RoleRow key={String(held.unitId)} chart={chart} held={held} />
      ))}
      {roles.length === 0 && <Text tone="soft">{t('roles.none')}</Text>}
    </Card>
  );
}
