import {randomUUID} from 'node:crypto';
import {addDays, CHANNELS, dayIn, TASK_ACTIONS} from '@crewline/domain';
import {expect} from 'vitest';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import {reportOf} from '../../../test/support/organisation';
import {act} from '../alerts/story';
import {changeTask, giveTask} from '../tasks/steps';
import {
  fieldsWith,
  TIME_ZONE,
  whoMayAct,
  type Person,
  type Workplace,
} from './workplace';
import type {World} from './world';

/** Makes all its choices before it first waits, so that a seed always gives the same ones. */
type Step = (workplace: Workplace, world: World) => Promise<string>;

/** Most often someone who has a record or a task, or is next in line for one. */
function someone(workplace: Workplace, {pick}: World): Person {
  const {people, records, tasks, admin, site} = workplace;
  const handlers = people.filter(
    ({id}) =>
      records.some(({handlerId}) => handlerId === id) ||
      tasks.some(({ownerId}) => ownerId === id),
  );
  const likely = [
    ...people,
    ...whoMayAct(workplace, site),
    ...handlers,
    ...handlers,
    ...handlers,
  ];
  return pick(likely.filter(person => person !== admin));
}

export const report: Step = async (
  {people, form, site, wordings},
  {server, pick},
) => {
  const author = pick([...people, ...Array<Person>(8).fill(people.at(-1)!)]);
  const danger = pick(wordings);
  const [level, priority] = pick([
    ['Routine', 'low'],
    ['Worrying', 'medium'],
    ['Serious', 'high'],
    ['Serious', 'high'],
    [danger, 'critical'],
    [danger, 'critical'],
  ]);
  const {status, body} = await author.http.put(`/submissions/${randomUUID()}`, {
    ...reportOf(form, site, {level}, server.clock.now()),
    templateVersion: wordings.indexOf(danger) + 1,
  });
  if (status !== 403) expect(body.priority, level).toBe(priority);
  return `${author.name} reports ${level}: ${status}`;
};

const respond: Step = async (workplace, world) => {
  const record = world.pick(workplace.records);
  if (!record) return report(workplace, world);
  const action = world.pick([
    'acknowledge',
    'acknowledge',
    'take',
    'take',
    'escalate',
    'escalate',
    'close',
    'withdraw',
  ] as const);
  const by =
    action === 'withdraw'
      ? workplace.people.find(({id}) => id === record.authorId)!
      : world.pick(whoMayAct(workplace, record.unitId));
  const {status} = await act(by, record, action, {
    fromHandlerId: record.handlerId,
  });
  expect(status).toBeOneOf(by.active ? [200, 409] : [403]);
  return `${by.name} tries to ${action} ${record.id}: ${status}`;
};

function someDay({server, pick}: World): string {
  const today = dayIn(TIME_ZONE, server.clock.now().getTime());
  return addDays(today, pick([-5, 0, 1, 2, 4]));
}

const addTask: Step = async (workplace, world) => {
  const record = world.pick(workplace.records);
  if (!record) return report(workplace, world);
  const by = world.pick(whoMayAct(workplace, record.unitId));
  const owner = someone(workplace, world);
  const dueOn = someDay(world);
  const {status} = await giveTask(by, record, owner, {dueOn});
  expect(status).toBeOneOf([owner.active ? 201 : 422, 409]);
  return `${by.name} gives ${owner.name} a task on ${record.id} for ${dueOn}: ${status}`;
};

const workOnTask: Step = async (workplace, world) => {
  const task = world.pick(workplace.tasks);
  if (!task) return addTask(workplace, world);
  const record = workplace.records.find(({id}) => id === task.submissionId)!;
  const action = task.state === 'open' ? world.pick(TASK_ACTIONS) : 'reopen';
  const by =
    action === 'done'
      ? workplace.people.find(({id}) => id === task.ownerId)!
      : world.pick(whoMayAct(workplace, record.unitId));
  const terms = {
    ownerId: action === 'reassign' ? someone(workplace, world).id : null,
    dueOn: action === 'redate' ? someDay(world) : null,
  };
  const {status} = await changeTask(by, task, action, terms);
  expect(status).toBeOneOf([200, 409, 422]);
  return `${by.name} tries ${action} on task ${task.id} with ${JSON.stringify(terms)}: ${status}`;
};

const optOut: Step = async (workplace, world) => {
  const person = someone(workplace, world);
  const isOn = () => world.pick([true, false, false]);
  const optIn = {email: isOn(), sms: isOn(), push: isOn()};
  if (!person.active) return 'nothing';
  await ok(person.org.patch(`/members/${person.id}`, {optIn}));
  person.optIn = optIn;
  person.alwaysTookMail &&= optIn.email;
  return `${person.name} takes ${JSON.stringify(optIn)}`;
};

