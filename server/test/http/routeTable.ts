import {randomUUID} from 'node:crypto';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {
  fileForm,
  makeJpeg,
  uploadImage,
  uploadSmallCopy,
} from '../../../test/support/images';
import {reportOf} from '../../../test/support/organisation';
import type {TestServer} from '../../../test/support/server';

/** From the least trusted caller to the most. */
export const CALLERS = [
  'anyone',
  'outsider',
  'worker',
  'leader',
  'manager',
  'unitAdmin',
  'admin',
] as const;
export type Caller = (typeof CALLERS)[number];

/** A well-formed request, and the least trusted caller who may make it. */
export interface Row {
  needs: Caller;
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: Record<string, unknown> | FormData;
}

/** One row for every route, aimed at real things in a fresh organisation. `~` stands for `/orgs/:orgId`. */
export async function setUpRouteTable(
  server: TestServer,
): Promise<{company: Company; table: Record<string, Row>}> {
  const company = await addCompany(server);
  const {admin, worker, hazard, units} = company;
  const email = `${randomUUID()}@example.com`;
  const password = 'a long private phrase';
  const rule = {
    condition: {kind: 'always'} as const,
    priority: 'low' as const,
    channels: ['email' as const],
    recipientMemberIds: [admin.id],
  };
  const content = {
    name: 'Toolbox talk',
    description: '',
    unitIds: [units.crew],
    fields: [{key: 'topic', label: 'Topic', type: 'text'}],
  };
  const newInvite = {email, role: 'worker', unitId: units.crew};
  const failures = {memberId: worker.id, channel: 'sms', cause: 'no_phone'};

  const invite = {
    id: (
      await ok(
        admin.org.post('/invites', {...newInvite, email: `first-${email}`}),
      )
    ).id,
  };
  const form = {id: (await ok(admin.org.post('/templates', content))).id};
  const record = {id: (await company.submit()).id};
  const newTask = {
    text: 'Fit a guard',
    ownerId: worker.id,
    dueOn: '2040-01-06',
  };
  const task = {id: randomUUID()};
  await ok(
    company.leader.org.put(
      `/submissions/${record.id}/tasks/${task.id}`,
      newTask,
    ),
  );
  const photo = await makeJpeg({width: 640});
  const small = {key: await uploadSmallCopy(worker, company.id, photo)};
  const role = {
    id: (await company.addPerson('Sione Fifita', [['worker', units.crew]])).id,
    unitId: await company.addUnit('Night shift', units.crew),
  };
  const refused = {id: randomUUID()};
  const leaver = await company.addPerson('Kim Wu', [['worker', units.crew]]);
  await ok(admin.org.patch(`/members/${leaver.id}`, {active: false}));
  await leaver.http.put(
    `/submissions/${refused.id}`,
    reportOf(hazard, units.crew, {what: 'Slip'}),
  );

  const table: Record<string, Row> = {
    'GET /health': {needs: 'anyone'},
    'GET /health/alerts': {needs: 'anyone'},
    'GET /texts/reports/:id': {
      needs: 'anyone',
      params: {id: randomUUID()},
      query: {signature: 'forged', type: '1'},
    },
    'POST /texts/incoming': {needs: 'anyone', query: {key: 'wrong'}},
    'GET /ping': {needs: 'anyone'},
    'POST /auth/login': {needs: 'anyone', body: {email, password}},
    'POST /auth/code/request': {needs: 'anyone', body: {email}},
    'POST /auth/code/verify': {needs: 'anyone', body: {email, code: '123456'}},
    'POST /auth/refresh': {needs: 'anyone', body: {refreshToken: 'old'}},
    'POST /auth/logout': {needs: 'anyone', body: {refreshToken: 'old'}},
    'GET /invites/:code': {needs: 'anyone', params: {code: 'unknown'}},
    'POST /invites/:code/accept': {
      needs: 'anyone',
      params: {code: 'unknown'},
      body: {name: 'Pat', phone: '021 555 0199', password},
    },
    'GET /me': {needs: 'outsider'},
    'PUT /me/password': {needs: 'outsider', body: {password, code: '123456'}},

    'POST /media': {
      needs: 'worker',
      query: {orgId: company.id},
      body: fileForm(await makeJpeg()),
    },
    'GET /media/:key': {
      needs: 'worker',
      params: {key: await uploadImage(worker, company.id)},
    },
    'GET /media/:key/full': {needs: 'worker', params: small},
    'POST /media/:key/full': {
      needs: 'worker',
      params: small,
      query: {offset: '0'},
      body: fileForm(photo),
    },
    'DELETE /media/:key/full': {needs: 'worker', params: small},
    'PUT /submissions/:id': {
      needs: 'worker',
      params: {id: randomUUID()},
      body: reportOf(hazard, units.crew, {what: 'Slip'}),
    },

    'GET ~': {needs: 'worker'},
    'PATCH ~': {
      needs: 'admin',
      body: {
        name: 'Kauri',
        timeZone: 'UTC',
        country: 'NZ',
        chaseSeconds: {high: 600, critical: 60},
      },
    },
    'GET ~/units': {needs: 'worker'},
    'POST ~/units': {
      needs: 'unitAdmin',
      body: {name: 'Crew 5', parentId: units.region},
    },
    'PATCH ~/units/:id': {
      needs: 'unitAdmin',
      params: {id: role.unitId},
      body: {name: 'Nights', parentId: units.crew},
    },

    'GET ~/invites': {needs: 'unitAdmin'},
    'POST ~/invites': {needs: 'unitAdmin', body: newInvite},
    'POST ~/invites/:id/resend': {needs: 'unitAdmin', params: invite},
    'DELETE ~/invites/:id': {needs: 'unitAdmin', params: invite},
    'GET ~/members': {needs: 'worker'},
    'GET ~/members/:id/held': {needs: 'unitAdmin', params: {id: worker.id}},
    'GET ~/contacts': {needs: 'worker'},
    'PATCH ~/members/:id': {
      needs: 'worker',
      params: {id: worker.id},
      body: {name: 'Tama', phone: '021 555 0198', language: 'en'},
    },
    'PUT ~/members/:id/roles/:unitId': {
      needs: 'unitAdmin',
      params: role,
      body: {role: 'leader'},
    },
    'DELETE ~/members/:id/roles/:unitId': {needs: 'unitAdmin', params: role},

    'GET ~/templates': {needs: 'worker'},
    'GET ~/templates/names': {needs: 'worker'},
    'GET ~/templates/:id': {needs: 'worker', params: {id: hazard.id}},
    'POST ~/templates': {needs: 'unitAdmin', body: content},
    'PATCH ~/templates/:id': {needs: 'unitAdmin', params: form, body: content},
    'POST ~/templates/:id/publish': {needs: 'unitAdmin', params: form},
    'POST ~/templates/:id/archive': {needs: 'unitAdmin', params: form},
    'DELETE ~/templates/:id': {
      needs: 'unitAdmin',
      params: {id: (await ok(admin.org.post('/templates', content))).id},
    },

    'GET ~/submissions': {needs: 'worker'},
    'GET ~/submissions/count': {needs: 'worker'},
    'POST ~/submissions/check': {
      needs: 'worker',
      body: {ids: [record.id], checkpoint: {fromMs: 0, toMs: 1, digest: 'old'}},
    },
    'GET ~/refused-reports': {needs: 'unitAdmin'},
    'DELETE ~/refused-reports/:id': {needs: 'unitAdmin', params: refused},
    'GET ~/submissions.csv': {needs: 'worker'},
    'GET ~/submissions.xlsx': {needs: 'worker'},
    'GET ~/submissions/:id': {needs: 'worker', params: record},
    'POST ~/submissions/:id/comments': {
      needs: 'worker',
      params: record,
      body: {id: randomUUID(), text: 'Cones are out'},
    },
    'POST ~/submissions/:id/events': {
      needs: 'leader',
      params: record,
      body: {id: randomUUID(), action: 'acknowledge', note: 'Seen'},
    },
    'GET ~/trends': {needs: 'manager'},

    'PUT ~/submissions/:id/tasks/:taskId': {
      needs: 'leader',
      params: {...record, taskId: randomUUID()},
      body: newTask,
    },
    'GET ~/tasks': {needs: 'worker'},
    'GET ~/tasks/count': {needs: 'worker'},
    'POST ~/tasks/check': {needs: 'worker', body: {ids: [task.id]}},
    'GET ~/tasks/:id': {needs: 'worker', params: task},
    'POST ~/tasks/:id/events': {
      needs: 'leader',
      params: task,
      body: {
        id: randomUUID(),
        action: 'redate',
        dueOn: '2040-01-13',
        note: 'Parts are late',
      },
    },
    'GET ~/task-owners': {needs: 'leader', query: {q: 'tama'}},

    'GET ~/alert-rules': {needs: 'admin'},
    'POST ~/alert-rules': {needs: 'admin', body: rule},
    'PATCH ~/alert-rules/:id': {
      needs: 'admin',
      params: {id: await company.addRule(rule)},
      body: rule,
    },
    'DELETE ~/alert-rules/:id': {
      needs: 'admin',
      params: {id: await company.addRule(rule)},
    },
    'GET ~/alerts': {needs: 'worker'},
    'GET ~/alerts/count': {needs: 'worker'},
    'POST ~/alerts/read': {needs: 'worker', body: {submissionId: record.id}},
    'GET ~/deliveries': {needs: 'unitAdmin', query: {state: 'failed'}},
    'GET ~/deliveries/failures': {needs: 'unitAdmin'},
    'POST ~/deliveries/resend': {needs: 'unitAdmin', body: failures},
    'POST ~/deliveries/resend-all': {needs: 'unitAdmin'},
    'POST ~/deliveries/dismiss': {needs: 'unitAdmin', body: failures},
    'GET ~/channels': {needs: 'unitAdmin'},
    'POST ~/channels/:channel/test': {
      needs: 'unitAdmin',
      params: {channel: 'email'},
    },
  };
  return {company, table};
}
