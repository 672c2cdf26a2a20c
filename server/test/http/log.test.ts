import pg from 'pg';
import {expect, test} from 'vitest';
import {createLog} from '../../src/log';

function logged(err: unknown): string {
  let line = '';
  createLog({write: text => (line = text)}).error({err}, 'Failed');
  return line;
}

test.each([
  Object.assign(
    new pg.DatabaseError(
      'invalid input syntax for type uuid: "hunter2"',
      0,
      'error',
    ),
    {code: '22P02'},
  ),
  new SyntaxError('Unexpected token in "\n    at hunter2"'),
  new Error('Could not open http://gateway/sendsms?password=hunter2'),
  new Error('Failed', {
    cause: Object.assign(new Error('Refused'), {detail: 'hunter2'}),
  }),
])(
  'an error is logged by kind and place, without what it quotes (%#)',
  error => {
    const line = logged(error);
    expect(JSON.parse(line).err).toMatchObject({
      type: error.constructor.name,
      stack: expect.stringContaining('log.test.ts'),
    });
    expect(line).not.toContain('hunter2');
  },
);
