import {holdsAnyRole} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessDenied} from '../../../components/feedback/AccessDenied';
import {InnerScreen} from '../../../components/layout/InnerScreen';
import {useSelf} from '../../../hooks/data/useOrganisation';

export function AdminsOnly({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  if (holdsAnyRole(useSelf(), ['admin'])) return children;
  return (
    <InnerScreen title={t('tabs.Admin')}>
      <AccessDenied />
    </InnerScreen>
  );
}
