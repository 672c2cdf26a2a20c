import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {DiscardDialog} from '../../../components/dialogs/DiscardDialog';
import {FieldError} from '../../../components/inputs/Labelled';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {isWorthRetrying} from '../isWorthRetrying';
import {useRepairs} from '../../../hooks/data/useOutbox';
import {Reason, type StuckItem} from './Reason';

/** For full-size photos that cannot follow their report. */
export function PhotoRepairs({item, attention}: StuckItem): ReactNode {
  const {t} = useTranslation(['outbox', 'common']);
  const {outbox} = useWorkspace();
  const repairs = useRepairs(item.id);
  const [asking, setAsking] = useState(false);
  const button = {
    shape: 'small',
    className: 'grow',
    disabled: repairs.busy,
  } as const;
  // With no photo at fault the server refuses them all, so it cannot be told either.
  const giveUp =
    attention.fileIds.length > 0 ? outbox.sendWithoutImages : outbox.discard;

  return (
    <>
      <Reason item={item} attention={attention} />
      <View className="flex-row flex-wrap gap-2">
        {isWorthRetrying(attention) && (
          <Button
            {...button}
            fill="tint"
            label={t('common:actions.retry')}
            onPress={repairs.retry}
          />
        )}
        <Button
          {...button}
          fill="page"
          tone="error"
          label={t('photos.giveUp')}
          onPress={() => setAsking(true)}
        />
      </View>
      <FieldError message={repairs.error} />
      {asking && (
        <DiscardDialog
          title={t('photos.giveUpTitle')}
          message={t('photos.giveUpMessage')}
          done={t('discard.done')}
          discard={() => giveUp(item.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
