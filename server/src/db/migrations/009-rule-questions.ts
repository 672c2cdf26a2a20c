import {
  followQuestion,
  questionsMeant,
  withOptionIds,
  type AlertRule,
  type Field,
  type FormHistory,
} from '@crewline/domain';
import {sql, type Kysely, type Migration} from 'kysely';

const COLUMNS = `
alter table alert_rules
  add column field_label text,
  add column follows jsonb not null default '[]',
  add column deleted boolean not null default false;
`;

interface StoredForm extends Pick<FormHistory, 'id' | 'status'> {
  draft: Field[] | null;
  /** Oldest first. */
  versions: Field[][];
}

/** Reads a form's versions as if each had been saved through the API today. */
async function addOptionIds(
  db: Kysely<unknown>,
  {id, status, draft, versions}: StoredForm,
): Promise<FormHistory> {
  let live: Field[] | undefined;
  let publishedFields: Field[] = [];
  for (const [index, stored] of versions.entries()) {
    live = withOptionIds(stored, live, live);
    publishedFields = [...live, ...publishedFields];
    if (!live.some(({optionIds}) => optionIds)) continue;
    await sql`update template_versions
      set content = jsonb_set(content, '{fields}', ${JSON.stringify(live)})
      where template_id = ${id} and version = ${index + 1}`.execute(db);
  }
  const edits = draft && withOptionIds(draft, live, live);
  await sql`update templates
    set draft = jsonb_set(draft, '{fields}', ${JSON.stringify(edits)})
    where id = ${id} and draft is not null`.execute(db);
  return {
    id,
    status,
    fields: live ?? edits ?? [],
    unpublished: edits && {fields: edits},
    publishedFields,
  };
}

/** A rule on any form that was matching different questions becomes one rule for each, so that no alert stops unseen. */
async function tieToQuestions(
  db: Kysely<unknown>,
  rule: AlertRule,
  forms: FormHistory[],
): Promise<void> {
  const [first = null, ...others] = questionsMeant(rule, forms).sort();
  for (const label of [first, ...others]) {
    const {condition, fieldLabel, follows} = followQuestion(
      {...rule, fieldLabel: label},
      forms,
    );
    await sql`insert into alert_rules (id, condition, field_label, follows,
        org_id, template_id, priority, channels, recipient_member_ids, recipient_roles, active)
      select ${label === first ? rule.id : crypto.randomUUID()},
        ${JSON.stringify(condition)}, ${fieldLabel}, ${JSON.stringify(follows)},
        org_id, template_id, priority, channels, recipient_member_ids, recipient_roles, active
      from alert_rules where id = ${rule.id}
      on conflict (id) do update
        set (condition, field_label, follows) = (excluded.condition, excluded.field_label, excluded.follows)`.execute(
      db,
    );
  }
}

export const ruleQuestions: Migration = {
  async up(db) {
    await sql.raw(COLUMNS).execute(db);
    const organisations = await sql<{
      id: string;
    }>`select id from organisations`.execute(db);
    for (const {id} of organisations.rows) {
      const stored = await sql<StoredForm>`
        select id, status, draft -> 'fields' as draft,
          (select coalesce(jsonb_agg(content -> 'fields' order by version), '[]')
            from template_versions where template_id = templates.id) as versions
        from templates where org_id = ${id} order by id`.execute(db);
      const forms = [];
      for (const form of stored.rows) forms.push(await addOptionIds(db, form));

      const rules = await sql<AlertRule>`
        select id, template_id as "templateId", condition
        from alert_rules where org_id = ${id} order by position`.execute(db);
      for (const rule of rules.rows) await tieToQuestions(db, rule, forms);
    }
  },
};
