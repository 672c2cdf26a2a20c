import {
  EXAMPLE_IDS,
  exampleForm,
  isConfidentialExample,
  type Channel,
  type ExampleId,
  type NewAlertRule,
} from '@crewline/domain';
import {createOrganisation} from '../../server/src/accounts/createOrganisation';
import {DEMO_PASSWORD} from '../logins';
import {
  emailOf,
  ORGANISATION,
  PEOPLE,
  PERSON_IDS,
  UNITS,
  type PersonId,
  type UnitName,
} from './cast';
import type {Stage} from './stage';

/** Nobody has a device during the history, so a push would only leave a failed delivery. */
const HISTORY_CHANNELS: Channel[] = ['email', 'sms'];
const ALL_CHANNELS: Channel[] = ['email', 'sms', 'push'];

const RULES: (Omit<NewAlertRule, 'channels'> & {form?: ExampleId})[] = [
  {
    condition: {kind: 'priorityAtLeast', value: 'medium'},
    priority: 'medium',
    recipientRoles: ['leader'],
  },
  {
    condition: {kind: 'priorityAtLeast', value: 'critical'},
    priority: 'critical',
    recipientRoles: ['leader', 'manager'],
  },
  {
    form: 'hazard',
    condition: {kind: 'equals', fieldKey: 'danger', value: 'yes'},
    priority: 'high',
    recipientRoles: ['leader'],
  },
  {
    form: 'nearMiss',
    condition: {kind: 'equals', fieldKey: 'potential', value: 'Fatal'},
    priority: 'high',
    recipientRoles: ['leader'],
  },
  {
    form: 'injury',
    condition: {kind: 'equals', fieldKey: 'treatment', value: 'Hospital'},
    priority: 'critical',
    recipientRoles: ['leader'],
  },
  {
    condition: {kind: 'flagged'},
    priority: 'medium',
    recipientRoles: ['leader'],
  },
  {
    form: 'preStart',
    condition: {kind: 'equals', fieldKey: 'safe', value: 'no'},
    priority: 'high',
    recipientRoles: ['leader'],
  },
  {
    form: 'wellbeing',
    condition: {kind: 'scaleAtMost', fieldKey: 'feeling', value: 2},
    priority: 'high',
    recipientRoles: ['leader'],
  },
];

export interface DemoOrganisation {
  id: string;
  units: Map<UnitName, string>;
  forms: Map<ExampleId, string>;
  switchOnPush(): Promise<void>;
}

async function accept(
  stage: Stage,
  person: PersonId,
  code: string,
): Promise<void> {
  const details = {
    name: PEOPLE[person].name,
    phone: `021 555 0${100 + PERSON_IDS.indexOf(person)}`,
    password: DEMO_PASSWORD,
  };
  stage.tokens.set(
    person,
    await stage.call(person, 'POST', `/invites/${code}/accept`, details),
  );
}

/** Does what an operator and the first admin would: units, invites, forms and alert rules. */
export async function setUpOrganisation(
  stage: Stage,
): Promise<DemoOrganisation> {
  const {orgId, inviteCode} = await createOrganisation(stage, {
    ...ORGANISATION,
    email: emailOf('alex'),
  });
  await accept(stage, 'alex', inviteCode);
  const post = async (path: string, body: object): Promise<string> =>
    (
      await stage.call<{id: string}>(
        'alex',
        'POST',
        `/orgs/${orgId}${path}`,
        body,
      )
    ).id;
  const patch = (path: string, body: object): Promise<unknown> =>
    stage.call('alex', 'PATCH', `/orgs/${orgId}${path}`, body);

  const units = new Map<UnitName, string>();
  for (const [name, parent] of Object.entries(UNITS)) {
    const parentId = parent && units.get(parent);
    units.set(name as UnitName, await post('/units', {name, parentId}));
  }

  for (const person of PERSON_IDS.slice(1)) {
    const {role, unit} = PEOPLE[person];
    await post('/invites', {
      email: emailOf(person),
      role,
      unitId: units.get(unit),
    });
    const [, code = ''] =
      /\/invite\/([\w-]+)/.exec(stage.mail.at(-1)?.text ?? '') ?? [];
    await accept(stage, person, code);
  }

  const forms = new Map<ExampleId, string>();
  for (const form of EXAMPLE_IDS) {
    const id = await post('/templates', {
      ...exampleForm(form, 'en'),
      unitIds: [units.get('HQ')],
      sendToUnitId: isConfidentialExample(form)
        ? units.get('People Team')
        : null,
    });
    await post(`/templates/${id}/publish`, {});
    forms.set(form, id);
  }

  const ruleIds: string[] = [];
  for (const {form, ...rule} of RULES) {
    const templateId = form && forms.get(form);
    ruleIds.push(
      await post('/alert-rules', {
        ...rule,
        templateId,
        channels: HISTORY_CHANNELS,
      }),
    );
  }
  await patch('', {chainChannels: HISTORY_CHANNELS, settingUp: false});

  return {
    id: orgId,
    units,
    forms,
    async switchOnPush() {
      for (const id of ruleIds)
        await patch(`/alert-rules/${id}`, {channels: ALL_CHANNELS});
      await patch('', {chainChannels: ALL_CHANNELS});
    },
  };
}
