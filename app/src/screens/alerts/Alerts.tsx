import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TapGuard} from '../../components/layout/TapGuard';
import {TabScreen} from '../../components/layout/TabScreen';
import {AlertList} from './components/AlertList';

export function Alerts(): ReactNode {
  const {t} = useTranslation();
  return (
    <TabScreen title={t('tabs.Alerts')} scrolls={false}>
      <TapGuard>
        <AlertList />
      </TapGuard>
    </TabScreen>
  );
}
