import {
  exampleForm,
  type ExampleId,
  type SubmissionDetail,
} from '@crewline/domain';
import {afterAll, beforeAll} from 'vitest';
import {givePassword, PASSWORD} from '../support/browser/signIn';
import {addCompany, type Company} from '../support/company';
import {ok} from '../support/http';
import type {TestForm, TestPerson} from '../support/organisation';
import {startTestServer, type TestServer} from '../support/server';
import type {Phone} from './phone';

/** The usual company on the real server, with the steps that phones take there. */
export interface Workplace extends Company {
  server: TestServer;
  addExample(id: ExampleId): Promise<TestForm>;
  /** From Sign in, once the phone has the server's address. */
  enterPassword(phone: Phone, person: TestPerson): Promise<void>;
  /** From a new install to Home. */
  signIn(phone: Phone, person: TestPerson): Promise<void>;
  /** Waits for the email with their code. */
  signInLink(phone: Phone, person: TestPerson): Promise<string>;
  /** Newest first. */
  records(): Promise<SubmissionDetail[]>;
}

async function addWorkplace(server: TestServer): Promise<Workplace> {
  const company = await addCompany(server);
  const {admin, units} = company;

  async function enterPassword(
    phone: Phone,
    person: TestPerson,
  ): Promise<void> {
    await givePassword(server, person);
    await phone.type('Email address', person.email);
    await phone.type('Password', PASSWORD);
    await phone.press('Sign in');
  }

  return {
    ...company,
    server,
    enterPassword,
    addExample: id =>
      company.addForm({...exampleForm(id, 'en'), unitIds: [units.hq]}),
    async signIn(phone, person) {
      await phone.launch();
      await phone.press("Set the server's address");
      await phone.type('Server address', server.url);
      await phone.press('Save');
      await enterPassword(phone, person);
      await phone.see('Live');
    },
    signInLink: (phone, {email}) =>
      phone.until(
        'code email',
        () =>
          server.mailer.sent
            .findLast(({to}) => to === email)
            ?.text.match(/http\S+sign-in#\S+/)?.[0],
      ),
    async records() {
      const {items} = await ok(admin.org.get('/submissions'));
      return Promise.all(
        items.map(({id}: {id: string}) =>
          ok(admin.org.get(`/submissions/${id}`)),
        ),
      );
    },
  };
}

/** Serves for the length of the test file. The result adds a company for one test. */
export function serveWorkplaces(): () => Promise<Workplace> {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());
  return () => addWorkplace(server);
}
