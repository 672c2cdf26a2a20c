import type {Submission, SubmissionDetail, Template} from '@crewline/domain';
import {afterAll, afterEach, beforeAll, beforeEach} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import type {NodeDisk} from '../../../test/support/nodeDevice';
import type {MemberParts} from '../../src/core/workspace';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {until} from '../../src/api/store';
import type {Outbox} from '../../src/core/outbox/createOutbox';
import type {Drafts} from '../../src/core/outbox/drafts/createDrafts';
import type {DraftEditor} from '../../src/core/outbox/drafts/draftEditor';
import type {OutboxView} from '../../src/core/outbox/outboxView';
import {launchApp, submit, type RunningApp} from './runningApp';

export interface Scene {
  server: TestServer;
  company: Company;
  hazard: Template;
  launch(disk?: NodeDisk, fixedServerUrl?: string | null): Promise<RunningApp>;
  /** Signed in, by default as the worker, with the outbox running. */
  open(person?: TestPerson): Promise<RunningApp & MemberParts>;
  /** Another tab, or with the first killed, the next start. */
  reopen(app: RunningApp): Promise<RunningApp & MemberParts>;
  addForm(
    content: Omit<Parameters<Company['addForm']>[0], 'unitIds'>,
  ): Promise<Template>;
  fill(drafts: Drafts, what: string, form?: Template): DraftEditor;
  queue(drafts: Drafts, what: string, form?: Template): Promise<string>;
  /** The records that the leader can read, oldest first. */
  arrived(): Promise<Submission[]>;
  record(id: string): Promise<SubmissionDetail>;
}

/** One server for the file, and a fresh company for each test. */
export function setScene(): Scene {
  const apps: RunningApp[] = [];

  async function formOf(id: string): Promise<Template> {
    const {items} = await ok(scene.company.worker.org.get('/templates'));
    return items.find((form: Template) => form.id === id);
  }

  const methods: Omit<Scene, 'server' | 'company' | 'hazard'> = {
    async launch(disk, fixedServerUrl) {
      const app = launchApp(scene.server, disk, fixedServerUrl);
      apps.push(app);
      await app.session.reload();
      return app;
    },
    async open(person = scene.company.worker) {
      const app = await scene.launch();
      await app.signIn(person);
      return withOutbox(app);
    },
    async reopen({disk, link}) {
      const app = await scene.launch(disk);
      app.link.carrier = link.carrier;
      return withOutbox(app);
    },
    async addForm(content) {
      const {addForm, units} = scene.company;
      return formOf((await addForm({...content, unitIds: [units.hq]})).id);
    },
    fill(drafts, what, form = scene.hazard) {
      const editor = drafts.start(form, scene.company.units.crew);
      editor.setInput('what', what);
      return editor;
    },
    queue: (drafts, what, form) => submit(scene.fill(drafts, what, form)),
    arrived: async () =>
      (
        await ok(scene.company.leader.org.get('/submissions?limit=200'))
      ).items.reverse(),
    record: id => ok(scene.company.baseManager.org.get(`/submissions/${id}`)),
  };
  const scene = methods as Scene;

  beforeAll(async () => void (scene.server = await startTestServer()));
  beforeEach(async () => {
    scene.company = await addCompany(scene.server);
    scene.hazard = await formOf(scene.company.hazard.id);
  });
  afterEach(() => apps.splice(0).forEach(app => app.kill()));
  afterAll(() => scene.server.stop());
  return scene;
}

async function withOutbox(app: RunningApp): Promise<RunningApp & MemberParts> {
  const parts = app.member();
  await until(parts.outbox, ({status}) => status !== 'loading');
  await until(parts.drafts, ({status}) => status !== 'loading');
  return {...app, ...parts};
}

export function drained(outbox: Outbox): Promise<OutboxView> {
  return until(outbox, ({status, count}) => status === 'ready' && count === 0);
}

/** Each item has gone, waits for its next try, or needs attention. */
export function settled(outbox: Outbox): Promise<OutboxView> {
  return until(
    outbox,
    ({status, entries}) =>
      status !== 'loading' &&
      entries.every(({item, nextTryAtMs}) => item.attention || nextTryAtMs),
  );
}

export function storedKeys(
  {disk}: RunningApp,
  kind: 'draft' | 'outbox' | 'sent',
): string[] {
  return [...disk.storage.keys()].filter(key => key.includes(`/${kind}/`));
}

export function fillStorage({device}: RunningApp): void {
  device.beforeAccess = ({kind}) => {
    if (kind === 'write') throw new Error('No space left');
  };
}

export function mendStorage({device}: RunningApp): void {
  device.beforeAccess = () => {};
}
