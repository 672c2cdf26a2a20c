import {expect, test} from 'vitest';
import {issueInvite} from '../../../server/src/accounts/invites/queries';
import {addCompany} from '../../../test/support/company';
import {signedIn} from '../../../test/support/nodeOutbox';
import {setScene} from '../support/scene';

const scene = setScene();

test('a tab keeps its organisation when another switches, and a new one opens the latest', async () => {
  const {server, company} = scene;
  const {email, name} = company.worker;
  const second = await addCompany(server);
  const {code} = await issueInvite(
    server.database.db,
    second.id,
    {email, role: 'worker', unitId: second.units.crew},
    server.clock.now(),
  );
  const stays = await scene.open();
  const switches = await scene.reopen(stays);
  await switches.auth.acceptInvite(code, {name});
  await switches.session.chooseOrganisation(second.id);
  await stays.session.reload();

  const tabs = [stays, switches, await scene.reopen(stays)];
  const shown = () =>
    tabs.map(({session}) => signedIn(session).membership.orgId);
  expect(shown()).toEqual([company.id, second.id, second.id]);
  await stays.session.chooseOrganisation(second.id);
  expect(shown()).toEqual([second.id, second.id, second.id]);
});
