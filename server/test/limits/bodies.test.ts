import {randomUUID} from 'node:crypto';
import {LIMITS} from '@crewline/domain';
import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {fileForm, makePhoto, uploadImage} from '../../../test/support/images';
import {reportOf} from '../../../test/support/organisation';
import {statusOn} from '../../../test/support/rawRequest';
import {refusal} from '../../../test/support/refusal';
import {setScene, times} from './scene';

const scene = setScene();

const JSON_TYPE = {'content-type': 'application/json'};

test('lengths are checked before contents', async () => {
  const {worker, hazard, units} = scene.greedy;
  const send = (photos: unknown) =>
    worker.http.put(
      `/submissions/${randomUUID()}`,
      reportOf(hazard, units.crew, {what: 'Rut', photos}),
    );
  const tooLarge = refusal(413, 'too_large');

  expect(await send(times(990_000, () => 0))).toMatchObject(tooLarge);
  expect(await send({...times(2001, () => 0)})).toMatchObject(tooLarge);
  expect(await send(times(400, () => times(400, () => 0)))).toMatchObject(
    tooLarge,
  );
  expect(await send(times(2000, () => 0))).toMatchObject(
    refusal(422, {photos: 'too_many_photos'}),
  );
});

test('the largest form passes, and so does a text full of commas and brackets', async () => {
  const what = `\\"[${','.repeat(4000)}\\`;
  expect((await scene.greedy.submit({answers: {what}})).answers).toEqual({
    what,
  });

  const options = [...Array(LIMITS.optionsPerField).keys()].map(String);
  const fields = [...Array(LIMITS.fieldsPerForm).keys()].map(index => ({
    key: `q${index}`,
    label: 'Which?',
    type: 'multiChoice',
    options,
    optionIds: options,
  }));
  await ok(scene.greedy.admin.org.post('/templates', {name: 'Audit', fields}));
});

test.each([
  ['/auth/login', 413],
  ['/invites/abc/accept', 413],
  ['/nowhere', 413],
  ['/texts/incoming?key=guess', 403],
])('a stranger’s large body for %s is refused unread', async (path, status) => {
  const headers = {
    ...JSON_TYPE,
    'content-length': LIMITS.anonymousBodyBytes + 1,
  };
  expect(await statusOn(scene.start({line: `POST ${path}`, headers}))).toBe(
    status,
  );
});

test('a stranger’s unfinished body is cut off, while a slow upload goes on and holds up no other', async () => {
  const {server, greedy} = scene;
  const form = new Response(fileForm(await makePhoto()));
  const body = Buffer.from(await form.arrayBuffer());
  const upload = scene.start({
    line: `POST /media?orgId=${greedy.id}`,
    accessToken: greedy.worker.accessToken(),
    headers: {
      ...Object.fromEntries(form.headers),
      'content-length': body.length,
    },
  });
  upload.write(body.subarray(0, 1000));
  const stranger = scene.start({
    line: 'POST /auth/login',
    headers: {...JSON_TYPE, 'content-length': 10_000},
  });
  await uploadImage(greedy.worker, greedy.id);

  await expect
    .poll(() => {
      stranger.resume().write(' ');
      server.clock.advance({minutes: 3});
      server.tick();
      return stranger.closed;
    })
    .toBe(true);
  upload.write(body.subarray(1000));
  expect(await statusOn(upload)).toBe(201);

  const msAt50Kbit = (LIMITS.photoBytes * 8) / 50;
  expect(server.app.server.requestTimeout).toBeGreaterThan(2 * msAt50Kbit);
});
