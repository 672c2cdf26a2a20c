import {LIMITS} from '@crewline/domain';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {MOST_DAILY_BYTES} from '../../../server/src/media/uploadLimits';
import {makePhoto, uploadImage} from '../../../test/support/images';
import {until} from '../../src/api/store';
import {refuses, working} from '../support/link';
import {submit} from '../support/runningApp';
import {drained, setScene, settled} from '../support/scene';
import {DAY, MINUTE} from '../support/steeredTime';

const scene = setScene();

test('a report that finds the server busy goes by itself a minute later', async () => {
  const {link, drafts, outbox, time} = await scene.open();
  link.carrier = refuses(429, 'busy');
  const id = await scene.queue(drafts, 'Washout');
  expect((await settled(outbox)).entries).toMatchObject([{state: 'waiting'}]);

  link.carrier = working;
  time.advance(MINUTE);
  await drained(outbox);
  expect(await scene.arrived()).toMatchObject([{id}]);
});

test('at the upload limit a report says why it waits, holds up no other, and goes whole when the limit lifts', async () => {
  const {server, company} = scene;
  await uploadImage(company.worker, company.id);
  await sql`update upload_totals set day_bytes = ${MOST_DAILY_BYTES}`.execute(
    server.database.db,
  );
  const app = await scene.open();
  const editor = scene.fill(app.drafts, 'Washout');
  await app.attach(editor, 'photos', await makePhoto());
  const id = await submit(editor);
  const plain = await scene.queue(app.drafts, 'Rockfall');

  expect((await settled(app.outbox)).entries).toMatchObject([
    {item: {id, attention: {code: 'upload_limit', fileIds: {length: 1}}}},
  ]);
  await until(app.outbox.activity, now => now === 'waiting');
  expect(await scene.arrived()).toMatchObject([{id: plain}]);

  server.clock.advance({days: 1});
  app.time.advance(DAY);
  await until(app.outbox.activity, now => now === 'idle');
  expect(await scene.record(id)).toMatchObject({
    photoKeys: {length: 1},
    smallCopies: [],
  });
});

test('a comment that a record has no room for keeps its words, and does not hold up an acknowledgement', async () => {
  const {server, company} = scene;
  const record = await company.submit();
  await sql`
    insert into comments (id, submission_id, author_id, text, at)
    select gen_random_uuid(), ${record.id}, ${company.leader.id}, 'Noted', now()
    from generate_series(1, ${LIMITS.commentsPerMemberAndRecord})
  `.execute(server.database.db);
  const {outbox} = await scene.open(company.leader);
  await outbox.comment(record, 'On my way');
  await outbox.act(record, 'acknowledge');

  expect((await settled(outbox)).entries).toMatchObject([
    {item: {text: 'On my way', attention: {code: 'comments_full'}}},
  ]);
  expect((await scene.record(record.id)).status).toBe('acknowledged');
});
