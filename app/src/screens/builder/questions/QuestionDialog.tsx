import {FIELD_TYPES, fitsLength, LIMITS, type Field} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Dialog} from '../../../components/dialogs/Dialog';
import {LeaveDialog} from '../../../components/dialogs/LeaveGuard';
import {showToast} from '../../../components/feedback/Toasts';
import {SelectField} from '../../../components/inputs/SelectField';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {TextField} from '../../../components/inputs/TextField';
import {withCopy, withField} from '../fieldKeys';
import {strandedBy} from '../outline/followUps';
import {withoutFields} from '../outline/rows';
import {ConfirmEditDialog} from './ConfirmEditDialog';
import {FlagSettings} from './FlagSettings';
import {ShowIfSettings} from './ShowIfSettings';
import {TypeSettings} from './TypeSettings';
import {useTypedField} from './useTypedField';

type Intent = 'keep' | 'duplicate' | 'remove';

interface QuestionDialogProps {
  field: Field;
  fields: readonly Field[];
  /** Those of the version in use. */
  liveFields: readonly Field[];
  filesItself: boolean | undefined;
  onChange(fields: Field[]): void;
  onClose(): void;
}

export function QuestionDialog({
  field,
  fields,
  liveFields,
  filesItself,
  onChange,
  onClose,
}: QuestionDialogProps): ReactNode {
  const {t} = useTranslation(['builder', 'common']);
  const place = fields.findIndex(({key}) => key === field.key);
  const isNew = place < 0;
  const above = isNew ? fields : fields.slice(0, place);
  const live = liveFields.find(({key}) => key === field.key);
  const typing = useTypedField(field, live, above);
  const {typed, change, box} = typing;
  const [leaving, setLeaving] = useState(false);
  const [asking, setAsking] = useState<{intent: Intent; question: Field}>();

  const outcomeOf = (intent: Intent, question: Field): Field[] =>
    intent === 'remove'
      ? withoutFields(fields, [question])
      : withField(fields, question, liveFields);

  function duplicated(all: Field[]): Field[] {
    const {key, label} = all[place] ?? field;
    const marked = t('copy.name', {name: label});
    const longer = withCopy(
      all,
      key,
      fitsLength(marked, LIMITS.label) ? marked : label,
    );
    if (longer.length > LIMITS.fieldsPerForm) {
      showToast(t('questions.full', {limit: LIMITS.fieldsPerForm}), 'error');
      return all;
    }
    showToast(
      t(longer.length - all.length > 1 ? 'copy.withFollowUps' : 'copy.added'),
    );
    return longer;
  }

  function apply(intent: Intent, all: Field[]): void {
    onChange(intent === 'duplicate' ? duplicated(all) : all);
    onClose();
  }

  function finish(intent: 'keep' | 'duplicate'): void {
    const question = typing.finish();
    if (!question) return;
    if (!typing.edited && intent === 'keep') return onClose();
    const after = outcomeOf(intent, question);
    if (strandedBy(fields, after).length > 0) setAsking({intent, question});
    else apply(intent, after);
  }

  return (
    <Dialog
      title={t(isNew ? 'question.new' : 'question.edit')}
      onDismiss={typing.edited ? () => setLeaving(true) : onClose}
      scrollRef={typing.scrollRef}
      footer={
        <>
          {!isNew && (
            <>
              <Button
                fill="page"
                tone="error"
                className="grow"
                label={t('common:actions.remove')}
                onPress={() => setAsking({intent: 'remove', question: field})}
              />
              <Button
                fill="tint"
                className="grow"
                label={t('copy.question')}
                onPress={() => finish('duplicate')}
              />
            </>
          )}
          <Button
            className="grow"
            label={t(isNew ? 'question.add' : 'common:actions.done')}
            onPress={() => finish('keep')}
          />
        </>
      }>
      <View ref={typing.anchor('page')} collapsable={false} className="gap-4">
        <TextField
          multiline
          compact
          autoFocus={isNew}
          placeholder={t('question.labelPlaceholder')}
          {...box('label')}
        />
        <SelectField
          label={t('question.type')}
          hint={
            live && live.type !== typed.type ? t('question.retyped') : undefined
          }
          choices={FIELD_TYPES.map(value => ({
            value,
            label: t(`type.${value}`),
          }))}
          chosen={typed.type}
          onPress={type => change({type})}
        />
        <TypeSettings {...typing} />
        <FlagSettings {...typing} filesItself={filesItself} />
        <SwitchRow
          title={t('question.required')}
          detail={t(
            typed.showIf ? 'question.requiredIfShown' : 'question.requiredHint',
          )}
          value={typed.required}
          onChange={required => change({required})}
        />
        <ShowIfSettings {...typing} above={above} />
        <TextField
          multiline
          compact
          placeholder={t('question.helpPlaceholder')}
          {...box('help')}
        />
        <TextField
          placeholder={t('question.none')}
          hint={t('question.sectionHint')}
          {...box('section')}
        />
        {typed.section.trim() !== '' && (
          <TextField
            multiline
            compact
            placeholder={t('question.none')}
            {...box('sectionHelp')}
          />
        )}
      </View>
      {leaving && (
        <LeaveDialog onLeave={onClose} onStay={() => setLeaving(false)} />
      )}
      {asking && (
        <ConfirmEditDialog
          before={fields}
          after={outcomeOf(asking.intent, asking.question)}
          removed={asking.intent === 'remove' ? field : undefined}
          onConfirm={all => apply(asking.intent, all)}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </Dialog>
  );
}
