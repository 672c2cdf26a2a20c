import {
  contentOf,
  publishProblems,
  publishSchema,
  templateContentSchema,
  type AlertRule,
  type Template,
  type TemplateContent,
} from '@crewline/domain';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../../api/http/apiError';
import {showToast} from '../../../components/feedback/Toasts';
import {useTemplateChanges} from '../../../hooks/data/useTemplates';
import {useSave} from '../../../hooks/ui/useSave';
import {withoutSpentKeys} from '../fieldKeys';
import type {Part} from '../mergeForms';
import type {FormEdits} from './useFormEdits';
import type {RuleOffer} from './useOfferedRules';

/** In the screen's order. */
export const CHECKED_PARTS: Part[] = [
  'name',
  'description',
  'unitIds',
  'sendToUnitId',
  'fields',
];

const savingSchema = templateContentSchema
  .extend({publishing: publishSchema.optional()})
  .superRefine(({publishing, ...content}, context) => {
    if (!publishing) return;
    for (const [part, message] of Object.entries(publishProblems(content)))
      context.addIssue({code: 'custom', path: [part], message});
  });

export interface SavingEvents {
  onCreated(): void;
  /** It has been published or discarded. */
  onFinished(): void;
}

export interface FormSaving {
  saveDraft(): void;
  /** Confirms the broken rules that are on show. */
  publish(): void;
  /** Drops what has not been published: the edits, or else the whole form. */
  discard(seen: Template): Promise<void>;
  /** How many alert rules the next save adds. */
  newRules: number;
  busy: false | 'draft' | 'publish';
  /** A part's problem shows until that part is edited. */
  problemAt(part: Part): string | undefined;
  error: string | undefined;
  failure: unknown;
  /** A new form has been sent and not refused, so the server may have it. */
  mayExist: boolean;
  brokenRules: AlertRule[];
  keepRules(): void;
}

export function useFormSaving(
  form: Template | undefined,
  {newId, rules}: {newId: string; rules: RuleOffer},
  {content, unsaved, settle}: FormEdits,
  {onCreated, onFinished}: SavingEvents,
): FormSaving {
  const {t} = useTranslation('builder');
  const templates = useTemplateChanges();
  const [tried, setTried] = useState<{
    content: TemplateContent;
    as: 'draft' | 'publish';
  }>();
  const [brokenRules, setBrokenRules] = useState<AlertRule[]>([]);
  const [mayExist, setMayExist] = useState(false);
  const [finishes, setFinishes] = useState(0);

  // A render later, when the leave guard knows that the edits are saved.
  const finish = useEffectEvent(onFinished);
  useEffect(() => {
    if (finishes > 0) finish();
  }, [finishes]);

  async function create(checked: TemplateContent): Promise<Template> {
    setMayExist(true);
    const added = await templates
      .create({...checked, id: newId, alertRules: rules.sentWithForm})
      .catch(error => {
        if (isRefusal(error)) setMayExist(mayExist);
        throw error;
      });
    // After a lost reply, that gave the form as it was first sent.
    const saved = mayExist ? await templates.update(added.id, checked) : added;
    onCreated();
    return saved;
  }

  function store(checked: TemplateContent): Promise<Template> {
    if (!form) return create(checked);
    if (unsaved.length === 0) return Promise.resolve(form);
    const change = {
      ...Object.fromEntries(unsaved.map(part => [part, checked[part]])),
      seenAt: form.updatedAt,
    };
    return templates.update(form.id, change).catch(error => {
      if (
        !isRefusal(error) ||
        !Object.values(error.fields).includes('key_reused')
      )
        throw error;
      const fields = withoutSpentKeys(checked.fields, error.fields);
      return templates.update(form.id, {...change, fields});
    });
  }

  async function publish(
    {id, updatedAt: seenAt}: Template,
    confirmRuleIds: string[],
  ): Promise<void> {
    try {
      const {version} = await templates.publish(id, {confirmRuleIds, seenAt});
      setBrokenRules([]);
      showToast(t('form.published', {version}));
      setFinishes(finishes + 1);
    } catch (error) {
      if (!isRefusal(error) || !error.details.rules) throw error;
      setBrokenRules(error.details.rules);
    }
  }

  const save = useSave({
    schema: savingSchema,
    async send({publishing, ...checked}) {
      const saved = await settle(store(checked));
      await rules.complete();
      if (publishing) await publish(saved, publishing.confirmRuleIds);
      else showToast(t('form.saved'));
    },
  });

  return {
    saveDraft() {
      setTried({content, as: 'draft'});
      save.submit(content);
    },
    publish() {
      setTried({content, as: 'publish'});
      save.submit({
        ...content,
        publishing: {confirmRuleIds: brokenRules.map(({id}) => id)},
      });
    },
    async discard(seen) {
      const {id, version, updatedAt: seenAt} = seen;
      await settle<unknown>(
        version > 0
          ? templates.update(id, {...contentOf(seen), seenAt})
          : templates.remove(id, seenAt),
      );
      setFinishes(finishes + 1);
    },
    newRules: rules.chosen.length,
    busy: save.busy && tried !== undefined && tried.as,
    problemAt: part =>
      content[part] === tried?.content[part] ? save.problemAt(part) : undefined,
    error: save.errorBeyond(...CHECKED_PARTS),
    failure: save.failure,
    mayExist,
    brokenRules,
    keepRules: () => setBrokenRules([]),
  };
}
