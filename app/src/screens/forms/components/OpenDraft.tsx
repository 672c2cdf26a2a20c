import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InnerScreen} from '../../../components/layout/InnerScreen';
import {LeaveGuard} from '../../../components/dialogs/LeaveGuard';
import {useDraftEditor} from '../../../hooks/data/useDrafts';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {EditorState} from '../../../core/outbox/drafts/workingCopy';
import {dotted} from '../../../lib/lists';
import {useKeepConfidential} from '../hooks/useKeepConfidential';
import {useKeepDraft} from '../hooks/useKeepDraft';
import type {OpenEditor} from '../hooks/useOpening';
import {useReading} from '../hooks/useReading';
import {useSubmit} from '../hooks/useSubmit';
import {FormPage} from './FormPage';
import {SubmitBar} from './SubmitBar';

function savingOf({draft, unsaved, saveFailed}: EditorState) {
  if (saveFailed) return 'failed';
  if (unsaved) return 'unsaved';
  return draft.revision > 0 ? 'saved' : 'untouched';
}

export const OpenDraft = memo(function OpenDraft({
  open,
  onDraft,
}: {
  open: OpenEditor;
  onDraft(id: string): void;
}): ReactNode {
  const {t} = useTranslation('forms');
  const editor = useDraftEditor(open);
  const name = useWatchedPart(editor, ({draft}) => draft.form.name);
  const saving = useWatchedPart(editor, savingOf);
  const reading = useReading(editor);
  const done = useWatchedPart(
    reading,
    ({answers}) => Object.keys(answers).length,
  );
  const total = useWatchedPart(reading, ({shown}) => shown.length);
  const submitting = useSubmit(editor);
  useKeepDraft(editor, onDraft);
  useKeepConfidential(editor);

  return (
    <InnerScreen
      title={name}
      subtitle={dotted(
        t('count', {used: done, limit: total}),
        t(`saving.${saving}`),
      )}
      progress={{label: t('progress'), done, total}}
      scrolls={false}
      footer={
        <SubmitBar
          editor={editor}
          reading={reading}
          saveFailed={saving === 'failed'}
          {...submitting}
        />
      }>
      <FormPage
        editor={editor}
        reading={reading}
        refused={submitting.refused}
      />
      <LeaveGuard unsaved={saving === 'failed'} />
    </InnerScreen>
  );
});
