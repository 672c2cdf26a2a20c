import {randomUUID} from 'node:crypto';
import {WELLBEING_MIN_PEOPLE} from '@crewline/domain';
import {ok} from '../../support/http';
import {makePng, uploadImage} from '../../support/images';
import {addOrganisation} from '../../support/organisation';
import type {Workplace} from '../workplace';

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** Gives every screen something to show, with some names that are long. */
export async function setScene(workplace: Workplace) {
  const {id, server, units, admin, worker, addExample, submit} = workplace;
  const forms = {
    injury: await addExample('injury'),
    preStart: await addExample('preStart'),
    wellbeing: await addExample('wellbeing'),
  };
  await workplace.addUnit('Whangārei Harbour Log Yard', units.region);

  for (let count = 1; count <= WELLBEING_MIN_PEOPLE; count++) {
    const by = await workplace.addPerson(`Aroha Tipene-Fitzgerald ${count}`, [
      ['worker', units.crew],
    ]);
    await submit({by, form: forms.wellbeing, answers: {feeling: 4}});
  }

  // The text to this manager fails.
  await ok(
    workplace.regionManager.org.patch(
      `/members/${workplace.regionManager.id}`,
      {phone: null},
    ),
  );
  const ruleId = await workplace.addRule({
    templateId: forms.injury.id,
    condition: {kind: 'equals', fieldKey: 'treatment', value: 'Hospital'},
    priority: 'critical',
    recipientRoles: ['leader', 'manager'],
    channels: ['email', 'sms', 'push'],
  });
  const washout = await submit();
  const task = await ok(
    workplace.leader.org.put(
      `/submissions/${washout.id}/tasks/${randomUUID()}`,
      {
        text: 'Regrade the road and clear the culvert below the second gate',
        ownerId: worker.id,
        dueOn: '2020-01-01',
      },
    ),
  );
  await submit({
    form: forms.injury,
    answers: {
      what: 'The edge of the track gave way and Wiremu fell about two metres.',
      who: 'Wiremu Kīngi',
      when: server.clock.now().toISOString(),
      body: ['Back', 'Leg or foot'],
      treatment: 'Hospital',
      where: {lat: -35.652, lng: 174.052, accuracyM: 8},
      photos: [await uploadImage(worker, id), await uploadImage(worker, id)],
      signature: await uploadImage(worker, id, await makePng({colour: '#ddd'})),
    },
  });

  const email = `sione.fifita.${id.slice(0, 8)}@example.com`;
  await ok(
    admin.org.post('/invites', {email, role: 'worker', unitId: units.crew}),
  );
  const invitePath = () =>
    server.mailer.sent
      .find(({to}) => to === email)
      ?.text.match(/invite\/\w+/)?.[0];

  /** The leader's, who then has to choose. */
  async function addSecondEmployer(): Promise<void> {
    const other = await addOrganisation(server, 'Tōtara Haulage');
    const member = await other.addPerson('Jo Park', [['admin', null]]);
    await server.database.db
      .updateTable('members')
      .set({userId: workplace.leader.userId})
      .where('id', '=', member.id)
      .execute();
  }

  return {
    ...workplace,
    forms,
    ruleId,
    taskId: task.id as string,
    invitePath,
    addSecondEmployer,
  };
}
