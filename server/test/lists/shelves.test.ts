import {
  isFound,
  parseSearch,
  PRIORITIES,
  STATUSES,
  type Submission,
} from '@crewline/domain';
import fc from 'fast-check';
import {expect, onTestFinished, test} from 'vitest';
import {addCompany} from '../../../test/support/company';
import {startTestServer} from '../../../test/support/server';
import {DAYS} from './randomWorld';
import {addRecords, exportedIds, listedIds} from './records';

const oneOf = fc.constantFrom;
const sometimes = (values: fc.Arbitrary<string>) =>
  fc.oneof({arbitrary: fc.constant(''), weight: 6}, values);

test('a search of a long list gives just the rows of that list that have its words', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const company = await addCompany(server);
  const {worker, leader, regionManager, baseManager, admin} = company;
  const people = [worker, leader, regionManager, baseManager, admin];
  const forms = [company.hazard, await company.addForm({name: 'Injury'})];
  const unitIds = oneOf(
    ...Object.values(company.units),
    await company.addUnit('Depot'),
  );
  const memberIds = oneOf(worker.id, leader.id);
  const formIds = oneOf(...forms.map(({id}) => id));

  const drawn = fc.record({
    authorId: memberIds,
    handlerId: fc.option(memberIds, {freq: 2}),
    templateId: formIds,
    originUnitId: unitIds,
    unitId: unitIds,
    status: oneOf(...STATUSES),
    priority: oneOf(...PRIORITIES),
    submittedAt: oneOf(...DAYS.map(day => `${day}T00:00:00.000Z`)),
    answers: fc
      .subarray(['Grúa', 'forklift', 'fork', 'EX-07'])
      .map(words => ({what: words.join()})),
  });
  const records = fc
    .sample(fc.noBias(drawn), {seed: 19, numRuns: 1500})
    .map(record => ({
      ...record,
      waitingSince:
        record.handlerId || record.status === 'closed'
          ? null
          : record.submittedAt,
    }));
  const ids = await addRecords(server, company, records);
  const written = new Map<
    unknown,
    Pick<Submission, 'answers' | 'authorName' | 'templateName'>
  >(
    records.map(({answers, authorId, templateId}, index) => [
      ids[index],
      {
        answers,
        authorName: people.find(({id}) => id === authorId)!.name,
        templateName: forms.find(({id}) => id === templateId)!.name,
      },
    ]),
  );
  expect(await listedIds(admin, {q: '#700'})).toEqual([ids[699]]);

  const filterPlans = fc.record({
    view: sometimes(oneOf('needsAction', 'open')),
    stage: sometimes(oneOf('waiting', 'unresolved')),
    status: sometimes(oneOf(...STATUSES)),
    priority: sometimes(oneOf(...PRIORITIES)),
    serious: sometimes(oneOf('true')),
    templateId: sometimes(formIds),
    unitId: sometimes(unitIds),
    authorId: sometimes(memberIds),
    handlerId: sometimes(memberIds),
    to: sometimes(oneOf(...DAYS)),
  });
  const searches = oneOf('grua forkl', 'fork ex07', 'tama injury g', 'jo f');
  let longLists = 0;
  await fc.assert(
    fc.asyncProperty(
      oneOf(...people),
      filterPlans,
      searches,
      async (person, plan, q) => {
        const filters = Object.fromEntries(
          Object.entries(plan).filter(([, value]) => value),
        );
        const all = await listedIds(person, {...filters, limit: '200'});
        const expected = all.filter(id =>
          isFound(parseSearch(q), written.get(id)!),
        );
        expect(await listedIds(person, {...filters, q, limit: '90'})).toEqual(
          expected,
        );
        expect(await exportedIds(person, {...filters, q})).toEqual(expected);
        if (all.length > 200) longLists++;
      },
    ),
    {seed: 19, numRuns: 30, unbiased: true, endOnFailure: true},
  );
  // A shorter one is settled without the index.
  expect(longLists).toBeGreaterThan(10);
});
