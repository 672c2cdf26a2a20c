import {fieldSchema, LIMITS, type TemplateContent} from '@crewline/domain';
import {useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Dialog} from '../../../components/dialogs/Dialog';
import {LeaveDialog} from '../../../components/dialogs/LeaveGuard';
import {SelectField} from '../../../components/inputs/SelectField';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {TextField} from '../../../components/inputs/TextField';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';
import {dotted, toggled} from '../../../lib/lists';
import {FilingSwitch} from '../components/FilingSwitch';
import {followsAnyFlag, hasFlags, withAdded} from '../outline/followUps';
import {emptyHeadings} from '../outline/rows';
import {FlagSettings} from '../questions/FlagSettings';
import {OptionsBox} from '../questions/TypeSettings';
import {useTypedField} from '../questions/useTypedField';
import {checksOf, failureQuestions, isTooLong, limitOf} from './checksOf';
import {readChecklist} from './readChecklist';

/** A longer paste cannot fit on a form, so it is refused unread. */
const MOST_CHARACTERS = 2 * LIMITS.fieldsPerForm * LIMITS.label;
const QUOTED_CHARACTERS = 30;

interface PasteDialogProps {
  form: TemplateContent;
  onChange(parts: Partial<TemplateContent>): void;
  onClose(): void;
}

export function PasteDialog({
  form,
  onChange,
  onClose,
}: PasteDialogProps): ReactNode {
  const {t} = useTranslation('builder');
  const {fields, icon = 'form'} = form;
  const isFirst = fields.length === 0;
  const [blank] = useState(() =>
    fieldSchema.parse({
      key: 'pasted',
      label: t('paste.list'),
      type: 'singleChoice',
      required: true,
      options: [t('paste.pass'), t('paste.fail'), t('paste.notApplicable')],
      flagged: [t('paste.fail')],
      advice: t('paste.advice'),
    }),
  );
  const typing = useTypedField(blank);
  const [paste, setPaste] = useUnsavedState('paste', {
    text: '',
    /** The lines whose reading as a heading or a check the admin has corrected. */
    corrected: [] as number[],
    asksWhy: true,
    filesItself: true,
  });
  const change = (part: Partial<typeof paste>): void =>
    setPaste({...paste, ...part});
  const [wasRefused, setWasRefused] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const box = useRef<TextInput>(null);

  const {text, corrected} = paste;
  const isHuge = text.length > MOST_CHARACTERS;
  const read = useMemo(
    () => (isHuge ? [] : readChecklist(text)),
    [isHuge, text],
  );
  const lines = read.map((line, place) => ({
    ...line,
    isHeading: line.isHeading !== corrected.includes(place),
  }));
  const headings = lines.flatMap(({isHeading}, place) =>
    isHeading ? place : [],
  );
  const unused = emptyHeadings(lines);
  const count = lines.length - headings.length;
  const sections = headings.length - unused.length;

  const canFail = typing.field === undefined || hasFlags(typing.field);
  const mayAskWhy = canFail && !fields.some(followsAnyFlag);
  const [whyQuestions] = useState(() =>
    failureQuestions({wrong: t('paste.wrong'), photos: t('paste.photos')}),
  );
  const followUps = mayAskWhy && paste.asksWhy ? whyQuestions : [];

  function findProblem(): string | undefined {
    const room = LIMITS.fieldsPerForm - fields.length - followUps.length;
    if (isHuge || count > room)
      return t('paste.tooMany', {
        limit: LIMITS.fieldsPerForm,
        room: Math.max(room, 0),
      });
    const long = lines.find(isTooLong);
    if (long)
      return t('paste.tooLong', {
        start: long.text.slice(0, QUOTED_CHARACTERS),
        limit: limitOf(long),
      });
    return count === 0 ? t('paste.empty') : undefined;
  }
  const problem = findProblem();

  function add(): void {
    if (problem) {
      setWasRefused(true);
      box.current?.focus();
      return;
    }
    const model = typing.finish();
    if (!model) return;
    onChange({
      fields: [...withAdded(fields, checksOf(lines, model)), ...followUps],
      ...(isFirst && canFail && {filesItself: paste.filesItself}),
      ...(isFirst && icon === 'form' && {icon: 'checklist'}),
    });
    onClose();
  }

  return (
    <Dialog
      title={t('paste.title')}
      onDismiss={
        text.trim() || typing.edited ? () => setLeaving(true) : onClose
      }
      scrollRef={typing.scrollRef}
      footer={
        <Button
          className="grow"
          label={problem ? t('question.add') : t('paste.add', {count})}
          onPress={add}
        />
      }>
      <View ref={typing.anchor('page')} collapsable={false} className="gap-4">
        <TextField
          ref={box}
          multiline
          autoFocus
          label={t('paste.list')}
          placeholder={t('paste.placeholder')}
          hint={
            count > 0
              ? dotted(
                  t('paste.checks', {count}),
                  sections > 0 && t('paste.sections', {count: sections}),
                )
              : t('paste.hint')
          }
          error={wasRefused || isHuge || count > 0 ? problem : undefined}
          value={text}
          onChangeText={typed => change({text: typed, corrected: []})}
        />
        {lines.length > 1 && (
          <SelectField
            label={t('paste.headings')}
            placeholder={t('question.none')}
            hint={
              unused.length > 0
                ? t('paste.unused', {
                    lines: unused.map(line => line.text).join(', '),
                  })
                : undefined
            }
            choices={lines.map((line, value) => ({
              value,
              label: line.text,
              detail: line.help,
            }))}
            chosen={headings}
            onPress={place => change({corrected: toggled(corrected, place)})}
          />
        )}
        <OptionsBox {...typing} />
        <FlagSettings {...typing} filesItself={form.filesItself} />
        {mayAskWhy && (
          <SwitchRow
            title={t('paste.asksWhy')}
            detail={t('paste.asksWhyHint')}
            value={paste.asksWhy}
            onChange={asksWhy => change({asksWhy})}
          />
        )}
        {isFirst && canFail && (
          <FilingSwitch
            canFail
            priority={form.defaultPriority}
            value={paste.filesItself}
            onChange={filesItself => change({filesItself})}
          />
        )}
      </View>
      {leaving && (
        <LeaveDialog onLeave={onClose} onStay={() => setLeaving(false)} />
      )}
    </Dialog>
  );
}
