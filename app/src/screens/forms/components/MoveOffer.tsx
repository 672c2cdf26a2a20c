import History from 'lucide-react-native/icons/history';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DialogSteps} from '../../../components/dialogs/Overlay';
import {ChoiceDialog} from '../../../components/dialogs/ChoiceDialog';
import {Banner} from '../../../components/feedback/Banner';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import type {FormCopy} from '../../../core/outbox/storage/format';
import {canFill} from '../../../lib/understood';
import {RestartDialog} from './RestartOffer';

/** For a draft whose form the server has lost: a move to its live version or, with none, to another form. */
export function MoveOffer({
  editor,
  form,
  forms,
}: {
  editor: DraftEditor;
  form: FormCopy;
  forms: FormCopy[];
}): ReactNode {
  const {t} = useTranslation('forms');
  const offered = forms.filter(canFill);
  const live = offered.find(({id}) => id === form.id);
  const [moving, setMoving] = useState<{to: FormCopy | undefined}>();
  const stop = (): void => setMoving(undefined);
  const gone = live ? 'version' : 'form';

  return (
    <>
      <Banner
        icon={History}
        fill="high"
        message={t(`lostForm.${gone}.message`)}
        action={
          offered.length > 0
            ? {
                label: t(`lostForm.${gone}.action`),
                onPress: () => setMoving({to: live}),
              }
            : undefined
        }
      />
      {moving && (
        <DialogSteps>
          {moving.to ? (
            <RestartDialog
              isLost
              editor={editor}
              form={form}
              newer={moving.to}
              onCancel={stop}
            />
          ) : (
            <ChoiceDialog
              title={t('lostForm.choose')}
              choices={offered.map(({id, name}) => ({value: id, label: name}))}
              chosen={undefined}
              onPress={chosen =>
                setMoving({to: offered.find(({id}) => id === chosen)})
              }
              onDismiss={() => setMoving(now => (now?.to ? now : undefined))}
            />
          )}
        </DialogSteps>
      )}
    </>
  );
}
