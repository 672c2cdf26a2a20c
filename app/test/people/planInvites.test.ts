import {createOrgChart, type Invite, type Member} from '@crewline/domain';
import {expect, test} from 'vitest';
import {createUnitFinder} from '../../src/lib/invites/findUnits';
import {
  planInvites,
  type InviteSetting,
  type PlannedInvite,
} from '../../src/lib/invites/planInvites';
import {readPaste} from '../../src/lib/invites/readPaste';

const chart = createOrgChart(
  (
    [
      ['hq', 'HQ', null],
      ['north', 'North', 'hq'],
      ['south', 'South', 'hq'],
      ['crew4', 'Crew 4', 'north'],
      ['mill', 'Whangārei Mill', 'north'],
      ['northYard', 'Yard', 'north'],
      ['southYard', 'Yard', 'south'],
      ['old', 'Old Pit', 'south'],
    ] as const
  ).map(([id, name, parentId]) => ({
    id,
    name,
    parentId,
    orgId: '',
    archived: id === 'old',
  })),
  [
    {
      id: 'jo',
      email: 'jo@x.nz',
      active: true,
      roles: [{unitId: 'crew4', role: 'leader'}],
    },
    {id: 'left', email: 'left@x.nz', active: false, roles: []},
  ] as Member[],
);
const findUnits = createUnitFinder(chart);
const read = (text: string) =>
  readPaste(text, cell => findUnits([cell]).length > 0);

function summary(row: PlannedInvite): string {
  const who = row.person.email ?? (row.person.address || row.person.name);
  if (row.kind === 'ready')
    return `${who} ${row.invite.role} ${row.invite.unitId}`;
  if (row.kind === 'invited' && row.wanted) return `${who} invited otherwise`;
  return `${who} ${row.kind === 'problem' ? row.problem : row.kind}`;
}

function plan(text: string, setting: Partial<InviteSetting> = {}): string[] {
  return planInvites(read(text).people, {
    chart,
    findUnits,
    admin: {id: 'me', roles: [{unitId: null, role: 'admin'}]},
    openInvites: [],
    chosen: {role: 'worker', unitId: 'hq'},
    ...setting,
  }).map(summary);
}

const sheet = (...rows: string[]): string =>
  `${rows.join('\r\n').replaceAll('|', '\t')}\r\n`;

const HEADING = 'Name|Email|Site|Role|Supervisor';
const ANA = 'Ana Ruiz|Ana@x.nz|Crew 4|Worker|boss@x.nz';
const LI = 'Li Wei|li@x.nz| whangarei  mill |Team Leader|boss@x.nz';

test.each([
  sheet(HEADING, ANA, LI),
  sheet(ANA, LI),
  sheet('Crew list||||', ANA, LI),
  sheet(
    'Staff email list||||',
    'Send changes to hr@x.nz||||',
    'Site:|North|||',
    '||||',
    HEADING,
    ANA,
    'Night shift||||',
    HEADING,
    LI,
  ),
  sheet(HEADING, ANA, LI).replaceAll('\t', ','),
  sheet(ANA, LI).replaceAll('\t', ';'),
  sheet(HEADING, ANA.replace('Ana Ruiz', '"Tiny" Ruiz'), LI),
  sheet(`${HEADING}|Notes`, `${ANA}|"Ask\nmum@x.nz"`, `${LI}|`),
  '\uFEFF"Name","Email","Unit","Role"\n"Ruiz, Ana","ana@x.nz","HQ / North / Crew 4","worker"\n"Wei; Li","li@x.nz","North > Whangārei Mill","LEADER"',
  sheet(
    'Supervisor’s email|Personal e-mail|WorkEmail|Role (worker/leader)|Job title|Department|Region|Crew name',
    'boss@x.nz|home1@x.nz|Ana <ana@x.nz>|Worker|Manager|Harvest|North|Crew 4',
    'boss@x.nz|home2@x.nz|mailto:li@x.nz|Leader|Sawyer|Milling|North|Whangārei Mill',
  ),
  'Nombre;Correo del jefe;Correo electrónico;Obra;Rol\nAna;boss@x.nz;ana@x.nz;Crew 4;Trabajadora\nLi;boss@x.nz;li@x.nz;Whangārei Mill;Líder',
  sheet(
    'Name|Reports to|Login|Forest|Position',
    'Ana|boss@x.nz|ana@x.nz|Crew 4|Worker',
    'Li|boss@x.nz|li@x.nz|Whangārei Mill|Leader',
  ),
  sheet('Prepared by|hr@x.nz|||', HEADING, ANA, LI),
  sheet('Team member|Email|Site|Site role|Supervisor', ANA, LI),
  sheet(
    'Line mgr email|Email|Access card|Site|Role',
    'boss@x.nz|ana@x.nz|00417|Crew 4|Worker',
    'boss@x.nz|li@x.nz|00418|Whangārei Mill|Leader',
  ),
  sheet(HEADING, ANA, LI.replace('  ', ' ')).replaceAll('\t', '    '),
  [HEADING, '---|---|---|---|---', ANA, LI.replace('  ', ' ')]
    .map(row => `| ${row.replaceAll('|', ' | ')} |`)
    .join('\n'),
])('%j invites its two people as it says, and nobody else', text => {
  const both = ['ana@x.nz worker crew4', 'li@x.nz leader mill'];
  expect(plan(text)).toEqual(both);

  const {headingLine, people} = read(text);
  expect(people.flatMap(({line}) => plan(`${headingLine}\n${line}`))).toEqual(
    both,
  );
});

