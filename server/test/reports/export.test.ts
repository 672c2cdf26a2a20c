import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {get, type IncomingMessage} from 'node:http';
import {text} from 'node:stream/consumers';
import type {FieldInput} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {uploadImage} from '../../../test/support/images';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {addRecords, exported, exportedIds} from '../lists/records';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

const addForm = (fields: FieldInput[]) =>
  company.addForm({name: 'Cold store', unitIds: [company.units.hq], fields});

test('text stays text and a number a number, across two versions of a form', async () => {
  const note: FieldInput = {key: 'note', label: 'Note', type: 'longText'};
  const {id: templateId} = await addForm([
    note,
    {key: 'temp', label: '°C', type: 'number'},
  ]);
  const fields = [
    {...note, label: 'Notes'},
    {key: 'door', label: '=Door', type: 'text'},
  ];
  await ok(company.admin.org.patch(`/templates/${templateId}`, {fields}));
  await ok(company.admin.org.post(`/templates/${templateId}/publish`, {}));
  const prose = 'Señal caída, "Whangārei"\nsecond line; 🦺';
  await addRecords(server, company, [
    {templateId, answers: {note: prose, temp: -5}},
    {templateId, templateVersion: 2, answers: {note: '=1+1', door: '-5'}},
  ]);

  expect(await exported(company.leader)).toMatchObject([
    {Version: '2', Notes: "'=1+1", Note: '', "'=Door": "'-5", '°C': ''},
    {Version: '1', Notes: prose, Note: prose, "'=Door": '', '°C': '-5'},
  ]);
  const {headers, body} = await company.leader.org.get('/submissions.csv');
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(body.toString()).toMatch(
    /^\uFEFF"ID",.*,"Record number"\r\n.*,-5,1\r\n$/s,
  );
});

test('the names of units and people stay text too', async () => {
  const originUnitId = await company.addUnit('=Pit, "B"', company.units.crew);
  const author = await company.addPerson('@Li', [['worker', originUnitId]]);
  await addRecords(server, company, [{originUnitId, authorId: author.id}]);
  expect(await exported(company.leader)).toMatchObject([
    {Unit: `'=Pit, "B"`, 'Origin unit': `'=Pit, "B"`, Author: "'@Li"},
  ]);
});

test("every kind of answer has its cells, and times are on the organisation's clocks", async () => {
  const [first, second] = [
    await uploadImage(company.worker, company.id),
    await uploadImage(company.worker, company.id),
  ];
  const answers = {
    number: 0,
    yesNo: false,
    singleChoice: 'Ice',
    multiChoice: ['Ice', 'Fog'],
    date: '2026-06-30',
    time: '14:05',
    dateTime: '2026-06-30T14:05:00-07:00',
    photo: [first, second],
    location: {lat: -38.137, lng: 176.25, accuracyM: 8, description: 'Gate 3'},
    signature: first,
    scale: 1,
  };
  const {id: templateId} = await addForm(
    Object.keys(answers).map(key => ({
      key,
      label: key,
      type: key as FieldInput['type'],
      options: ['Ice', 'Fog'],
    })),
  );
  const [id] = await addRecords(server, company, [
    {
      templateId,
      answers,
      status: 'acknowledged',
      handlerId: company.leader.id,
      filledAt: '2026-06-30T11:55:00Z',
      submittedAt: '2026-06-30T12:10:00Z',
      respondedAt: '2026-06-30T12:15:30Z',
    },
  ]);

  expect(await exported(company.leader)).toEqual([
    {
      ID: id,
      'Record number': '1',
      Form: 'Cold store',
      Version: '1',
      Status: 'acknowledged',
      Priority: 'low',
      Unit: 'Crew 4',
      'Origin unit': 'Crew 4',
      Author: 'Tama Reed',
      'Handled by': 'Jo Park',
      'Written (Pacific/Auckland)': '2026-06-30 23:55:00',
      'Received (Pacific/Auckland)': '2026-07-01 00:10:00',
      'First response (Pacific/Auckland)': '2026-07-01 00:15:30',
      'Closed (Pacific/Auckland)': '',
      number: '0',
      yesNo: 'no',
      singleChoice: 'Ice',
      multiChoice: 'Ice; Fog',
      date: '2026-06-30',
      time: '14:05',
      dateTime: '2026-07-01 09:05:00',
      photo: `${first}; ${second}`,
      'location (latitude)': '-38.137',
      'location (longitude)': '176.25',
      'location (accuracy in m)': '8',
      'location (description)': 'Gate 3',
      signature: first,
      scale: '1',
    },
  ]);
});

