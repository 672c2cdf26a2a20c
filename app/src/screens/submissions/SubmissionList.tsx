import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TapGuard} from '../../components/layout/TapGuard';
import {TabScreen} from '../../components/layout/TabScreen';
import {ExportButton} from './filing/ExportButton';
import {ListToolbar} from './list/ListToolbar';
import {RecordList} from './list/RecordList';
import {useListChoices} from './list/useListChoices';
import type {SelectingOffer} from './list/useSelection';
import {useIsWideDesk} from './useIsWideDesk';

interface SubmissionListProps {
  /** Its tab's. */
  params: object | undefined;
  /** The record that a desk shows beside it. */
  openId?: string;
  onBack?(): void;
}

export function SubmissionList({
  params,
  openId,
  onBack,
}: SubmissionListProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWideDesk = useIsWideDesk();
  const choices = useListChoices(params);
  const filters = {...choices.scope, ...choices.filters};
  const [selecting, offerSelecting] = useState<SelectingOffer>();

  const open = useCallback(
    (id: string) => {
      // Navigating would replace the open record, and Back would skip it.
      if (openId && openId !== id)
        navigation.dispatch(StackActions.push('Submission', {id}));
      else navigation.navigate('Submission', {id});
    },
    [navigation, openId],
  );

  return (
    <TabScreen
      title={t('tabs.Submissions')}
      onBack={onBack}
      aside={isWideDesk && <ExportButton round filters={filters} />}
      toolbar={<ListToolbar choices={choices} onSelect={selecting?.start} />}
      scrolls={false}>
      <TapGuard key={JSON.stringify(filters)}>
        <RecordList
          filters={filters}
          openId={openId}
          choices={choices}
          onOpen={open}
          offerSelecting={offerSelecting}
        />
      </TapGuard>
    </TabScreen>
  );
}
