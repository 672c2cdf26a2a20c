import {randomUUID} from 'node:crypto';
import type {Action, Priority, Submission} from '@crewline/domain';
import {expect} from 'vitest';
import type {Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';
import {setScene, type Scene} from '../support/scene';
import {asDutyPhone, type DutyPhone} from './dutyPhone';

export const CONNECTED = 'On duty: connected';
export const ENDED = {status: undefined, notice: 'You are not on duty'};
export const PIN = '7391';

let scene: Scene;

/** The steps below act in the scene of the file that is running. */
export function setDutyScene(): Scene {
  return (scene = setScene());
}

export function alertOnReports(
  priority: Priority,
  {id}: TestPerson,
  company: Company = scene.company,
): Promise<string> {
  return company.addRule({
    condition: {kind: 'always'},
    priority,
    channels: ['push'],
    recipientMemberIds: [id],
  });
}

export async function goOnDuty(
  phone: DutyPhone,
  {userId}: TestPerson,
): Promise<void> {
  await phone.duty.start();
  const tokens = scene.server.database.db
    .selectFrom('pushTokens')
    .select('token')
    .where('userId', '=', userId);
  await expect.poll(() => tokens.execute()).toHaveLength(1);
  await expect.poll(() => phone.shade.status).toBe(CONNECTED);
}

export async function onDuty(
  person = scene.company.leader,
  priority: Priority = 'critical',
): Promise<DutyPhone> {
  await alertOnReports(priority, person);
  const phone = asDutyPhone(await scene.open(person));
  await goOnDuty(phone, person);
  return phone;
}

export async function raiseAlarm(
  phone: DutyPhone,
  company = scene.company,
): Promise<Submission> {
  const record = await company.submit();
  await expect
    .poll(phone.alarms)
    .toMatchObject([{submissionId: record.id, button: 'Acknowledge'}]);
  return record;
}

export function act(
  {org}: TestPerson,
  {id, unitId}: Submission,
  action: Action,
): Promise<unknown> {
  const hop = action === 'escalate' && {fromUnitId: unitId, note: 'Beyond me'};
  return ok(
    org.post(`/submissions/${id}/events`, {id: randomUUID(), action, ...hop}),
  );
}

export async function leadersPush(id: string): Promise<string | undefined> {
  return (await scene.record(id)).deliveries.find(
    ({memberId, channel}) =>
      memberId === scene.company.leader.id && channel === 'push',
  )?.state;
}
