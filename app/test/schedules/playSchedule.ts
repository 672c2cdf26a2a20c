import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import type {Submission, Template} from '@crewline/domain';
import {purgeUnusedMedia} from '../../../server/src/media/purge';
import {
  createNodeDevice,
  createNodeDisk,
  looseImage,
  never,
  type NodeDisk,
} from '../../../test/support/nodeDevice';
import {signedIn} from '../../../test/support/nodeOutbox';
import type {MemberParts} from '../../src/core/workspace';
import type {TestPerson} from '../../../test/support/organisation';
import type {TestServer} from '../../../test/support/server';
import {ApiError} from '../../src/api/http/apiError';
import type {DraftEditor} from '../../src/core/outbox/drafts/draftEditor';
import {imagesIn} from '../../src/core/outbox/storage/imageIds';
import {removeStrayFiles} from '../../src/core/outbox/storage/strayFiles';
import {PIN_TRIES} from '../../src/core/people/pin';
import {answers, cut, losesReply, working, type Carrier} from '../support/link';
import {launchApp, submit, type RunningApp} from '../support/runningApp';
import {storedKeys} from '../support/scene';
import {DAY, MINUTE} from '../support/steeredTime';
import {loseSinceDump} from './loseSinceDump';
import {finishTask, playTask, type PlayedTask} from './playTask';
import type {BackgroundRun, Fate, Schedule, Step} from './schedule';

/** Two people who share a tablet. */
export interface Cast {
  server: TestServer;
  people: [TestPerson, TestPerson];
  unitId: string;
  forms: Record<'routine' | 'urgent', Template>;
  photos: Buffer[];
  signature: Buffer;
  /** Someone else's new record, in a unit that both people lead. */
  addRecordToLead(): Promise<Submission>;
}

export interface Written {
  author: TestPerson;
  /** The screen said that it was saved. Otherwise the app ended or storage failed first. */
  confirmed: boolean;
  images: Buffer[];
  /** A comment's record, or the one that a mistaken report would make. */
  recordId?: string;
}

export interface Played {
  /** Both by their text, which is unique. */
  reports: Map<string, Written>;
  comments: Map<string, Written>;
  tasks: PlayedTask[];
  /** Ids of reports that the screen said were taken back. */
  takenBack: string[];
  /** Ids of records that a restore lost or reopened. */
  lost: string[];
  disk: NodeDisk;
}

const PIN = '2580';
const UNATTENDED_MS = 45_000;

