import {addDays, dayIn, instantIn} from '@crewline/domain';
import {expect, onTestFinished, test} from 'vitest';
import {DEMO_LOGINS} from '../../dev/logins';
import {pass, settled} from '../../server/test/alerts/story';
import {signInToDemo} from '../support/demo';
import {ok} from '../support/http';
import {startTestServer} from '../support/server';
import {restoreFixture} from './fixture';

const ZONE = 'Pacific/Auckland';
const MANY = 100;

const member = (name: string) =>
  `(select id from members where name = '${name}')`;
const unit = (name: string) => `(select id from units where name = '${name}')`;

interface OldRecords {
  count: number;
  status?: string;
  priority?: string;
  /** By default, Crew 4 wrote it and holds it. */
  from?: string;
  at?: string;
  handler?: string;
  /** Its row in `chases`, and how its email to the leader stands. */
  chase?: {hasEnded: boolean; email: string};
}

const KINDS = {
  unanswered: {count: MANY, chase: {hasEnded: true, email: 'failed'}},
  handlerLeft: {count: MANY, status: 'acknowledged', handler: 'Claire Dunn'},
  siteMoved: {
    count: MANY,
    status: 'escalated',
    priority: 'medium',
    at: 'Central Region',
  },
  siteArchived: {
    count: 5,
    from: 'Old Site',
    at: 'Old Site',
    chase: {hasEnded: true, email: 'sent'},
  },
  chaseOff: {
    count: 5,
    priority: 'high',
    chase: {hasEnded: false, email: 'failed'},
  },
  quiet: {count: 5, status: 'acknowledged', handler: 'Jo Park'},
  running: {count: 1, chase: {hasEnded: false, email: 'pending'}},
} satisfies Record<string, OldRecords>;
type Kind = keyof typeof KINDS;

/** The first of its kind. */
function idOf(kind: string): string {
  return `${Object.keys(KINDS).indexOf(kind)}0000000-0000-4000-8000-000000000001`;
}

/** Rows as 1.0.0 left them a year ago, or for the running chase a minute ago. */
function insert([kind, records]: [string, OldRecords]): string {
  const {
    count,
    status = 'submitted',
    priority = 'critical',
    handler,
    chase,
  } = records;
  const prefix = idOf(kind).slice(0, -12);
  const ofKind = `from submissions where id::text like '${prefix}%'`;
  const at = `'${kind === 'running' ? 2027 : 2026}-01-08T00:00Z'`;
  const stored = `
    insert into submissions (id, org_id, template_id, template_version, content_hash, answers, author_id, origin_unit_id,
      unit_id, handler_id, waiting_since, status, priority, created_at, filled_at, submitted_at, updated_at)
    select ('${prefix}' || lpad(n::text, 12, '0'))::uuid, org_id, template_id, template_version, content_hash, '{}',
      ${member('Tama Reed')}, ${unit(records.from ?? 'Crew 4')}, ${unit(records.at ?? 'Crew 4')},
      ${handler ? `${member(handler)}, null` : `null, ${at}`}, '${status}', '${priority}', ${at}, ${at}, ${at}, ${at}
    from (select * from submissions limit 1) model, generate_series(1, ${count}) n;`;
  if (!chase) return stored;
  return `${stored}
    insert into chases select id, org_id, ${at}, priority, 0, ${chase.hasEnded ? 50 : null} ${ofKind};
    update submissions set overdue = ${chase.hasEnded} where id in (select id ${ofKind});
    insert into deliveries (id, org_id, submission_id, member_id, unit_id, occasion, kind, channel, priority, state, cause, at, due_at)
    select gen_random_uuid(), org_id, id, ${member('Jo Park')}, unit_id, 0, 'arrival', 'email', priority, '${chase.email}',
      ${chase.email === 'failed' ? "'unreachable'" : null}, ${at}, ${at} ${ofKind};`;
}

