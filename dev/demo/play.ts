import {randomUUID} from 'node:crypto';
import {exampleForm, type SubmissionDetail} from '@crewline/domain';
import {secondsAfter} from '../../server/src/clock';
import {PEOPLE, UNITS, type PersonId} from './cast';
import type {DemoOrganisation} from './organisation';
import {drawScene, drawSignature} from './pictures';
import {until, type Stage} from './stage';
import type {Step, Story} from './story';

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

  async function upload(image: Blob): Promise<string> {
    const form = new FormData();
    form.append('file', image, 'image');
    return (
      await stage.call<{key: string}>(
        story.by,
        'POST',
        `/media?orgId=${orgId}`,
        form,
      )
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

  return [
    {at: arrival, play: submit},
    ...story.steps.map(step => ({
      at: secondsAfter(arrival, step[0] * 60),
      play: () => take(step),
    })),
  ];
}
