import type {Invite} from '@crewline/domain';
import {expect, test, vi} from 'vitest';
import {ApiError, unreachable} from '../../src/api/http/apiError';
import {inviteEach} from '../../src/lib/inviteEach';

const emails = Array.from({length: 20}, (_, index) => `${index}@example.com`);
const toTheEnd = {onProgress: () => undefined, isStopped: () => false};
const accept = async (email: string): Promise<Invite> => ({email}) as Invite;

test('a refused address holds up no other', async () => {
  const error = new ApiError('refused', 409, {
    code: 'conflict',
    message: '',
    fields: {email: 'already_member'},
  });
  const [first, ...rest] = await inviteEach(
    emails,
    email => (email === emails[0] ? Promise.reject(error) : accept(email)),
    toTheEnd,
  );
  expect(first).toEqual({email: emails[0], error});
  expect(rest.map(({invite}) => invite?.email)).toEqual(emails.slice(1));
});

test('without a server, the rest fail without each waiting its turn', async () => {
  const error = unreachable();
  const send = vi.fn(() => Promise.reject(error));
  expect(await inviteEach(emails, send, toTheEnd)).toEqual(
    emails.map(email => ({email, error})),
  );
  expect(send).toHaveBeenCalledTimes(4);
});

test('a stopped run finishes what is under way and starts no more', async () => {
  let done = 0;
  const outcomes = await inviteEach(emails, accept, {
    onProgress: count => (done = count),
    isStopped: () => done > 0,
  });
  expect(outcomes.filter(({invite}) => invite)).toHaveLength(4);
  expect(outcomes.slice(4)).toEqual(emails.slice(4).map(email => ({email})));
});
