import {
  contentOf,
  latestContent,
  type OrgChart,
  type Template,
} from '@crewline/domain';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import FileX from 'lucide-react-native/icons/file-x';
import Info from 'lucide-react-native/icons/info';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {useAnimatedRef} from 'react-native-reanimated';
import {Button, IconButton} from '../../../components/basics/Button';
import {InnerScreen} from '../../../components/layout/InnerScreen';
import {LeaveGuard} from '../../../components/dialogs/LeaveGuard';
import {Banner} from '../../../components/feedback/Banner';
import {dotted} from '../../../lib/lists';
import {useFormEdits} from '../hooks/useFormEdits';
import {useFormSaving, type SavingEvents} from '../hooks/useFormSaving';
import {useOfferedRules} from '../hooks/useOfferedRules';
import {useProblemInView} from '../hooks/useProblemInView';
import {asDraft, type FormStart} from '../offeredRules';
import {QuestionsCard} from '../questions/QuestionsCard';
import {ArchiveButton} from './ArchiveButton';
import {BrokenRulesDialog} from './BrokenRulesDialog';
import {ConfidentialCard} from './ConfidentialCard';
import {DetailsCard} from './DetailsCard';
import {DiscardButton} from './DiscardButton';
import {OfferedRulesCard} from './OfferedRulesCard';
import {PreviewScreen} from './PreviewScreen';
import {SaveBar} from './SaveBar';

interface FormEditorProps extends SavingEvents {
  chart: OrgChart;
  /** Undefined until a new form is first saved. */
  form: Template | undefined;
  start: FormStart;
  /** It was discarded, or left my units, while it was open. */
  hasGone: boolean;
  isCopy: boolean;
  onDuplicate(): void;
}

export function FormEditor({
  chart,
  form,
  start,
  hasGone,
  isCopy,
  onDuplicate,
  ...events
}: FormEditorProps): ReactNode {
  const {t} = useTranslation('builder');
  const scroll = useAnimatedRef<ScrollView>();
  const edits = useFormEdits(
    useMemo(
      () => (form ? latestContent(form) : contentOf(start)),
      [form, start],
    ),
  );
  const rules = useOfferedRules(chart, form, start, edits);
  const saving = useFormSaving(form, {newId: start.id, rules}, edits, events);
  const [previewing, setPreviewing] = useState(false);
  const anchor = useProblemInView(scroll, saving);
  const {status = 'draft', version = 0, unpublished} = form ?? {};
  const formId = form?.id ?? start.id;
  const edited = edits.unsaved.length > 0;

  return (
    <InnerScreen
      title={form?.name ?? t('form.title')}
      subtitle={dotted(
        t(`state.${status}`, {version}),
        edited || !form
          ? t('state.unsaved')
          : unpublished && t('state.unpublished'),
      )}
      aside={
        <IconButton
          icon={Eye}
          label={t('preview.open')}
          disabled={edits.content.fields.length === 0}
          onPress={() => setPreviewing(true)}
        />
      }
      footer={<SaveBar form={form} edits={edits} saving={saving} />}
      scrollRef={scroll}>
      <View ref={anchor('page')} collapsable={false} className="gap-2.5">
        {status === 'published' && (
          <Banner icon={Info} message={t('notice.live', {version})} />
        )}
        {status === 'archived' && (
          <Banner icon={Archive} fill="high" message={t('notice.archived')} />
        )}
        {hasGone && (
          <Banner icon={FileX} fill="high" message={t('notice.gone')} />
        )}
        {isCopy && !rules.mayAdd && (
          <Banner icon={BellOff} fill="high" message={t('copy.noRules')} />
        )}
        <DetailsCard
          formId={formId}
          chart={chart}
          edits={edits}
          problemAt={saving.problemAt}
          anchor={anchor}
        />
        <View ref={anchor('sendToUnitId')}>
          <ConfidentialCard
            chart={chart}
            edits={edits}
            refusal={saving.problemAt('sendToUnitId')}
          />
        </View>
        <View ref={anchor('fields')}>
          <QuestionsCard
            edits={edits}
            liveFields={form && version > 0 ? form.fields : []}
            error={saving.problemAt('fields') && t('form.needsQuestion')}
            scroll={scroll}
          />
        </View>
        {rules.offered.length > 0 && (
          <OfferedRulesCard
            form={asDraft(formId, edits.content)}
            offer={rules}
            locked={!form && saving.mayExist}
          />
        )}
        {form && (
          <Button
            label={t('copy.form')}
            icon={Copy}
            fill="none"
            shape="small"
            className="self-center"
            onPress={onDuplicate}
          />
        )}
        {form && <ArchiveButton form={form} />}
        {form && <DiscardButton form={form} discard={saving.discard} />}
      </View>
      {form && saving.brokenRules.length > 0 && (
        <BrokenRulesDialog form={form} saving={saving} />
      )}
      {previewing && (
        <PreviewScreen
          form={edits.content}
          onDismiss={() => setPreviewing(false)}
        />
      )}
      <LeaveGuard unsaved={edited} silent={previewing} />
    </InnerScreen>
  );
}
