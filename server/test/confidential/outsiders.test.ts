import {randomUUID} from 'node:crypto';
import {CHANNELS, dayIn, ROLES, type Role} from '@crewline/domain';
import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {makeJpeg, uploadSmallCopy} from '../../../test/support/images';
import {connectLive, type LiveClient} from '../../../test/support/live';
import {reportOf, type TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {act, addRule, detailOf, pass, settled} from '../alerts/story';
import {setUpRouteTable} from '../http/routeTable';
import {choice, pick} from '../lists/randomWorld';
import {answersTo, listRoutes, probesOf, type Probe} from './everyRoute';

const RUNS = Number(process.env.OUTSIDER_RUNS ?? 2);
const SEED = Number(process.env.OUTSIDER_SEED ?? 1);
const WORD = 'intimidation';
const DAY_MS = 24 * 3600_000;

const {routes, beforeRoutes} = listRoutes();
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({beforeRoutes, textReplyKey: randomUUID()});
  // Early in the organisation's day, so that "today" stays the same.
  server.clock.advance({hours: 37 - new Date().getUTCHours()});
});
afterAll(() => server.stop());

const role = fc.constantFrom(...ROLES);
const plans = fc.record({
  parent: choice,
  people: fc.array(
    fc.array(fc.tuple(role, choice), {minLength: 1, maxLength: 2}),
    {minLength: 2, maxLength: 2},
  ),
  ruleRoles: fc.uniqueArray(role),
  priority: fc.constantFrom('high', 'critical'),
  sentFor: choice,
  steps: fc.shuffledSubarray(
    ['comment', 'acknowledge', 'escalate', 'close', 'withdraw'] as const,
    {minLength: 2},
  ),
});
type Plan = typeof plans extends fc.Arbitrary<infer Value> ? Value : never;

