import type {Invite, NewInvite} from '@crewline/domain';
import {expect, test, vi} from 'vitest';
import {ApiError, unreachable} from '../../src/api/http/apiError';
import {inviteEach} from '../../src/lib/invites/inviteEach';

const invites = Array.from({length: 20}, (_, index): NewInvite => ({
  email: `${index}@example.com`,
  role: 'worker',
  unitId: 'crew',
}));
const toTheEnd = {onProgress: () => undefined, isStopped: () => false};
const accept = async (wanted: NewInvite): Promise<Invite> => wanted as Invite;

test('a refused address holds up no other', async () => {
  const error = new ApiError('refused', 409, {
    code: 'conflict',
    message: '',
    fields: {email: 'already_member'},
  });
  const [first, ...rest] = await inviteEach(
    invites,
    wanted => (wanted === invites[0] ? Promise.reject(error) : accept(wanted)),
    toTheEnd,
  );
  expect(first).toEqual({wanted: invites[0], error});
  expect(rest.map(({invite}) => invite)).toEqual(invites.slice(1));
});

test('without a server, the rest fail without each waiting its turn', async () => {
  const error = unreachable();
  const send = vi.fn(() => Promise.reject(error));
  expect(await inviteEach(invites, send, toTheEnd)).toEqual(
    invites.map(wanted => ({wanted, error})),
  );
  expect(send).toHaveBeenCalledTimes(4);
});

test('a stopped run finishes what is under way and starts no more', async () => {
  let done = 0;
  const outcomes = await inviteEach(invites, accept, {
    onProgress: count => (done = count),
    isStopped: () => done > 0,
  });
  expect(outcomes.filter(({invite}) => invite)).toHaveLength(4);
  expect(outcomes.slice(4)).toEqual(invites.slice(4).map(wanted => ({wanted})));
});
