import type {NewInvite} from '@crewline/domain';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {issueInvite} from '../../src/accounts/invites/queries';
import {inviteCodeOf, newAddress} from './steps';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

async function invite(by: TestPerson, details: Partial<NewInvite> = {}) {
  const {id, email} = await ok(
    by.org.post('/invites', {
      email: newAddress(),
      role: 'worker',
      unitId: company.units.crew,
      ...details,
    }),
  );
  return {id, email, code: inviteCodeOf(server, email)};
}

const accept = (
  {code}: {code: string},
  details = {},
  http = server.anonymous,
) => http.post(`/invites/${code}/accept`, {name: 'Sam Lee', ...details});
const listed = async () => (await ok(company.admin.org.get('/invites'))).items;
const addRegionAdmin = () =>
  company.addPerson('Lee Chan', [['admin', company.units.region]]);

async function membershipOf(person: TestPerson, {id} = company) {
  const {memberships} = await ok(person.http.get('/me'));
  return memberships.find(({orgId}: {orgId: string}) => orgId === id);
}

async function joinAnother(person: TestPerson, details = {}): Promise<Company> {
  const other = await addCompany(server);
  const sent = await invite(other.admin, {
    email: person.email,
    unitId: other.units.crew,
  });
  await ok(accept(sent, details, person.http));
  return other;
}

describe('an invite to a member', () => {
  it('never lowers their role', async () => {
    const {admin, leader, units} = company;
    const lower = {
      email: leader.email,
      role: 'worker',
      unitId: units.crew,
    } as const;
    const {code} = await invite(admin, lower);
    expect(await ok(server.anonymous.get(`/invites/${code}`))).toMatchObject({
      role: 'leader',
    });
    await ok(accept({code}, {}, leader.http));

    const older = await issueInvite(
      server.database.db,
      company.id,
      lower,
      server.clock.now(),
    );
    await ok(accept(older, {}, leader.http));
    expect((await membershipOf(leader)).roles).toEqual([
      {unitId: units.crew, role: 'leader'},
    ]);
  });

  it.each(['used', 'unused'])(
    'does not undo a later change of role, when it is %s',
    async state => {
      const {admin, worker, units} = company;
      const sent = await invite(admin, {email: worker.email, role: 'manager'});
      if (state === 'used') await ok(accept(sent, {}, worker.http));
      const path = `/members/${worker.id}/roles/${units.crew}`;
      await ok(admin.org.put(path, {role: 'leader'}));

      expect(await accept(sent, {}, worker.http)).toMatchObject(
        state === 'used'
          ? refusal(409, 'invite_used')
          : refusal(404, 'not_found'),
      );
      expect((await membershipOf(worker)).roles).toEqual([
        {unitId: units.crew, role: 'leader'},
      ]);
    },
  );

  it('leaves their language, whatever the device speaks', async () => {
    const ana = await company.addPerson(
      'Ana Ruiz',
      [['worker', company.units.crew]],
      {language: 'es'},
    );
    const promotion = await invite(company.admin, {
      email: ana.email,
      role: 'leader',
    });
    await ok(accept(promotion, {language: 'en'}, ana.http));
    const other = await joinAnother(ana, {language: 'en'});
    expect((await membershipOf(ana)).language).toBe('es');
    expect((await membershipOf(ana, other)).language).toBe('es');
  });
});

