import {
  contentOf,
  latestContent,
  runsWholeOrganisation,
  type OrgChart,
  type Template,
} from '@crewline/domain';
import Archive from 'lucide-react-native/icons/archive';
import FileX from 'lucide-react-native/icons/file-x';
import Info from 'lucide-react-native/icons/info';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {useAnimatedRef} from 'react-native-reanimated';
import {InnerScreen} from '../../../components/layout/InnerScreen';
import {LeaveGuard} from '../../../components/dialogs/LeaveGuard';
import {Banner} from '../../../components/feedback/Banner';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {dotted, toggled} from '../../../lib/lists';
import {useFormEdits} from '../hooks/useFormEdits';
import {useFormSaving, type SavingEvents} from '../hooks/useFormSaving';
import {useProblemInView} from '../hooks/useProblemInView';
import {asDraft, offeredRules, type FormStart} from '../offeredRules';
import {QuestionsCard} from '../questions/QuestionsCard';
import {ArchiveButton} from './ArchiveButton';
import {BrokenRulesDialog} from './BrokenRulesDialog';
import {DetailsCard} from './DetailsCard';
import {DiscardButton} from './DiscardButton';
import {OfferedRulesCard} from './OfferedRulesCard';
import {SaveBar} from './SaveBar';

interface FormEditorProps extends SavingEvents {
  chart: OrgChart;
  /** Undefined until a new form is first saved. */
  form: Template | undefined;
  start: FormStart;
  /** It was discarded, or left my units, while it was open. */
  hasGone: boolean;
}

export function FormEditor({
  chart,
  form,
  start,
  hasGone,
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
  const mayAddRules = runsWholeOrganisation(chart, useSelf());
  const [declined, setDeclined] = useState<number[]>([]);
  const offered = form ? [] : offeredRules(start, edits.content);
  const alertRules = offered.filter(
    ({place}) => mayAddRules && !declined.includes(place),
  );
  const saving = useFormSaving(form, {id: start.id, alertRules}, edits, events);
  const anchor = useProblemInView(scroll, saving);
  const {status = 'draft', version = 0, unpublished} = form ?? {};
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
      aside={form && <ArchiveButton form={form} />}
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
        <DetailsCard
          formId={form?.id ?? start.id}
          chart={chart}
          edits={edits}
          problemAt={saving.problemAt}
          anchor={anchor}
        />
        {offered.length > 0 && (
          <OfferedRulesCard
            form={asDraft(start.id, edits.content)}
            offered={offered}
            chosen={alertRules}
            mayAdd={mayAddRules}
            locked={saving.mayExist}
            onToggle={({place}) => setDeclined(toggled(declined, place))}
          />
        )}
        <View ref={anchor('fields')}>
          <QuestionsCard
            fields={edits.content.fields}
            liveFields={form && version > 0 ? form.fields : []}
            error={saving.problemAt('fields') && t('form.needsQuestion')}
            scroll={scroll}
            onChange={(fields, opened) => edits.change({fields}, opened)}
          />
        </View>
        {form && <DiscardButton form={form} discard={saving.discard} />}
      </View>
      {form && saving.brokenRules.length > 0 && (
        <BrokenRulesDialog form={form} saving={saving} />
      )}
      <LeaveGuard unsaved={edited} />
    </InnerScreen>
  );
}
