import {checkAnswers} from '@crewline/domain';
import {givePassword, PASSWORD} from '../../../test/support/browser/signIn';
import {
  createNodeDevice,
  looseImage,
  type NodeDevice,
  type NodeDisk,
} from '../../../test/support/nodeDevice';
import {memberOf, workspaceOf} from '../../../test/support/nodeOutbox';
import type {
  ServerAccess,
  TestPerson,
} from '../../../test/support/organisation';
import {systemRuntime, type Runtime} from '../../src/api/runtime';
import {createCore, type Core} from '../../src/core/createCore';
import type {MemberParts, Workspace} from '../../src/core/workspace';
import type {
  DraftEditor,
  PhotosLeftOut,
} from '../../src/core/outbox/drafts/draftEditor';
import {createLink, type Link} from './link';
import {createSteeredTime, type SteeredTime} from './steeredTime';

/** One run of the app, below its screens. */
export interface RunningApp extends Pick<
  Core,
  'session' | 'auth' | 'resume' | 'outboxes' | 'sendAll'
> {
  core: Core;
  runtime: Runtime;
  device: NodeDevice;
  disk: NodeDisk;
  link: Link;
  time: SteeredTime;
  signIn(person: TestPerson): Promise<void>;
  member(): MemberParts;
  startWorkspace(): Workspace;
  attach(
    editor: DraftEditor,
    fieldKey: string,
    ...photos: Buffer[]
  ): Promise<PhotosLeftOut>;
  kill(): void;
}

/** The session has not read its storage yet: `session.reload()` waits for that. */
export function launchApp(
  server: ServerAccess,
  disk?: NodeDisk,
  fixedServerUrl: string | null = server.url,
): RunningApp {
  const device = createNodeDevice(fixedServerUrl, disk);
  const link = createLink(device.upload);
  device.upload = link.upload;
  const time = createSteeredTime(server.clock.now().getTime());
  const {httpAdapter, openSocket} = link;
  const runtime: Runtime = {...systemRuntime, ...time, httpAdapter, openSocket};
  const core = createCore(device, runtime);
  const {session, auth, resume} = core;

  return {
    core,
    runtime,
    device,
    disk: device.disk,
    link,
    time,
    session,
    auth,
    resume,
    outboxes: core.outboxes,
    sendAll: core.sendAll,
    async signIn(person) {
      await Promise.all([session.reload(), givePassword(server, person)]);
      await auth.signInWithPassword({email: person.email, password: PASSWORD});
    },
    member: () => memberOf(core),
    startWorkspace: () => workspaceOf(core),
    attach(editor, fieldKey, ...photos) {
      device.offered = photos.map(bytes => looseImage(device.disk, bytes));
      return editor.addPhotos(fieldKey, 'gallery', checkAnswers);
    },
    kill() {
      device.kill();
      time.stop();
      link.close();
    },
  };
}

/** The id of a draft that must be valid. */
export async function submit(editor: DraftEditor): Promise<string> {
  const result = await editor.submit(checkAnswers);
  if ('problems' in result) throw new Error(JSON.stringify(result.problems));
  return result.id;
}