test('forms that share a key, and fields that share a label, keep columns of their own', async () => {
  await addForm([{key: 'unused', label: 'Never filled', type: 'text'}]);
  const form = await addForm([
    {key: 'what', label: 'Name', type: 'text'},
    {key: 'witness', label: 'Name', type: 'text'},
  ]);
  await addRecords(server, company, [
    {},
    {templateId: form.id, answers: {what: 'Ana', witness: 'Li'}},
  ]);

  const rows = await exported(company.leader);
  expect(
    rows.map(row =>
      Object.entries(row).filter(([heading]) => /: (Name|What)/.test(heading)),
    ),
  ).toEqual([
    [
      ['Cold store: Name', 'Ana'],
      ['Cold store: Name (2)', 'Li'],
      ['Hazard: What is the hazard?', ''],
    ],
    [
      ['Cold store: Name', ''],
      ['Cold store: Name (2)', ''],
      ['Hazard: What is the hazard?', 'Loose rock'],
    ],
  ]);
});

test('a long list with equal times comes out whole', async () => {
  const ids = await addRecords(
    server,
    company,
    Array(400).fill({submittedAt: '2026-03-01T00:00:00.123Z'}),
  );
  expect(await exportedIds(company.leader)).toEqual(
    ids.toSorted().toReversed(),
  );
});

/** About 30 MB, far more than a connection's buffers hold, even when compressed. */
async function addBulkyRecords(): Promise<void> {
  const keys = Array.from({length: 10}, (_, index) => `part${index}`);
  const form = await addForm(
    keys.map(key => ({key, label: key, type: 'longText'})),
  );
  const longWord = () =>
    String.fromCharCode(...randomBytes(5000).map(byte => 97 + (byte % 16)));
  const answers = Object.fromEntries(keys.map(key => [key, longWord()]));
  await addRecords(
    server,
    company,
    Array(600).fill({templateId: form.id, answers}),
  );
}

async function startUnreadDownload(
  encoding: string,
  reader = company.leader,
  extension = 'csv',
): Promise<IncomingMessage> {
  const request = get(
    `${server.url}/orgs/${company.id}/submissions.${extension}`,
    {
      headers: {
        authorization: `Bearer ${reader.accessToken()}`,
        'accept-encoding': encoding,
      },
    },
  );
  const [response] = await once(request, 'response');
  return response;
}

test('a few exports run at once and hold up nobody, and those that nobody reads are ended', async () => {
  await addBulkyRecords();
  const {leader, baseManager, admin} = company;
  const downloads: IncomingMessage[] = [];
  for (const reader of [leader, baseManager, admin])
    for (const extension of ['xlsx', 'csv', 'csv', 'csv'])
      downloads.push(await startUnreadDownload('identity', reader, extension));
  expect(downloads.map(({statusCode}) => statusCode).join(' ')).toBe(
    '200 200 200 429 200 200 200 429 429 429 429 429',
  );
  expect(await admin.org.get('/submissions.xlsx')).toMatchObject(
    refusal(429, 'busy'),
  );
  const {id, templateId} = await company.submit();
  expect(await exportedIds((await addCompany(server)).leader)).toEqual([]);

  for (const {org} of [leader, baseManager])
    await expect
      .poll(() => {
        server.clock.advance({seconds: 61});
        server.tick();
        return org.get(`/submissions.csv?templateId=${templateId}`);
      })
      .toMatchObject({status: 200});
  expect(await exportedIds(admin, {templateId})).toEqual([id]);
  await expect(Promise.all(downloads.map(one => text(one)))).rejects.toThrow(
    'aborted',
  );
});

test.each(['identity', 'gzip'])(
  'a download (%s) fails, and never looks complete, when its reader is deactivated',
  async encoding => {
    await addBulkyRecords();
    const download = await startUnreadDownload(encoding);
    expect(download.statusCode).toBe(200);
    await ok(
      company.admin.org.patch(`/members/${company.leader.id}`, {active: false}),
    );
    await expect(text(download)).rejects.toThrow('aborted');
  },
);