/** The stored keys, other than those of sent reports and of whose records are where. */
export function unfinished({storage}: NodeDisk): string[] {
  return [...storage.keys()].filter(key => !/\/sent|^owner\//.test(key));
}

class WriteFailure extends Error {}

/** Plays the schedule. Then the faults stop, the device sends with nobody at it, and each person returns to finish their drafts. */
export async function playSchedule(
  cast: Cast,
  schedule: Schedule,
): Promise<Played> {
  const {server, people, unitId, forms} = cast;
  const played: Played = {
    reports: new Map(),
    comments: new Map(),
    tasks: [],
    takenBack: [],
    lost: [],
    disk: createNodeDisk(),
  };
  const {disk} = played;
  const lastReportOf = new Map<TestPerson, string>();
  let faults: Omit<Schedule, 'steps'> = {
    fates: [],
    partFates: [],
    storageFaults: [],
  };
  let [person] = people;
  let leavesBy: 'changeUser' | 'switchPerson' = 'changeUser';
  let photosTaken = 0;
  let running: {app: RunningApp; parts?: MemberParts} | undefined;
  const backgroundRuns = new Set<RunningApp>();

  const nextPhoto = (): Buffer =>
    cast.photos[photosTaken++ % cast.photos.length]!;

  function launch(): RunningApp {
    const app = launchApp(server, disk);
    const carriers: Record<Fate, Carrier> = {
      arrives: working,
      dropped: cut,
      replyLost: losesReply,
      wifiPage: answers(200, '<html>Sign in to Wi-Fi</html>'),
      badGateway: answers(502),
      appEndsInFlight: ({pass}) =>
        pass()
          .finally(() => end(app))
          .then(never<never>, never<never>),
    };
    app.link.carrier = exchange =>
      carriers[
        faults[exchange.upload?.range ? 'partFates' : 'fates'].shift() ??
          'arrives'
      ](exchange);
    app.device.beforeAccess = ({kind}) => {
      const [next] = faults.storageFaults;
      if (kind === 'read' || !next || next.afterWrites-- > 0) return;
      faults.storageFaults.shift();
      if (next.kind === 'writeFails') throw new WriteFailure();
      end(app);
    };
    return app;
  }

  /** Without an argument, it ends all that runs on the device. */
  function end(only?: RunningApp): void {
    for (const app of only ? [only] : [running?.app, ...backgroundRuns]) {
      if (!app) continue;
      app.kill();
      backgroundRuns.delete(app);
      if (running?.app === app) running = undefined;
    }
  }

  /** Resolves with whether the run said that nothing was left. */
  async function runInBackground({accesses}: BackgroundRun): Promise<boolean> {
    const app = launch();
    const {beforeAccess, killed} = app.device;
    backgroundRuns.add(app);
    app.device.beforeAccess = access =>
      accesses-- > 0 ? beforeAccess(access) : end(app);
    const allSent = await Promise.race([app.sendAll(), killed]);
    end(app);
    return allSent === true;
  }

  /** False when the app ended, or showed an error, before the work was done. */
  function survives(app: RunningApp, work: Promise<unknown>): Promise<boolean> {
    const shownError = (error: unknown): false => {
      if (error instanceof WriteFailure || error instanceof ApiError)
        return false;
      throw error;
    };
    return Promise.race([
      work.then(() => true, shownError),
      app.device.killed.then(() => false),
    ]);
  }

  async function enter(app: RunningApp): Promise<unknown> {
    const state = app.session.get();
    const listed =
      state.status === 'locked' &&
      state.people.find(({email}) => email === person.email);
    return listed && !listed.needsSignIn
      ? app.session.lock.unlock(listed.signInId, PIN)
      : app.signIn(person);
  }

  async function signIn(run: NonNullable<typeof running>): Promise<void> {
    const {session} = run.app;
    await session.reload();
    const state = session.get();
    if (disk.storage.get('session')?.includes('"expired":true'))
      throw new Error('A fault signed someone out');
    if (state.status !== 'signedIn' || state.me.email !== person.email) {
      run.parts = undefined;
      if (leavesBy === 'changeUser') await session.signOut();
      else if ('me' in state) {
        if (state.pin !== 'set') await session.lock.choosePin(PIN);
        await session.lock.handOver();
      }
      await enter(run.app);
    }
    if (signedIn(session).pin === 'needed') await session.lock.choosePin(PIN);
    run.parts ??= run.app.member();
    while (run.parts.drafts.get().status === 'loading' && running === run)
      await pause(1);
  }

  /** Opens the app and signs in, as often as it takes, and then tries the work once. */
  async function asPerson(
    work: (parts: MemberParts, app: RunningApp) => Promise<unknown>,
  ): Promise<boolean> {
    const run = (running ??= {app: launch()});
    if (!(await survives(run.app, signIn(run))) || !run.parts)
      return asPerson(work);
    return survives(run.app, work(run.parts, run.app));
  }

  async function send(editor: DraftEditor): Promise<void> {
    const {form, inputs} = editor.get().draft;
    const images = imagesIn(form.fields, inputs).map(({fileId}) =>
      disk.files.get(fileId)!,
    );
    const text = String(inputs.what);
    const written = played.reports.get(text) ?? {
      author: person,
      confirmed: false,
      images,
    };
    // After a failed Submit the draft is as it was last saved.
    if (!written.confirmed)
      played.reports.set(text, Object.assign(written, {images}));
    lastReportOf.set(written.author, await submit(editor));
    written.confirmed = true;
  }

  async function settle({outbox}: MemberParts, app: RunningApp): Promise<void> {
    const busy = (): boolean =>
      backgroundRuns.size > 0 ||
      ['reading', 'sending'].includes(outbox.activity.get());
    while (running?.app === app && busy()) await pause(2);
  }

  async function take(
    step: Step,
    parts: MemberParts,
    app: RunningApp,
  ): Promise<unknown> {
    switch (step.kind) {
      case 'report': {
        const editor = parts.drafts.start(
          forms[step.urgent ? 'urgent' : 'routine'],
          unitId,
        );
        editor.setInput('what', randomUUID());
        for (let taken = 0; taken < step.photos; taken++)
          await app.attach(editor, 'photos', nextPhoto());
        if (step.signed)
          await editor.setSignature('signed', looseImage(disk, cast.signature));
        return send(editor);
      }
      case 'mistake': {
        const {photos} = step;
        await take(
          {kind: 'report', photos, signed: false, urgent: true},
          parts,
          app,
        );
        const id = lastReportOf.get(person);
        const queued = parts.outbox
          .get()
          .reports.find(({item}) => item.id === id);
        if (!queued) return;
        lastReportOf.delete(person);
        played.reports.get(String(queued.item.answers.what))!.recordId = id;
        if (!step.noticedAtOnce) await settle(parts, app);
        await parts.outbox.takeBack(queued.item);
        return played.takenBack.push(queued.item.id);
      }
      case 'task': {
        const record = await cast.addRecordToLead();
        const task: PlayedTask = {record, byId: person.id, confirmed: []};
        played.tasks.push(task);
        return playTask(
          step,
          task,
          Array.from({length: step.photos}, nextPhoto),
          parts,
          app,
        );
      }
      case 'restore':
        return settle(parts, app);
      case 'comment': {
        const id = lastReportOf.get(person);
        if (!id) return;
        const [text, written] = [
          randomUUID(),
          {author: person, confirmed: false, images: [], recordId: id},
        ];
        played.comments.set(text, written);
        await parts.outbox.comment(
          {id, unitId, templateName: 'Hazard', priority: 'low'},
          text,
        );
        return (written.confirmed = true);
      }
      case 'signOut':
        return app.session.signOut();
      case 'wrongPins': {
        const {signInId} = signedIn(app.session);
        for (let tries = 0; tries < PIN_TRIES; tries++)
          await app.session.lock.unlock(signInId, '1470');
        return;
      }
      case 'changeUser':
      case 'switchPerson':
        leavesBy = step.kind;
        return (person = people[person === people[0] ? 1 : 0]);
      case 'backgroundRun': {
        if (step.appIs === 'paused') return app.sendAll();
        // Both go for the same items and tokens, while the next steps are taken.
        if (step.appIs === 'open') {
          void runInBackground(step);
          return parts.outbox.sendNow();
        }
        return;
      }
      case 'restart':
        return end();
      case 'expireTokens':
        return server.clock.advance({minutes: 16});
      case 'purgeUploads':
        await settle(parts, app);
        return purgeUploads(cast);
      case 'sendNow':
        return parts.outbox.sendNow();
      case 'wait':
        await settle(parts, app);
        return app.time.advance(step.minutes * MINUTE);
    }
  }

  async function statusOf(id: string): Promise<string | undefined> {
    const row = await server.database.db
      .selectFrom('submissions')
      .select('status')
      .where('id', '=', id)
      .executeTakeFirst();
    return row?.status;
  }

  /** It spares what the manual says is lost for good: reports of someone who has signed out, or that storage failed to keep. */
  async function restore(dumped: number): Promise<void> {
    end();
    const {account, sharers} = JSON.parse(disk.storage.get('session')!);
    const signedInNow = JSON.stringify([account, sharers]);
    const held = (): {kind: string; id: string; text: string}[] =>
      [...disk.storage].flatMap(([key, text]) => {
        const [memberId = '', kind = '', id = ''] = key.split('/').slice(3);
        return id.length === 36 &&
          kind !== 'draft' &&
          signedInNow.includes(memberId)
          ? {kind, id, text}
          : [];
      });
    const lost = await loseSinceDump(
      server.database.db,
      held().map(({id}) => id),
      dumped,
    );
    played.lost.push(...lost);

    async function isNoticed(id: string): Promise<boolean> {
      const copies = held().filter(one => one.id === id);
      if (copies.length !== 1 || copies[0]?.kind !== 'sent') return true;
      const isWithdrawal = copies[0].text.includes('"action":"withdraw"');
      const isQueued = held().some(
        ({kind, text}) =>
          kind === 'outbox' &&
          text.includes(id) &&
          text.includes('"action":"withdraw"'),
      );
      return (
        isQueued || ((await statusOf(id)) === 'submitted') !== isWithdrawal
      );
    }
    for (const id of lost)
      while (!(await isNoticed(id)))
        await asPerson(async (_parts, app) => {
          for (const outbox of [...app.outboxes.get().values()].flat())
            await outbox.sendNow();
          await pause(10);
        });
  }

  /** Whoever is locked out or signed out, everything queued goes and every sign-out ends. */
  async function sendUnattended(): Promise<void> {
    const app = launch();
    await app.session.reload();
    const giveUp = AbortSignal.timeout(UNATTENDED_MS);
    while (
      storedKeys(app, 'outbox').length > 0 ||
      app.session.accounts.get().some(({leftAtMs}) => leftAtMs)
    ) {
      if (giveUp.aborted)
        throw new Error(`Never finished: ${JSON.stringify([...disk.storage])}`);
      await pause(2);
      for (const outbox of [...app.outboxes.get().values()].flat())
        if (outbox.activity.get() === 'waiting') await outbox.sendNow();
    }
    app.kill();
  }

  async function finishEverything(
    parts: MemberParts,
    app: RunningApp,
  ): Promise<void> {
    const {outbox, drafts} = parts;
    await settle(parts, app);
    for (const draft of drafts.get().drafts) {
      const editor = drafts.edit(draft);
      const task = played.tasks.find(
        one => one.task && one.task.id === draft.taskId,
      );
      await (task ? finishTask(task, editor, parts, app) : send(editor));
    }
    while (unfinished(disk).some(key => key.includes(person.id))) {
      await pause(2);
      const {entries} = outbox.get();
      const stuck = entries.find(({item}) => item.attention);
      if (stuck)
        throw new Error(
          `Needs attention: ${JSON.stringify(stuck.item.attention)}`,
        );
      if (entries.some(({nextTryAtMs}) => nextTryAtMs)) await outbox.sendNow();
    }
  }

  await asPerson(async () => (faults = structuredClone(schedule)));
  for (const step of schedule.steps) {
    await asPerson((parts, app) => take(step, parts, app));
    if (step.kind === 'backgroundRun' && step.appIs === 'ended') {
      end();
      const isSendable = ([key, text]: [string, string]): boolean =>
        key.includes('/outbox/') && !JSON.parse(text).attention;
      if ((await runInBackground(step)) && [...disk.storage].some(isSendable))
        throw new Error('A background run ended with something left to send');
    }
    if (step.kind === 'restore') await restore(step.dumped);
  }
  await asPerson(settle);

  faults = {fates: [], partFates: [], storageFaults: []};
  end();
  await sendUnattended();
  for (person of people) {
    if (unfinished(disk).some(key => key.includes(person.id)))
      await asPerson(finishEverything);
  }
  end();
  // As the next start does, for a file whose draft was never saved or whose removal failed.
  await removeStrayFiles(createNodeDevice(server.url, disk));
  return played;
}

/** As the server does with uploads that no record has claimed for a week. */
async function purgeUploads({server}: Cast): Promise<void> {
  await purgeUnusedMedia(
    server.database.db,
    new Date(server.clock.now().getTime() + 8 * DAY),
  );
}
