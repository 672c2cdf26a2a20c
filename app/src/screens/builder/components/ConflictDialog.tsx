import {hasWheel, writeNumber, type TemplateContent} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {Dialog} from '../../../components/dialogs/Dialog';
import {Fact} from '../../../components/layout/Fact';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {dotted} from '../../../lib/lists';
import type {FormEdits} from '../hooks/useFormEdits';
import {fieldAt, type Conflict, type Detail} from '../mergeForms';
import {sourceOf} from '../outline/followUps';
import {
  QuestionSummary,
  type QuestionSummaryProps,
} from '../questions/QuestionSummary';

function WholeQuestion({field, source}: QuestionSummaryProps): ReactNode {
  const {t} = useTranslation('builder');
  const language = useLanguage();
  const settings = dotted(
    ...field.options,
    ...(['min', 'max'] as const).map(limit => {
      const value = field[limit];
      return (
        value !== null &&
        `${t(`question.${limit}`)} ${writeNumber(value, language)}`
      );
    }),
    hasWheel(field.type) && t(`question.${field.dateInput}`),
  );
  return (
    <>
      <QuestionSummary field={field} source={source} />
      {settings !== '' && <Text variant="detail">{settings}</Text>}
      {(['advice', 'help', 'section', 'sectionHelp'] as const)
        .filter(part => field[part])
        .map(part => (
          <Text
            key={part}
            variant="detail">{`${t(`question.${part}`)}: ${field[part]}`}</Text>
        ))}
    </>
  );
}

function Side({
  conflict,
  form,
}: {
  conflict: Conflict;
  form: TemplateContent;
}): ReactNode {
  const {t} = useTranslation(['builder', 'common']);
  const chart = useOrgChart();
  const removed = <Text tone="soft">{t('conflict.removed')}</Text>;
  if (conflict.part === 'fields') {
    const field = fieldAt(form, conflict.key);
    return field ? (
      <WholeQuestion field={field} source={sourceOf(field, form.fields)} />
    ) : (
      removed
    );
  }
  const words: Record<Detail, string | undefined> = {
    name: form.name,
    description: form.description,
    defaultPriority: t(`common:priority.${form.defaultPriority}`),
    icon: t(`icon.${form.icon ?? 'form'}`),
    filesItself: t(form.filesItself ? 'filing.title' : 'filing.off'),
    sendToUnitId: form.sendToUnitId
      ? chart?.unit(form.sendToUnitId)?.name
      : t('conflict.ownUnit'),
  };
  return words[conflict.part] ? <Text>{words[conflict.part]}</Text> : removed;
}

interface ConflictDialogProps {
  conflict: Conflict;
  edits: FormEdits;
  onDismiss(): void;
}

export function ConflictDialog({
  conflict,
  edits,
  onDismiss,
}: ConflictDialogProps): ReactNode {
  const {t} = useTranslation('builder');
  const sides = [
    ['theirs', edits.base],
    ['mine', edits.content],
  ] as const;
  return (
    <Dialog
      title={t(`conflict.title.${conflict.part}`)}
      onDismiss={onDismiss}
      footer={sides.map(([side]) => (
        <Button
          key={side}
          fill="tint"
          className="grow"
          label={t(`conflict.keep.${side}`)}
          onPress={() => edits.resolve(conflict, side)}
        />
      ))}>
      {sides.map(([side, form]) => (
        <Fact
          key={side}
          label={t(`conflict.${side}`)}
          className="rounded-2xl bg-page p-3">
          <Side conflict={conflict} form={form} />
        </Fact>
      ))}
    </Dialog>
  );
}