/** An organisation at work, with a People team, and all that a report for that team needs. */
async function setScene(plan: Plan, confidential: boolean) {
  const {company, table} = await setUpRouteTable(server);
  const {units, admin, addPerson, addUnit} = company;
  const board = await addUnit('Board');
  const parentId = pick([null, units.hq, board], plan.parent);
  const team = await addUnit('People', parentId);
  const payroll = await addUnit('Payroll', team);
  const unitIds = [...Object.values(units), board, team, payroll];

  // Her texts fail, and her second role puts her among those whom the region's admin looks after.
  const confidant = await addPerson(
    'Dana Ruiz',
    [
      ['manager', team],
      ['worker', units.crew],
    ],
    {phone: null},
  );
  const author = await addPerson('Quinn Adair', [
    ['worker', confidential ? units.crew : team],
  ]);
  const outsiders = [
    company.leader,
    await addPerson('Claire Dunn', [['admin', units.region]]),
  ];
  for (const wanted of plan.people) {
    const held = new Map(wanted.map(([one, at]) => [pick(unitIds, at), one]));
    const roles = [...held].map(([unitId, one]): [Role, string] => [
      [team, parentId].includes(unitId) ? 'worker' : one,
      unitId,
    ]);
    outsiders.push(await addPerson(`Person ${outsiders.length}`, roles));
  }

  const form = await company.addForm({
    name: 'Speak up',
    unitIds: confidential ? [units.hq] : [team],
    sendToUnitId: confidential ? team : null,
    fields: [
      {key: 'what', label: 'What happened?', type: 'longText'},
      {key: 'photos', label: 'Photos', type: 'photo'},
    ],
  });
  await addRule(company, {
    templateId: form.id,
    priority: plan.priority,
    channels: [...CHANNELS],
    recipientRoles: plan.ruleRoles,
    recipientMemberIds: confidential ? outsiders.map(({id}) => id) : [admin.id],
  });
  await ok(admin.org.patch('', {chaseSeconds: {high: 60, critical: 60}}));
  await settled(server);

  const [id, photo, taskId] = [randomUUID(), randomUUID(), randomUUID()];
  const usual = (route: string): string =>
    Object.values(table[route]!.params!)[0]!;
  const nowMs = server.clock.now().getTime();
  const probes = probesOf(routes, table, {
    orgId: company.id,
    ids: new Map([
      [usual('GET ~/submissions/:id'), id],
      [usual('GET ~/tasks/:id'), taskId],
      [usual('GET /media/:key'), photo],
      [usual('GET /media/:key/full'), photo],
      [company.worker.id, confidant.id],
    ]),
    values: {
      q: [WORD, 'quinn', 'speak', '#2'],
      unitId: [team, units.hq, units.crew],
      originUnitId: [team, units.crew],
      templateId: [form.id],
      authorId: [author.id],
      handlerId: [confidant.id],
      submissionId: [id],
      from: [dayIn('UTC', nowMs - DAY_MS)],
      to: [dayIn('UTC', nowMs + DAY_MS)],
      // A full page gives a cursor if anything follows it, and each answer's own is compared.
      limit: ['1'],
      cursor: [],
      size: ['small'],
      signature: [],
      type: [],
    },
  });

  return {
    ...{company, confidant, author, outsiders, probes, id, photo, taskId},
    async report(): Promise<void> {
      const full = await makeJpeg({width: 640});
      const photos = [await uploadSmallCopy(author, company.id, full, photo)];
      const unitId = confidential ? pick(unitIds, plan.sentFor) : team;
      const body = reportOf(
        form,
        unitId,
        {what: WORD, photos},
        server.clock.now(),
      );
      await ok(author.http.put(`/submissions/${id}`, body));
    },
    giveTask: ({id: ownerId}: TestPerson) =>
      ok(
        confidant.org.put(`/submissions/${id}/tasks/${taskId}`, {
          text: 'Fit a guard',
          ownerId,
          dueOn: '2020-01-06',
        }),
      ),
    /** Some of these are refused, as the record's status decides. */
    async takeStep(step: Plan['steps'][number]): Promise<void> {
      if (step !== 'comment') {
        const by = step === 'withdraw' ? author : confidant;
        await act(by, await detailOf(company, {id}), step, {note: WORD});
        return;
      }
      for (const {org} of [confidant, author])
        await org.post(`/submissions/${id}/comments`, {
          id: randomUUID(),
          text: WORD,
        });
    },
    /** What the sockets have been sent. Signals keep their order, so a later report shows that all have passed. */
    async heardBy(sockets: LiveClient[]): Promise<unknown[]> {
      const witness = await connectLive(server, company.id, admin);
      const later = await company.submit({by: admin, unitId: team});
      await witness.next('submission.created');
      await Promise.all(sockets.map(socket => socket.flush()));
      await Promise.all([witness, ...sockets].map(socket => socket.close()));
      return sockets
        .flatMap(({messages}) => messages.slice(1))
        .filter(message => !JSON.stringify(message).includes(later.id));
    },
  };
}

/** The probes that can be repeated. Exports are slow, so their filters are dealt out among four people. */
function handOf(probes: Probe[], seat: number): Probe[] {
  const isDealt = ({isFilter, url}: Probe): boolean =>
    isFilter && /\.(csv|xlsx)$/.test(url);
  return probes.filter(
    (probe, index) =>
      probe.repeats && (!isDealt(probe) || (index + seat) % 4 === 0),
  );
}

function changed(...[before, after]: Record<string, string>[]): string[] {
  return Object.keys(before!).filter(name => before![name] !== after![name]);
}

