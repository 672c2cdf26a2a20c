import type {Template} from '@crewline/domain';
import {expect, test} from 'vitest';
import {
  asNewerServer,
  ENUM_KEYS,
  NEW_VALUE,
  type Choice,
} from '../../../test/support/newerServer';
import {until} from '../../src/api/store';
import {keys} from '../../src/core/cache/keys';
import {canFill} from '../../src/lib/understood';
import {cut, type Carrier} from '../support/link';
import {drained, setScene, settled} from '../support/scene';
import {showDetail, showList} from '../support/screens';

const scene = setScene();

const newerServer =
  (choose: Choice): Carrier =>
  async ({line, pass}) => {
    const reply = await pass();
    return {...reply, body: asNewerServer(line, reply, choose)};
  };

test('the schemas’ enums are found', () => {
  expect(ENUM_KEYS).toEqual(
    expect.arrayContaining(['type', 'channel', 'channels', 'role', 'cause']),
  );
});

test.each(['every enum', ...ENUM_KEYS])(
  'with a new value in %s, a report, Acknowledge and Escalate outlast a restart and go',
  async changed => {
    const choose = (key: string) => changed === 'every enum' || key === changed;
    const first = await scene.launch();
    first.link.carrier = newerServer(choose);
    const {id} = await scene.company.submit();
    await first.signIn(scene.company.leader);
    const app = {...first, ...first.startWorkspace()};
    await until(app.restoring, restoring => !restoring);

    const forms = () =>
      app.cache.queryClient.getQueryData<Template[]>(keys.templates);
    await expect.poll(forms).toHaveLength(1);
    expect((await showList(app, {})).ids()).toEqual([id]);
    expect(
      (await showDetail(app, id)).getCurrentResult().data?.events,
    ).toHaveLength(1);
    const record = app.cache.records.get().get(id)!;
    expect(record.priority).toBe(choose('priority') ? NEW_VALUE : 'low');

    app.link.carrier = cut;
    // A form that needs an update can still have a draft from before.
    const form = forms()!.find(canFill);
    expect(form === undefined).toBe(choose('type') || choose('status'));
    const reportId = await scene.queue(
      app.drafts,
      'Loose rock',
      form ?? scene.hazard,
    );
    await app.outbox.act(record, 'acknowledge');
    await app.outbox.act(record, 'escalate');
    await settled(app.outbox);
    app.kill();

    const {link, outbox} = await scene.reopen(app);
    expect(await settled(outbox)).toMatchObject({count: 3, damaged: []});
    link.carrier = newerServer(choose);
    await outbox.sendNow();
    await drained(outbox);
    expect(await scene.record(reportId)).toMatchObject({
      answers: {what: 'Loose rock'},
    });
    expect(await scene.record(id)).toMatchObject({
      events: [
        {action: 'submit'},
        {action: 'acknowledge'},
        {action: 'escalate'},
      ],
    });
  },
);