test('after an upgrade, old records reach people only in the morning message, until something happens to them', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await restoreFixture(
    server,
    new URL('fixtures/1.0.0.json.br', import.meta.url),
    `update submissions set status = 'closed', waiting_since = null;
    update organisations set chase_high_seconds = null;
    update members set language = 'en', active = name <> 'Claire Dunn';
    insert into units (org_id, parent_id, name, archived) select org_id, id, 'Old Site', true from units where name = 'Crew 4';
    ${Object.entries(KINDS).map(insert).join('')}
    insert into status_events (id, submission_id, action, from_status, to_status, priority, by_member_id, at)
    select gen_random_uuid(), id, 'escalate', 'submitted', status, priority, ${member('Jo Park')}, updated_at
    from submissions where status = 'escalated'`,
  );
  const upgradedOn = dayIn(ZONE, +server.clock.now());
  const as = async (login: string) => (await signInToDemo(server, login)).org;
  const detailOf = async (kind: Kind) =>
    ok((await as(DEMO_LOGINS.admin)).get(`/submissions/${idOf(kind)}`));
  const people: Record<'id' | 'name' | 'email' | 'phone', string>[] = (
    await ok((await as(DEMO_LOGINS.admin)).get('/members'))
  ).items;

  /** Every email and text since the last call, as whom it went to and what it was about. */
  function sent(): string[] {
    return [server.mailer, server.smsSender]
      .flatMap(sender =>
        sender.sent.splice(0).map(({to, text}) => {
          const {name} = people.find(one =>
            [one.email, one.phone].includes(to),
          )!;
          const counts = text.match(/\d+ (earlier )?serious/g)?.join(', ');
          const kind = Object.keys(KINDS).find(one => text.includes(idOf(one)));
          return `${name}: ${counts ?? kind}`;
        }),
      )
      .sort();
  }
  const morningOf = (day: number) =>
    instantIn(ZONE, addDays(upgradedOn, day), 7);
  async function sentOn(day: number): Promise<string[]> {
    server.clock.advance({
      seconds: (morningOf(day) - +server.clock.now()) / 1000,
    });
    await pass(server, {minutes: 180});
    return sent();
  }
  async function leaderActs(kind: Kind, action: string): Promise<void> {
    const event = {
      id: crypto.randomUUID(),
      action,
      fromUnitId: (await detailOf(kind)).unitId,
    };
    await ok(
      (await as(DEMO_LOGINS.leader)).post(
        `/submissions/${idOf(kind)}/events`,
        event,
      ),
    );
    await settled(server);
  }

  await settled(server);
  expect(sent()).toEqual(['Jo Park: running']);
  await pass(server, {minutes: 5});
  expect(sent()).toEqual([
    'Jo Park: running',
    'Ravi Nair: running',
    'Ravi Nair: running',
  ]);
  await leaderActs('running', 'acknowledge');

  const nextAlert = {
    at: new Date(morningOf(1)).toISOString(),
    unitName: 'Crew 4',
    memberNames: ['Jo Park'],
  };
  expect(await detailOf('unanswered')).toMatchObject({
    overdue: true,
    nextAlert,
  });
  expect(await detailOf('handlerLeft')).toMatchObject({
    waiting: true,
    reassignments: [{kind: 'released', inherited: true}],
    nextAlert,
  });
  expect(await detailOf('siteMoved')).toMatchObject({
    waiting: true,
    unitName: 'North Region',
  });
  const needsAction = await ok(
    (await as(DEMO_LOGINS.leader)).get(
      '/submissions?view=needsAction&status=acknowledged&limit=100',
    ),
  );
  expect(needsAction.items).toHaveLength(MANY);

  const waiting = `${2 * MANY + 10} earlier serious`;
  expect(await sentOn(1)).toEqual([`Jo Park: ${waiting}`]);
  for (const day of [2, 3]) expect(await sentOn(day)).toEqual([]);
  expect(await sentOn(4)).toEqual([
    `Jo Park: ${waiting}`,
    `Ravi Nair: ${waiting}`,
  ]);
  for (const day of [5, 6]) expect(await sentOn(day)).toEqual([]);
  expect(await sentOn(8)).toEqual([
    `Jo Park: ${waiting}, 6 serious`,
    `Mere Hall: ${waiting}`,
    `Ravi Nair: ${waiting}`,
  ]);
  expect(
    await server.database.db
      .selectFrom('deliveries')
      .select('submissionId')
      .distinct()
      .where('at', '>', '2027-01-08T00:01:17Z')
      .where('submissionId', 'is not', null)
      .execute(),
  ).toEqual([{submissionId: idOf('running')}]);

  await leaderActs('unanswered', 'escalate');
  expect(sent()).toEqual(Array(2).fill('Ravi Nair: unanswered'));
  await pass(server, {minutes: 5});
  expect(sent()).toEqual(Array(2).fill('Mere Hall: unanswered'));

  const leader = people.find(({name}) => name === 'Jo Park')!;
  await ok(
    (await as(DEMO_LOGINS.admin)).patch(`/members/${leader.id}`, {
      active: false,
    }),
  );
  await settled(server);
  expect(sent()).toContain('Ravi Nair: quiet');
}, 120_000);
