import {randomUUID} from 'node:crypto';
import {
  exampleForm,
  type Page,
  type SubmissionDetail,
  type TaskOwner,
} from '@crewline/domain';
import {secondsAfter} from '../../server/src/clock';
import {PEOPLE, UNITS, type PersonId} from './cast';
import type {DemoOrganisation} from './organisation';
import {drawScene, drawSignature} from './pictures';
import {until, type Stage} from './stage';
import type {Step, Story, StoryTask} from './story';

const FORESTS = {
  north: {lat: -35.652, lng: 174.052},
  central: {lat: -38.412, lng: 176.563},
};

export interface Moment {
  at: Date;
  play(): Promise<unknown>;
}

async function answersOf(
  story: Story,
  filledAt: Date,
  upload: (image: Blob) => Promise<string>,
): Promise<Story['answers']> {
  const answers = {...story.answers};
  const {name, unit} = PEOPLE[story.by];
  const forest = FORESTS[UNITS[unit] === 'North Region' ? 'north' : 'central'];
  const drift = filledAt.getUTCDate() / 2000;

  for (const {key, type} of exampleForm(story.form, 'en').fields) {
    if (type === 'dateTime')
      answers[key] = secondsAfter(filledAt, -15 * 60).toISOString();
    if (type === 'location')
      answers[key] = {
        lat: forest.lat + drift,
        lng: forest.lng - drift,
        accuracyM: 8,
      };
    if (type === 'signature')
      answers[key] = await upload(await drawSignature(name));
    if (type === 'photo' && story.photos) {
      const keys = [];
      for (const scene of story.photos)
        keys.push(await upload(await drawScene(scene)));
      answers[key] = keys;
    }
  }
  return answers;
}

/** A story as the calls that its people would make, each with its time. */
export function momentsOf(
  stage: Stage,
  {id: orgId, units, forms}: DemoOrganisation,
  story: Story,
  arrival: Date,
): Moment[] {
  const id = randomUUID();
  const record = `/orgs/${orgId}/submissions/${id}`;
  const unitOf = (person: PersonId) => units.get(PEOPLE[person].unit);
  let heldBy = unitOf(story.by);
  const look = (who: PersonId): Promise<unknown> =>
    stage.call(who, 'POST', `/orgs/${orgId}/alerts/read`, {submissionId: id});

  async function upload(image: Blob, by = story.by): Promise<string> {
    const form = new FormData();
    form.append('file', image, 'image');
    return (
      await stage.call<{key: string}>(by, 'POST', `/media?orgId=${orgId}`, form)
    ).key;
  }

  async function submit(): Promise<unknown> {
    return stage.call(story.by, 'PUT', `/submissions/${id}`, {
      orgId,
      templateId: forms.get(story.form),
      templateVersion: 1,
      unitId: unitOf(story.by),
      answers: await answersOf(story, arrival, upload),
      createdAt: secondsAfter(arrival, -150),
      filledAt: arrival,
      deviceNow: arrival,
    });
  }

  async function take(step: Step): Promise<unknown> {
    if (step[1] === 'chased') {
      return until(async () => {
        const {deliveries} = await stage.call<SubmissionDetail>(
          'mere',
          'GET',
          record,
        );
        return deliveries.some(({kind}) => kind === 'chase');
      });
    }
    const [, who, action, text] = step;
    await look(who);
    if (action === 'comment')
      return stage.call(who, 'POST', `${record}/comments`, {
        id: randomUUID(),
        text,
      });
    const above = UNITS[PEOPLE[who].unit];
    const {unitId} = await stage.call<SubmissionDetail>(
      who,
      'POST',
      `${record}/events`,
      {
        id: randomUUID(),
        action,
        note: text,
        ...(action === 'escalate' && {
          fromUnitId: heldBy,
          toUnitId: above && units.get(above),
        }),
      },
    );
    heldBy = unitId;
    return action === 'close' && look(story.by);
  }

  const after = (minutes: number): Date => secondsAfter(arrival, minutes * 60);

  function momentsOfTask({
    minutes,
    from,
    to,
    text,
    dueOn,
    done,
  }: StoryTask): Moment[] {
    const taskId = randomUUID();
    async function give(): Promise<unknown> {
      const search = `/orgs/${orgId}/task-owners?q=${encodeURIComponent(PEOPLE[to].name)}`;
      const {items} = await stage.call<Page<TaskOwner>>(from, 'GET', search);
      return stage.call(from, 'PUT', `${record}/tasks/${taskId}`, {
        text,
        ownerId: items[0]?.id,
        dueOn,
      });
    }
    const finish = async (): Promise<unknown> =>
      stage.call(to, 'POST', `/orgs/${orgId}/tasks/${taskId}/events`, {
        id: randomUUID(),
        action: 'done',
        note: done?.note,
        photoKeys: done?.photo && [
          await upload(await drawScene(done.photo), to),
        ],
      });
    const given = {at: after(minutes), play: give};
    return done ? [given, {at: after(done.minutes), play: finish}] : [given];
  }

  return [
    {at: arrival, play: submit},
    ...(story.tasks ?? []).flatMap(momentsOfTask),
    ...story.steps.map(step => ({
      at: after(step[0]),
      play: () => take(step),
    })),
  ];
}
