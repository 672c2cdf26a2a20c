import {fingerprintOf} from '@crewline/domain';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {Text} from '../../../components/basics/Text';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {useFillableForms} from '../../../hooks/data/useTemplates';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import type {FormCopy} from '../../../core/outbox/storage/format';
import {useFormUnits} from '../hooks/useFormUnits';
import {ConfidentialReaders} from './ConfidentialReaders';
import {MoveOffer} from './MoveOffer';
import {RestartOffer} from './RestartOffer';

interface NoticeProps {
  editor: DraftEditor;
  form: FormCopy;
}

function VersionNotice({editor, form}: NoticeProps): ReactNode {
  const {t} = useTranslation('forms');
  const {forms} = useFillableForms();
  if (!forms) return null;
  const live = forms.find(({id}) => id === form.id);
  const wentBack =
    live &&
    (live.version === form.version
      ? fingerprintOf(live.fields) !== fingerprintOf(form.fields)
      : live.version < form.version);

  if (form.isLost || wentBack)
    return <MoveOffer editor={editor} form={form} forms={forms} />;
  if (!live) return <Banner icon={Archive} message={t('retired')} />;
  return (
    live.version > form.version && (
      <RestartOffer editor={editor} form={form} newer={live} />
    )
  );
}

function UnitNotice({editor, form}: NoticeProps): ReactNode {
  const {t} = useTranslation('forms');
  const unitId = useWatchedPart(editor, ({draft}) => draft.unitId);
  const isKnown = useOrgChart()?.unit(unitId) !== undefined;
  const {usual} = useFormUnits(form);
  if (isKnown || !usual) return null;
  return (
    <Banner
      icon={MapPinOff}
      fill="high"
      message={t('lostUnit.message')}
      action={{
        label: t('lostUnit.action', {name: usual.name}),
        onPress: () => editor.setUnit(usual.id),
      }}
    />
  );
}

export function Description({text}: {text: string}): ReactNode {
  if (text === '') return null;
  return (
    <Text variant="detail" tone="soft" className="px-4">
      {text}
    </Text>
  );
}

/** What to know before the first question. */
export const FormIntro = memo(function FormIntro({
  editor,
}: {
  editor: DraftEditor;
}): ReactNode {
  const {t} = useTranslation('forms');
  const form = useWatchedPart(editor, ({draft}) => draft.form);
  const isCopy = useWatchedPart(editor, state => state.finishedElsewhere);
  return (
    <>
      {isCopy && (
        <Banner icon={Copy} fill="high" message={t('finishedElsewhere')} />
      )}
      <VersionNotice editor={editor} form={form} />
      <UnitNotice editor={editor} form={form} />
      <Description text={form.description} />
      <ConfidentialReaders form={form} />
    </>
  );
});