const spoilAddress: Step = async (workplace, world) => {
  const person = someone(workplace, world);
  Object.assign(person, {hasBadAddress: true, alwaysTookMail: false});
  return `${person.name}'s address is refused`;
};

const closeApp: Step = async (workplace, world) => {
  const person = someone(workplace, world);
  if (!person.active) return 'nothing';
  await (
    await connectLive(world.server, workplace.id, person, person.id)
  ).close();
  return `${person.name} turns push on and closes the app`;
};

const leaveOrReturn: Step = async (workplace, world) => {
  const person = someone(workplace, world);
  const active = !person.active;
  await ok(workplace.admin.org.patch(`/members/${person.id}`, {active}));
  person.active = active;
  return `${person.name} ${active ? 'returns' : 'leaves'}`;
};

const changeRole: Step = async (workplace, world) => {
  const person = someone(workplace, world);
  const unitId = world.pick([
    ...person.roles.keys(),
    world.pick([...workplace.parents.keys()]),
  ]);
  const role = world.pick(['worker', 'worker', 'leader', 'manager'] as const);
  const {status} = await workplace.admin.org.put(
    `/members/${person.id}/roles/${unitId}`,
    {role},
  );
  if (status === 200) person.roles.set(unitId, role);
  return `${person.name} becomes ${role} of ${unitId}: ${status}`;
};

const moveSite: Step = async ({admin, parents, site}, {pick}) => {
  const parentId = pick([...parents.keys()].filter(id => id !== site));
  const {status} = await admin.org.patch(`/units/${site}`, {parentId});
  if (status === 200) parents.set(site, parentId);
  return `the site moves under ${parentId}: ${status}`;
};

const archive: Step = async ({admin, parents, site}, {pick}) => {
  const unitIds = pick([[site], [site, parents.get(site)]]);
  for (const id of unitIds)
    await admin.org.patch(`/units/${id}`, {archived: true});
  return `${unitIds.join(' and ')} archived`;
};

const editRules: Step = async (workplace, world) => {
  const {admin, otherRuleIds} = workplace;
  const person = someone(workplace, world);
  const channels = [world.pick(CHANNELS)];
  if (otherRuleIds.length > 0 && world.pick([true, false])) {
    await ok(admin.org.delete(`/alert-rules/${otherRuleIds.pop()}`));
    return 'a rule is deleted';
  }
  const rule = {
    condition: {kind: 'always'},
    priority: 'low',
    channels,
    recipientMemberIds: [person.id],
  };
  const {status, body} = await admin.org.post('/alert-rules', rule);
  if (status === 201) otherRuleIds.push(body.id);
  return `a rule copies ${person.name} by ${channels[0]}: ${status}`;
};

const reword: Step = async ({admin, form, wordings}) => {
  const danger = `Peril number ${wordings.length}`;
  await ok(
    admin.org.patch(`/templates/${form.id}`, {fields: fieldsWith(danger)}),
  );
  await ok(admin.org.post(`/templates/${form.id}/publish`, {}));
  wordings.push(danger);
  return `the critical answer becomes "${danger}"`;
};

const switchChase: Step = async workplace => {
  const isChasing = !workplace.isChasing;
  const chaseSeconds = isChasing
    ? {high: 1800, critical: 300}
    : {high: null, critical: null};
  await ok(workplace.admin.org.patch('', {chaseSeconds}));
  workplace.isChasing = isChasing;
  return `the chase is switched ${isChasing ? 'on' : 'off'}`;
};

const resendAll: Step = async ({admin}) =>
  `${(await ok(admin.org.post('/deliveries/resend-all', {}))).count} resent`;

const reportOnText: Step = async ({people}, {server, pick}) => {
  const {name, phone} = pick(people);
  const type = pick(['1', '2', '16']);
  const text = server.smsSender.sent.findLast(({to}) => to === phone);
  if (!text) return 'nothing';
  await ok(
    server.anonymous.get(
      text.reportUrl.replace(server.url, '').replace('%d', type),
    ),
  );
  return `the carrier reports ${type} on ${name}'s last text`;
};

export const STEPS = [
  ...[report, respond, respond, respond, respond, respond],
  ...[optOut, optOut, spoilAddress, closeApp, reportOnText, resendAll],
  ...[leaveOrReturn, leaveOrReturn, changeRole, changeRole],
  ...[moveSite, moveSite, archive, editRules, reword, switchChase],
];

/** These go beside the others, so that a history has as many of those as it would without tasks. */
export const TASK_STEPS = [addTask, addTask, workOnTask];
