import type {Field, TemplateContent} from '@crewline/domain';
import {sameJson} from '../../api/json';
import {
  agreeOn,
  differAt,
  fieldAt,
  mergeForms,
  PARTS,
  withTheirs,
  type Conflict,
} from './mergeForms';

/** An admin's copy of a form, which others may save under them at any time. */
export interface WorkingForm {
  /** What the edits started from. */
  base: TemplateContent;
  content: TemplateContent;
  /** Nothing is saved until a side has been chosen for each. */
  conflicts: Conflict[];
  /** Someone else's changes have been merged with these edits. */
  isMerged: boolean;
  /** A save with no reply yet. If it turns up, it is not someone else's. */
  sent?: TemplateContent;
}

export function unedited(saved: TemplateContent): WorkingForm {
  return {base: saved, content: saved, conflicts: [], isMerged: false};
}

/** The same edits, over the form as it is saved now. */
export function rebased(
  form: WorkingForm,
  saved: TemplateContent,
): WorkingForm {
  if (form.base === saved) return form;
  const {sent = form.base} = form;
  const base = PARTS.filter(part => agreeOn(part, sent, saved)).reduce(
    (so, part) => ({...so, [part]: sent[part]}),
    form.base,
  );
  const {content, conflicts} = mergeForms(base, form.content, saved);
  const earlier = form.conflicts.filter(
    conflict =>
      differAt(conflict, content, saved) &&
      !conflicts.some(other => sameJson(other, conflict)),
  );
  const differs = (from: TemplateContent): boolean =>
    PARTS.some(part => !agreeOn(part, from, saved));
  return {
    ...form,
    base: saved,
    content,
    conflicts: [...earlier, ...conflicts],
    isMerged: differs(content) && (form.isMerged || differs(base)),
  };
}

/** `opened` is a question as it was when its dialog opened, since it may have been changed behind that. */
export function edited(
  form: WorkingForm,
  parts: Partial<TemplateContent>,
  opened?: Field,
): WorkingForm {
  const content = {...form.content, ...parts};
  if (!opened || fieldAt(form.content, opened.key) === opened)
    return {...form, content};
  const fields = form.base.fields.map(field =>
    field.key === opened.key ? opened : field,
  );
  return {...form, content, base: {...form.base, fields}};
}

export function resolved(
  form: WorkingForm,
  conflict: Conflict,
  side: 'mine' | 'theirs',
): WorkingForm {
  const {base, content, conflicts} = form;
  return {
    ...form,
    content: side === 'mine' ? content : withTheirs(conflict, content, base),
    conflicts: conflicts.filter(other => other !== conflict),
  };
}
