import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {useInvites} from '../../hooks/data/useInvites';
import {useMemberChart} from '../../hooks/data/useMembers';
import {InviteButton} from './invites/InviteButton';
import {PeopleList} from './members/PeopleList';

export function Members(): ReactNode {
  const {t} = useTranslation('admin');
  const {chart, queries} = useMemberChart();
  const invites = useInvites();
  const title = t('menu.Members.title');

  if (!chart || !invites.data) {
    return (
      <InnerScreen title={title}>
        <NotLoaded queries={[...queries, invites]} />
      </InnerScreen>
    );
  }
  return (
    <InnerScreen
      title={title}
      scrolls={false}
      footer={<InviteButton chart={chart} />}>
      <PeopleList chart={chart} invites={invites.data} />
    </InnerScreen>
  );
}
