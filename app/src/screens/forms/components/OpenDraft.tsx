import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InnerScreen} from '../../../components/layout/InnerScreen';
import {LeaveGuard} from '../../../components/dialogs/LeaveGuard';
import {useDraftEditor} from '../../../hooks/data/useDrafts';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {EditorState} from '../../../core/outbox/drafts/workingCopy';
import {useKeepDraft} from '../hooks/useKeepDraft';
import type {OpenEditor} from '../hooks/useOpening';
import {useProblems} from '../hooks/useProblems';
import {useSubmit} from '../hooks/useSubmit';
import {FormPage} from './FormPage';
import {SubmitBar} from './SubmitBar';
import {UnitPicker} from './UnitPicker';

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
  const {refused, ...submitting} = useSubmit(editor);
  const problems = useProblems(editor, refused);
  useKeepDraft(editor, onDraft);

  return (
    <InnerScreen
      title={name}
      subtitle={t(`saving.${saving}`)}
      scrolls={false}
      aside={<UnitPicker editor={editor} />}
      footer={
        <SubmitBar
          editor={editor}
          problemCount={refused ? Object.keys(problems).length : 0}
          saveFailed={saving === 'failed'}
          {...submitting}
        />
      }>
      <FormPage editor={editor} problems={problems} refused={refused} />
      <LeaveGuard unsaved={saving === 'failed'} />
    </InnerScreen>
  );
});