test('each row’s problem is named, and nothing is guessed', () => {
  const text = sheet(
    HEADING,
    'No Mail||Crew 4|Worker|boss@x.nz',
    'A|a.x.nz|Crew 4|Worker|boss@x.nz',
    'B|b@x.nz, b2@x.nz|Crew 4|Worker|',
    'C|c@x.nz|Crew 5|Worker|',
    'D|d@x.nz|Yard|Worker|',
    'E|e@x.nz|Old Pit|Worker|',
    'F|f@x.nz|South / Crew 4|Worker|',
    'G|g@x.nz|Crew 4|Admin assistant|',
    'H|h@x.nz||Worker|',
    'I|i@x.nz|Crew 4|Worker|',
    'I|I@x.nz|HQ|Admin|',
    'Left|left@x.nz|Crew 4|Worker|',
    'J|j@x.nz|South > Yard||',
    'J|j@x.nz|South > Yard|Worker|',
  );
  expect(plan(text, {chosen: {role: 'worker'}})).toEqual([
    'No Mail noAddress',
    'a.x.nz badAddress',
    'b@x.nz, b2@x.nz badAddress',
    'c@x.nz unknownUnit',
    'd@x.nz ambiguousUnit',
    'e@x.nz archivedUnit',
    'f@x.nz unknownUnit',
    'g@x.nz unknownRole',
    'h@x.nz noUnit',
    'i@x.nz listedTwice',
    'left@x.nz deactivated',
    'j@x.nz worker southYard',
  ]);
});

test('a unit’s admin invites only to their own units', () => {
  const admin = {id: 'me', roles: [{unitId: 'south', role: 'admin'}]} as const;
  expect(plan(sheet(HEADING, ANA, 'D|d@x.nz|Yard|Worker|'), {admin})).toEqual([
    'ana@x.nz foreignUnit',
    'd@x.nz worker southYard',
  ]);
});

test('members and open invites are left alone', () => {
  const openInvites = [
    {email: 'ana@x.nz', role: 'worker', unitId: 'crew4'},
    {email: 'li@x.nz', role: 'admin', unitId: 'hq'},
  ] as Invite[];
  expect(
    plan(sheet(HEADING, ANA, LI, 'Jo|jo@x.nz|Crew 4|Worker|'), {openInvites}),
  ).toEqual([
    'ana@x.nz invited',
    'li@x.nz invited otherwise',
    'jo@x.nz member',
  ]);
});

test.each([
  'ana@x.nz, li@x.nz',
  'ana@x.nz\tli@x.nz',
  'Ruiz, Ana <ana@x.nz>;\nWei, Li <li@x.nz>;',
  'New starters\nEmail address\nana@x.nz\nli@x.nz',
  sheet('Name|Email|Manager', 'Ana|ana@x.nz|boss@x.nz', 'li@x.nz'),
  sheet('Crew member|Email', 'Ana|ana@x.nz', 'Li|li@x.nz'),
])('%j gives both the chosen unit and role', text => {
  expect(plan(text)).toEqual(['ana@x.nz worker hq', 'li@x.nz worker hq']);
});

test('what is skipped can be shown, and a person without an address is not skipped', () => {
  expect(read(sheet('Crew list||||', HEADING, ANA)).skipped).toEqual([
    'Crew list',
    'Name, Email, Site, Role, Supervisor',
  ]);
  expect(plan(sheet('Name|Email', 'Sam|', 'Ana|ana@x.nz'))).toContain(
    'Sam noAddress',
  );
  expect(plan(sheet('Sam||Crew 4|Worker|', ANA))).toContain('Sam noAddress');
  expect(plan(sheet('Sam|no email|Crew 4|Leader|', LI))).toEqual([
    'no email badAddress',
    'li@x.nz leader mill',
  ]);
});
