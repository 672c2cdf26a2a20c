import {
  administers,
  type Invite,
  type Member,
  type NewInvite,
  type OrgChart,
  type Role,
  type RoleHolder,
} from '@crewline/domain';
import type {FindUnits} from './findUnits';
import type {PastedPerson} from './readPaste';
import {roleNamed} from './sheetWords';

export type RowProblem =
  | 'noAddress'
  | 'badAddress'
  | 'deactivated'
  | 'noUnit'
  | 'unknownUnit'
  | 'ambiguousUnit'
  | 'archivedUnit'
  | 'foreignUnit'
  | 'unknownRole'
  | 'listedTwice';

type Verdict =
  | {kind: 'problem'; problem: RowProblem}
  | {kind: 'invited'; invites: Invite[]; wanted?: NewInvite}
  | {kind: 'ready'; invite: NewInvite}
  | {kind: 'member'; member: Member};

/** What would be done for one person. `wanted` is given when their open invites offer something else. */
export type PlannedInvite = Verdict & {person: PastedPerson; lines: string[]};

export interface InviteSetting {
  chart: OrgChart<Member>;
  findUnits: FindUnits;
  admin: RoleHolder;
  openInvites: readonly Invite[];
  /** For a row that gives none. A null unit is the whole organisation. */
  chosen: {role: Role; unitId?: string | null};
}

/** Whether its code can still be accepted. */
export function isOpen(invite: Invite, nowMs: number): boolean {
  return !invite.ended && Date.parse(invite.expiresAt) > nowMs;
}

function unitOf(
  cells: string[],
  {chart, findUnits, admin}: InviteSetting,
): {id: string} | RowProblem {
  const named = findUnits(cells);
  const live = named.filter(({archived}) => !archived);
  const [mine, another] = live.filter(({id}) => administers(chart, admin, id));
  if (mine) return another ? 'ambiguousUnit' : mine;
  if (live.length > 0) return 'foreignUnit';
  return named.length > 0 ? 'archivedUnit' : 'unknownUnit';
}

function inviteOf(
  person: PastedPerson,
  setting: InviteSetting,
): NewInvite | RowProblem {
  const {email, units} = person;
  const {chosen} = setting;
  if (!email) return person.address ? 'badAddress' : 'noAddress';
  const unit = units.length > 0 ? unitOf(units, setting) : {id: chosen.unitId};
  if (typeof unit === 'string') return unit;
  const role = person.role ? roleNamed(person.role) : chosen.role;
  if (!role) return 'unknownRole';
  if (unit.id === undefined || (unit.id === null && role !== 'admin'))
    return 'noUnit';
  return {email, role, unitId: unit.id};
}

function offersSame(one: NewInvite, other: NewInvite | RowProblem): boolean {
  return (
    typeof other !== 'string' &&
    one.role === other.role &&
    one.unitId === other.unitId
  );
}

/** One line for each person, in the paste's order. Members and open invites are left alone. */
export function planInvites(
  people: readonly PastedPerson[],
  setting: InviteSetting,
): PlannedInvite[] {
  const members = new Map(
    setting.chart.people.map(member => [member.email, member]),
  );
  const byPerson = new Map<unknown, [PastedPerson, ...PastedPerson[]]>();
  for (const person of people) {
    const key = person.email ?? person.line;
    const earlier = byPerson.get(key);
    if (earlier) earlier.push(person);
    else byPerson.set(key, [person]);
  }

  function judge(person: PastedPerson, repeats: PastedPerson[]): Verdict {
    const member = members.get(person.email ?? '');
    if (member)
      return member.active
        ? {kind: 'member', member}
        : {kind: 'problem', problem: 'deactivated'};

    const invite = inviteOf(person, setting);
    const invites = setting.openInvites.filter(
      ({email}) => email === person.email,
    );
    if (invites.length > 0) {
      const differs =
        typeof invite !== 'string' &&
        !invites.every(open => offersSame(open, invite));
      return {kind: 'invited', invites, wanted: differs ? invite : undefined};
    }
    if (typeof invite === 'string') return {kind: 'problem', problem: invite};
    return repeats.every(repeat =>
      offersSame(invite, inviteOf(repeat, setting)),
    )
      ? {kind: 'ready', invite}
      : {kind: 'problem', problem: 'listedTwice'};
  }

  return [...byPerson.values()].map(([person, ...repeats]) => ({
    ...judge(person, repeats),
    person,
    lines: [person, ...repeats].map(({line}) => line),
  }));
}