describe('an invite ends', () => {
  it.each<
    [
      string,
      (sender: TestPerson, company: Company) => ReturnType<typeof accept>,
    ]
  >([
    [
      'is deactivated',
      ({id}, {admin}) => admin.org.patch(`/members/${id}`, {active: false}),
    ],
    [
      'loses the role',
      ({id}, {admin, units}) =>
        admin.org.delete(`/members/${id}/roles/${units.region}`),
    ],
    [
      'becomes a manager',
      ({id}, {admin, units}) =>
        admin.org.put(`/members/${id}/roles/${units.region}`, {
          role: 'manager',
        }),
    ],
    [
      'has its unit moved away',
      (_, {admin, units}) =>
        admin.org.patch(`/units/${units.crew}`, {parentId: units.hq}),
    ],
  ])(
    'when its sender %s, until another admin resends it',
    async (_, change) => {
      const sender = await addRegionAdmin();
      const theirs = await invite(sender, {role: 'admin'});
      const anothers = await invite(company.admin);
      await ok(change(sender, company));

      expect(await accept(theirs)).toMatchObject(
        refusal(409, 'invite_expired'),
      );
      await ok(accept(anothers));
      expect(await listed()).toMatchObject([{id: theirs.id, ended: true}]);

      await ok(company.admin.org.post(`/invites/${theirs.id}/resend`));
      expect((await accept(theirs)).status).toBe(404);
      await ok(accept({code: inviteCodeOf(server, theirs.email)}));
    },
  );

  it('even if it is sent while its sender is being deactivated', async () => {
    const sender = await addRegionAdmin();
    const send = () =>
      sender.org.post('/invites', {
        email: newAddress(),
        role: 'admin',
        unitId: company.units.crew,
      });
    await ok(send());
    await Promise.all([
      send(),
      ok(company.admin.org.patch(`/members/${sender.id}`, {active: false})),
      ...Array.from({length: 8}, send),
    ]);
    await ok(company.admin.org.patch(`/members/${sender.id}`, {active: true}));
    expect(
      new Set((await listed()).map(({ended}: {ended: boolean}) => ended)),
    ).toEqual(new Set([true]));
  });

  it('for good when its unit is archived', async () => {
    const {admin, units} = company;
    const toCrew = await invite(admin);
    const toRegion = await invite(admin, {unitId: units.region});
    for (const archived of [true, false]) {
      await ok(admin.org.patch(`/units/${units.crew}`, {archived}));
      expect((await accept(toCrew)).status).toBe(404);
    }
    expect(await listed()).toMatchObject([{id: toRegion.id, ended: false}]);
  });
});

describe('a new phone number', () => {
  const [OWN, NEW] = ['+64215550101', '+64215550102'];

  it.each([
    [undefined, [NEW, OWN]],
    [true, [NEW, NEW]],
    [false, ['as it was', OWN]],
  ])(
    'with phoneEverywhere %s leaves the other organisations with %j',
    async (phoneEverywhere, expected) => {
      const {worker} = company;
      const others = [
        await joinAnother(worker, {phone: worker.phone}),
        await joinAnother(worker, {phone: OWN}),
      ];
      await ok(
        worker.org.patch(`/members/${worker.id}`, {
          phone: '021 555 0102',
          phoneEverywhere,
        }),
      );
      const phones = await Promise.all(
        others.map(async other => (await membershipOf(worker, other)).phone),
      );
      expect(
        phones.map(phone => (phone === worker.phone ? 'as it was' : phone)),
      ).toEqual(expected);
    },
  );

  it('can be given to them all while joining another', async () => {
    await joinAnother(company.worker, {phone: NEW, phoneEverywhere: true});
    expect((await membershipOf(company.worker)).phone).toBe(NEW);
  });

  it('is not given to a former employer, or by an admin', async () => {
    const {admin, worker} = company;
    const other = await joinAnother(worker, {phone: OWN});
    const path = `/members/${worker.id}`;
    await ok(
      admin.org.patch(path, {
        phone: worker.phone,
        phoneEverywhere: true,
        active: false,
      }),
    );
    const {memberId, phone} = await membershipOf(worker, other);
    expect(phone).toBe(OWN);

    await ok(
      worker.http.patch(`/orgs/${other.id}/members/${memberId}`, {
        phone: NEW,
        phoneEverywhere: true,
      }),
    );
    expect((await ok(admin.org.patch(path, {}))).phone).toBe(worker.phone);
  });
});
