import {holdsAnyRole} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessDenied} from '../../../components/AccessDenied';
import {InnerScreen} from '../../../components/InnerScreen';
import {useSelf} from '../../../hooks/organisation';

export function AdminsOnly({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  if (holdsAnyRole(useSelf(), ['admin'])) return children;
  return (
    <InnerScreen title={t('tabs.Admin')}>
      <AccessDenied />
    </InnerScreen>
  );
}
