import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {RoleRow} from '../../../components/RoleRow';
import {Text} from '../../../components/Text';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useOrgChart} from '../../../hooks/organisation';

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
