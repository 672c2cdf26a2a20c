import {files} from '../src/device/native/files';
import {upload} from '../src/device/native/upload';
import {uploads} from './phone/blobUtil';
import {disk, writeCacheFile} from './phone/disk';
import {settle} from './support/settle';

const url = 'https://crewline.test/media?orgId=1';
const onProgress = jest.fn();

function send(
  signal = new AbortController().signal,
  range?: {start: number; end: number},
) {
  const headers = {Authorization: 'Bearer token'};
  return upload({
    url,
    headers,
    fileId: 'a',
    range,
    type: 'image/jpeg',
    onProgress,
    signal,
  });
}

async function startedTransfer() {
  await settle();
  return [...uploads.byTask.values()][0]!;
}

beforeEach(() => files.keep('a', {uri: writeCacheFile('a.jpg', 'trench')}));

test('sends our copy as the part `file`, and follows no redirect', async () => {
  const sending = send();
  const transfer = await startedTransfer();
  transfer.progress(0, -1);
  transfer.progress(50, 200);
  transfer.answer(201, '{"key":"k"}');

  expect(await sending).toEqual({status: 201, body: '{"key":"k"}'});
  expect(onProgress.mock.calls).toEqual([[0], [0.25]]);
  expect(transfer).toMatchObject({
    method: 'POST',
    url,
    options: {followRedirect: false, timeout: 600_000},
    headers: {
      Authorization: 'Bearer token',
      'Content-Type': 'multipart/form-data',
    },
    parts: [{name: 'file', filename: 'a', type: 'image/jpeg', data: 'trench'}],
  });
});

test('a part holds only its own bytes, and leaves no file behind', async () => {
  const before = [...disk.files.keys()];
  const sending = send(undefined, {start: 1, end: 4});
  const transfer = await startedTransfer();
  transfer.fail('Connection reset');

  await expect(sending).rejects.toThrow('Connection reset');
  expect(transfer.parts).toMatchObject([{data: 'ren'}]);
  expect([...disk.files.keys()]).toEqual(before);
});

test('a file is declared by its length and digest', async () => {
  await files.keep('b', {uri: writeCacheFile('b.jpg', 'abc')});
  expect(await files.measure('b')).toEqual({
    bytes: 3,
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
  expect(await files.measure('gone')).toBeNull();
});

test('a refusal is an answer', async () => {
  const sending = send();
  (await startedTransfer()).answer(415, '{}');
  expect(await sending).toEqual({status: 415, body: '{}'});
});

test('a dropped link is not', async () => {
  const sending = send();
  (await startedTransfer()).fail('Connection reset');
  await expect(sending).rejects.toThrow('Connection reset');
});

test('an abort ends an upload that is never answered', async () => {
  const controller = new AbortController();
  const sending = send(controller.signal);
  const transfer = await startedTransfer();
  controller.abort();

  await expect(sending).rejects.toThrow('cancel');
  expect(transfer.cancelled).toBe(true);
});

test('an abort before the start sends nothing', async () => {
  const controller = new AbortController();
  const sending = send(controller.signal);
  controller.abort();

  await expect(sending).rejects.toThrow('cancel');
  expect(uploads.byTask.size).toBe(0);
});

test('an image that has gone is not sent as an empty one', async () => {
  await files.remove('a');
  await expect(send()).rejects.toThrow('has gone');
  expect(uploads.byTask.size).toBe(0);
});
