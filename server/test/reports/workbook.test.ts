import {randomBytes} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {setTimeout as delay} from 'node:timers/promises';
import {createOrgChart, type FieldInput} from '@crewline/domain';
import {readXlsx} from 'hucre/xlsx';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {sheetsOf} from '../../../test/support/workbook';
import {translate} from '../../src/messages/translate';
import type {ExportRow} from '../../src/reports/export/batch';
import type {Chunk, Table} from '../../src/reports/export/format';
import {writeWorkbook} from '../../src/reports/export/workbook';
import {addRecords} from '../lists/records';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

const addForm = (fields: FieldInput[]) =>
  company.addForm({name: 'Cold store', unitIds: [company.units.hq], fields});

const download = (query = '', person = company.leader): Promise<Buffer> =>
  ok(person.org.get(`/submissions.xlsx${query}`));

test('each cell has its type, and the headings and words are in the reader’s language', async () => {
  const answers = {
    text: '00417',
    number: 1.125,
    yesNo: true,
    singleChoice: '1/2',
    multiChoice: ['1/2', 'Fog'],
    date: '2026-06-30',
    time: '14:05',
    dateTime: '2026-06-30T14:05:00-07:00',
    location: {lat: -38.137, lng: 176.25, accuracyM: 8, description: '007'},
    scale: 1,
  };
  const {id: templateId} = await addForm(
    Object.keys(answers).map(key => ({
      key,
      label: key,
      type: key as FieldInput['type'],
      options: ['1/2', 'Fog'],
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
  const {leader} = company;
  await ok(leader.org.patch(`/members/${leader.id}`, {language: 'es'}));

  expect(await sheetsOf(await download())).toEqual({
    Informes: [
      {
        ID: id,
        Formulario: 'Cold store',
        Versión: 1,
        Estado: 'Confirmado',
        Prioridad: 'Baja',
        Unidad: 'Crew 4',
        'Unidad de origen': 'Crew 4',
        Autor: 'Tama Reed',
        'A cargo de': 'Jo Park',
        'Escrito (Pacific/Auckland)': new Date('2026-06-30T23:55:00Z'),
        'Recibido (Pacific/Auckland)': new Date('2026-07-01T00:10:00Z'),
        'Primera respuesta (Pacific/Auckland)': new Date(
          '2026-07-01T00:15:30Z',
        ),
        'Cerrado (Pacific/Auckland)': null,
        text: '00417',
        number: 1.125,
        yesNo: 'Sí',
        singleChoice: '1/2',
        multiChoice: '1/2; Fog',
        date: new Date('2026-06-30'),
        time: new Date('1899-12-30T14:05:00Z'),
        dateTime: new Date('2026-07-01T09:05:00Z'),
        'location (latitud)': -38.137,
        'location (longitud)': 176.25,
        'location (precisión en m)': 8,
        'location (descripción)': '007',
        scale: 1,
        'Número de informe': 1,
      },
    ],
  });
});

test('what people typed comes back as they typed it, and is never a formula', async () => {
  const typed = [
    '=1+1',
    '@SUM(A1)',
    '-5',
    '1E5',
    'TRUE',
    '</t></is><f>1</f> &amp; "Whangārei"\nsecond\tline 🦺',
    'part_x0041_x0042_ \u0007\uFFFF',
  ];
  const {id: templateId} = await addForm([
    ...typed.map((_, index): FieldInput => ({
      key: `k${index}`,
      label: `=A${index}_x0041_`,
      type: 'longText',
    })),
    {key: 'built', label: 'Built', type: 'date'},
  ]);
  const answers = Object.fromEntries(
    typed.map((text, index) => [`k${index}`, text]),
  );
  await addRecords(server, company, [
    {templateId, answers: {...answers, built: '1887-05-01'}},
  ]);

  // This reader undoes the format's escapes, as spreadsheets do.
  const {rows, cells} = (await readXlsx(await download())).sheets[0]!;
  expect(rows[0]![13]).toBe('=A0_x0041_');
  expect(rows[1]!.slice(13)).toEqual([...typed, '1887-05-01', 1]);
  expect([...(cells?.values() ?? [])].filter(cell => cell.formula)).toEqual([]);
});

test('text keeps its spaces and control characters, and is cut only where a cell ends', async () => {
  const odd = '  00417\r\n\u000b\u001b ';
  const {id: templateId} = await addForm([
    {key: 'odd', label: 'Odd', type: 'longText'},
    {key: 'long', label: 'Long', type: 'longText'},
  ]);
  await addRecords(server, company, [
    {templateId, answers: {odd, long: 'x'.repeat(40_000)}},
  ]);

  const {rows} = (await readXlsx(await download())).sheets[0]!;
  expect(rows[1]!.slice(13)).toEqual([odd, `${'x'.repeat(32_766)}…`, 1]);
});

test('an answer stands under the words that it was given to', async () => {
  const guard: FieldInput = {
    key: 'guard',
    label: 'Guard fitted?',
    type: 'yesNo',
  };
  const where: FieldInput = {key: 'where', label: 'area', type: 'text'};
  const {id: templateId} = await addForm([guard, where]);
  const fields = [
    {...guard, label: 'Guard missing?'},
    {...where, label: 'Área'},
  ];
  await ok(company.admin.org.patch(`/templates/${templateId}`, {fields}));
  await ok(company.admin.org.post(`/templates/${templateId}/publish`, {}));
  await addRecords(server, company, [
    {templateId, answers: {guard: true, where: 'Old'}},
    {templateId, templateVersion: 2, answers: {guard: false, where: 'New'}},
  ]);

  const {Submissions = []} = await sheetsOf(await download());
  expect(Submissions.map(row => Object.entries(row).slice(13))).toEqual([
    [
      ['Guard missing?', 'No'],
      ['Guard fitted?', null],
      ['Área', 'New'],
      ['Record number', 2],
    ],
    [
      ['Guard missing?', null],
      ['Guard fitted?', 'Yes'],
      ['Área', 'Old'],
      ['Record number', 1],
    ],
  ]);
});

test('it holds every row that the reader’s list holds, each under its own form’s columns', async () => {
  const {id: templateId} = await addForm([
    {key: 'what', label: 'What', type: 'text'},
  ]);
  const ids = await addRecords(server, company, [
    ...Array(120).fill({}),
    {templateId, answers: {what: 'Ice'}, authorId: company.leader.id},
  ]);
  const rowsOf = async (file: Promise<Buffer>) =>
    (await sheetsOf(await file)).Submissions!;

  const all = await rowsOf(download());
  expect(all.map(row => row.ID)).toEqual(ids.toReversed());
  expect(all.slice(0, 2)).toMatchObject([
    {'Cold store: What': 'Ice', 'Hazard: What is the hazard?': null},
    {'Cold store: What': null, 'Hazard: What is the hazard?': 'Loose rock'},
  ]);
  expect(await rowsOf(download(`?templateId=${templateId}`))).toMatchObject([
    {What: 'Ice'},
  ]);
  expect(
    await rowsOf(download(`?templateId=${templateId}`, company.worker)),
  ).toEqual([]);
});

function tableOf(ids: Iterable<string>, width = 1): Table {
  const layout = {
    formName: '',
    fields: [],
    block: {before: 0, width: 0, after: 0},
  };
  async function* chunks(): AsyncGenerator<Chunk> {
    for (const id of ids)
      yield {
        chart: createOrgChart([], []),
        lines: [{layout, row: {id, answersJson: '{}'} as ExportRow}],
      };
  }
  return {
    columns: Array(width).fill({heading: 'ID', type: 'text'}),
    chunks: chunks(),
    timeZone: 'UTC',
    t: translate('en'),
  };
}

test('rows that a sheet cannot hold go on to the next, under the same headings', async () => {
  const file = await buffer(writeWorkbook(tableOf('abcde'), 3));
  expect(await sheetsOf(file)).toMatchObject({
    Submissions: [{ID: 'a'}, {ID: 'b'}],
    Submissions_2: [{ID: 'c'}, {ID: 'd'}],
    Submissions_3: [{ID: 'e'}],
  });
});

test('more columns than a sheet has are refused before anything is sent', () => {
  expect(() => writeWorkbook(tableOf([], 16_385))).toThrow(
    'one form at a time',
  );
});

test('a failure part of the way through fails the file', async () => {
  function* failingIds(): Generator<string> {
    yield 'a';
    throw new Error('The reader has lost access');
  }
  await expect(buffer(writeWorkbook(tableOf(failingIds())))).rejects.toThrow(
    'lost access',
  );
});

test('rows are never made far ahead of a slow reader', async () => {
  const rowBytes = 5000;
  let made = 0;
  function* incompressibleIds(): Generator<string> {
    for (; made < 400 * rowBytes; made += rowBytes)
      yield randomBytes(rowBytes).toString('base64');
  }

  let read = 0;
  for await (const piece of writeWorkbook(tableOf(incompressibleIds()))) {
    read += piece.length;
    await delay(5);
    expect(made - read).toBeLessThan(500_000);
  }
  expect(read).toBeGreaterThan(2_000_000);
});
