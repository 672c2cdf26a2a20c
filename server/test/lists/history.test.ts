import {checkAnswers} from '@crewline/domain';
import {expect, onTestFinished, test} from 'vitest';
import {loadHistory} from '../../../bench/history/loadHistory';
import {measureExport} from '../../../bench/history/measureReads';
import {ok} from '../../../test/support/http';
import {startTestServer} from '../../../test/support/server';
import {exportedIds, listedIds} from './records';

test('in a tree of 2,000 units, paging and the export give the same records', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const history = await loadHistory(server, 600);
  const {regionManager} = history.cast;

  const ids = await listedIds(regionManager);
  expect(ids.length).toBeGreaterThan(100);
  expect(await exportedIds(regionManager)).toEqual(ids);
  expect((await measureExport(server, history)).rows).toBe(600);

  const {fields, answers} = await ok(
    regionManager.org.get(`/submissions/${ids[0]}`),
  );
  expect(checkAnswers(fields, answers, Date.now())).toEqual({
    answers,
    problems: {},
  });
});
