import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {TextField} from '../../../components/inputs/TextField';
import {showToast} from '../../../components/feedback/Toasts';
import {useChangeSettings} from '../../../hooks/data/useOrganisation';
import {useSave} from '../../../hooks/ui/useSave';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {CHASED, typedChaseSchema, type TypedChase} from '../ruleForm';
import {ChannelChips} from './ChannelChips';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';

export function ChaseDialog({
  saved,
  onClose,
}: {
  saved: TypedChase;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation(['rules', 'common']);
  const [chase, setChase] = useUnsavedState('chase', saved);
  const save = useSave({
    schema: typedChaseSchema(useLanguage()),
    send: useChangeSettings(),
    onSaved() {
      onClose();
      showToast(t('chase.saved'));
    },
  });

  return (
    <ConfirmDialog
      title={t('chase.title')}
      message={t('chase.steps')}
      confirmLabel={t('common:actions.save')}
      busy={save.busy}
      error={save.errorBeyond(
        'chainChannels',
        ...CHASED.map(priority => `chaseSeconds.${priority}`),
      )}
      onConfirm={() => save.submit(chase)}
      onCancel={onClose}>
      {CHASED.map(priority => (
        <View key={priority} className="gap-1">
          <SwitchRow
            title={t(`chase.${priority}.on`)}
            detail={
              chase[priority] === null ? t('chase.offWarning') : undefined
            }
            value={chase[priority] !== null}
            onChange={on =>
              setChase({
                ...chase,
                [priority]: on ? (saved[priority] ?? '') : null,
              })
            }
          />
          {chase[priority] !== null && (
            <TextField
              label={t(`chase.${priority}.minutes`)}
              hint={
                save.problemAt(`chaseSeconds.${priority}`)
                  ? t('chase.limit')
                  : t(`chase.${priority}.afterwards`)
              }
              error={save.problemAt(`chaseSeconds.${priority}`)}
              inputMode="decimal"
              value={chase[priority]}
              onChangeText={minutes =>
                setChase({...chase, [priority]: minutes})
              }
            />
          )}
        </View>
      ))}
      <ChannelChips
        chosen={chase.channels}
        refused={Boolean(save.problemAt('chainChannels'))}
        onChange={channels => setChase({...chase, channels})}
      />
    </ConfirmDialog>
  );
}
