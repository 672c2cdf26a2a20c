type Ids = Record<
  'signIn' | 'org' | 'member' | 'unit' | 'form' | 'report' | 'file',
  string
>;

/** What the first release writes. Every later release must open these as they are, so never edit them. */
export function storedByFirstRelease(
  serverUrl: string,
  ids: Ids,
): Record<string, string> {
  const at = '2027-01-05T02:00:00.000Z';
  const field = {
    required: false,
    options: [],
    min: null,
    max: null,
    dateInput: 'popup',
  };
  const form = {
    id: ids.form,
    version: 1,
    name: 'Hazard',
    description: '',
    unitIds: [ids.unit],
    defaultPriority: 'low',
    fields: [
      {...field, key: 'what', label: 'What is the hazard?', type: 'longText'},
      {...field, key: 'photos', label: 'Photos', type: 'photo'},
    ],
  };
  const filled = {form, unitId: ids.unit, createdAt: at};
  const queued = {v: 1, queuedAt: at, attention: null};
  const record = {id: ids.report, templateName: 'Hazard', priority: 'low'};

  const draft = {
    v: 1,
    id: crypto.randomUUID(),
    ...filled,
    inputs: {what: 'Half writ'},
    revision: 3,
    updatedAt: at,
  };
  const items = [
    {
      ...queued,
      id: ids.report,
      order: 1,
      kind: 'report',
      ...filled,
      answers: {what: 'Washout', photos: [ids.file]},
      uploads: {},
      draftRevision: 2,
    },
    {
      ...queued,
      id: crypto.randomUUID(),
      order: 2,
      kind: 'comment',
      record,
      text: 'Wrong road',
    },
    {
      ...queued,
      id: crypto.randomUUID(),
      order: 3,
      kind: 'action',
      record,
      action: 'withdraw',
      note: null,
      fromUnitId: ids.unit,
    },
  ];
  const membership = {
    orgId: ids.org,
    orgName: 'Kauri Forestry',
    memberId: ids.member,
    name: 'Tama Reed',
    phone: null,
    language: 'en',
    optIn: {email: true, sms: true, push: true},
    primaryUnitId: ids.unit,
    roles: [{unitId: ids.unit, role: 'worker'}],
  };
  const me = {
    email: 'tama@example.com',
    hasPassword: true,
    memberships: [membership],
  };
  const account = {id: ids.signIn, serverUrl, me, orgId: ids.org};
  const session = {
    v: 1,
    serverUrl,
    account,
    expired: false,
    toRevoke: [],
    clock: null,
  };

  const owner = `member/${encodeURIComponent(serverUrl)}/${ids.org}/${ids.member}`;
  return Object.fromEntries([
    ['session', JSON.stringify(session)],
    [`${owner}/draft/${draft.id}`, JSON.stringify(draft)],
    ...items.map(item => [`${owner}/outbox/${item.id}`, JSON.stringify(item)]),
  ]);
}