async function checkOutsiders(plan: Plan): Promise<void> {
  const scene = await setScene(plan, true);
  const {company, confidant, outsiders, probes, id, photo, taskId} = scene;
  const look = (person: TestPerson, place: number) =>
    answersTo(server.app, person, handOf(probes, plan.sentFor + place));
  const sockets = await Promise.all(
    outsiders.map(one => connectLive(server, company.id, one, randomUUID())),
  );
  const before = await Promise.all(outsiders.map(look));

  await scene.report();
  await pass(server, {minutes: 8});
  expect(await Promise.all(outsiders.map(look))).toEqual(before);
  const reads = probes.filter(one => one.method === 'GET' && !one.isFilter);
  const inside = Object.values(await answersTo(server.app, confidant, reads));
  expect(inside.filter(one => one.includes(id)).length).toBeGreaterThan(4);
  // A filter that would not find the record for its reader shows nothing by missing it for others.
  const aimed = probes.filter(({name}) =>
    /^GET ~\/submissions \?(q|from|to|limit|templateId|authorId)=/.test(name),
  );
  const found = await answersTo(server.app, confidant, aimed);
  expect(Object.values(found)).toEqual(
    Array(9).fill(expect.stringContaining(id)),
  );
  expect(
    (await ok(company.admin.org.get('/deliveries/failures'))).items,
  ).toMatchObject([{memberId: confidant.id}]);

  if (!plan.steps.includes('close')) await scene.giveTask(confidant);
  for (const step of plan.steps) await scene.takeStep(step);
  await settled(server);
  expect(await Promise.all(outsiders.map(look))).toEqual(before);
  expect(await scene.heardBy(sockets)).toEqual([]);
  const reached = [...server.mailer.sent, ...server.smsSender.sent].filter(
    ({to}) => outsiders.some(({email, phone}) => to === email || to === phone),
  );
  expect(reached).toEqual([]);

  // What is left changes the organisation, so it is asked once, of the outsider who may do most.
  const changes = probes.filter(({repeats}) => !repeats);
  expect(
    JSON.stringify(await answersTo(server.app, outsiders[1]!, changes)),
  ).not.toMatch(new RegExp([id, photo, taskId, WORD].join('|')));
}

async function checkTaskOwner(
  plan: Plan,
  confidential: boolean,
): Promise<void> {
  const scene = await setScene({...plan, ruleRoles: []}, confidential);
  const {company, outsiders, probes, id, photo, author} = scene;
  const owner = pick(outsiders, plan.sentFor);
  const look = async () => {
    await settled(server);
    return answersTo(server.app, owner, handOf(probes, plan.sentFor));
  };
  await scene.report();
  await settled(server);
  // Dismissed here, since an admin's first look would otherwise change what their second finds.
  await ok(
    company.admin.org.post('/deliveries/dismiss', {
      memberId: scene.confidant.id,
      channel: 'sms',
      cause: 'no_phone',
    }),
  );
  const before = await look();
  const socket = await connectLive(server, company.id, owner, randomUUID());

  await scene.giveTask(owner);
  const after = await look();
  const news = changed(before, after);
  expect(news).toContain('GET ~/tasks/:id aimed');
  expect(news.filter(name => !name.includes(' ~/tasks'))).toEqual([]);

  await scene.takeStep('comment');
  await scene.takeStep('acknowledge');
  const told = [
    news.map(name => after[name]),
    await scene.heardBy([socket]),
    server.mailer.sent.filter(({to}) => to === owner.email),
  ];
  expect(JSON.stringify(told)).not.toMatch(
    new RegExp(
      [id, photo, WORD, author.id, author.name, 'Speak up', 'onfidential'].join(
        '|',
      ),
    ),
  );
}

test(
  'a confidential record changes nothing that an outsider can fetch or is sent',
  {timeout: RUNS * 60_000},
  () =>
    fc.assert(fc.asyncProperty(plans, checkOutsiders), {
      seed: SEED,
      numRuns: RUNS,
      endOnFailure: true,
    }),
);

test.for([false, true])(
  'owning a task opens nothing of its record (confidential: %s)',
  {timeout: RUNS * 60_000},
  confidential =>
    fc.assert(
      fc.asyncProperty(plans, plan => checkTaskOwner(plan, confidential)),
      {
        seed: SEED + +confidential,
        numRuns: Math.ceil(RUNS / 2),
        endOnFailure: true,
      },
    ),
);
