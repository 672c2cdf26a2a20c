import type {TaskAction} from '@crewline/domain';
import fc from 'fast-check';

/** A paused phone runs its one core. Otherwise the run has its own, as a service worker does. */
export interface BackgroundRun {
  kind: 'backgroundRun';
  appIs: 'open' | 'paused' | 'ended';
  /** The system cuts a core of its own short after this many reads and writes. */
  accesses: number;
}

export interface TaskStep {
  kind: 'task';
  /** Between adding it and marking it done. */
  changes: TaskAction[];
  photos: number;
}

export type Step =
  | BackgroundRun
  | TaskStep
  | {kind: 'report'; photos: number; signed: boolean; urgent: boolean}
  | {
      kind:
        | 'comment'
        | 'changeUser'
        | 'switchPerson'
        | 'signOut'
        | 'wrongPins'
        | 'restart'
        | 'expireTokens'
        | 'purgeUploads'
        | 'sendNow';
    }
  | {kind: 'mistake'; photos: number; noticedAtOnce: boolean}
  /** The dump holds this many of the schedule's reports and withdrawals. */
  | {kind: 'restore'; dumped: number}
  | {kind: 'wait'; minutes: number};

/** What becomes of one request. */
export type Fate =
  | 'arrives'
  | 'dropped'
  | 'replyLost'
  | 'wifiPage'
  | 'badGateway'
  | 'appEndsInFlight';

export interface Schedule {
  steps: Step[];
  /** One for each request, in order. Later requests arrive. */
  fates: Fate[];
  /** The same for the parts of full-size photos, which come too late to meet many of those. */
  partFates: Fate[];
  /** Each lets this many storage writes through, and then strikes before the next. */
  storageFaults: {afterWrites: number; kind: 'appEnds' | 'writeFails'}[];
}

const often = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({
  weight,
  arbitrary,
});

const report = fc.record({
  kind: fc.constant('report'),
  photos: fc.nat(2),
  signed: fc.constantFrom(false, false, false, true),
  urgent: fc.boolean(),
});

const backgroundRun = fc.record({
  kind: fc.constant('backgroundRun'),
  appIs: fc.constantFrom('open', 'open', 'paused', 'ended'),
  accesses: fc.oneof(fc.integer({min: 5, max: 40}), fc.constant(Infinity)),
});

const task = fc.record({
  kind: fc.constant('task'),
  changes: fc.constantFrom<TaskAction[][]>(
    [],
    ['redate'],
    ['cancel', 'reopen'],
  ),
  photos: fc.nat(2),
});

const step: fc.Arbitrary<Step> = fc.oneof(
  often(2, report),
  often(2, task),
  often(3, backgroundRun),
  often(
    1,
    fc.record({
      kind: fc.constant('mistake'),
      photos: fc.nat(1),
      noticedAtOnce: fc.boolean(),
    }),
  ),
  often(1, fc.record({kind: fc.constant('restore'), dumped: fc.nat(2)})),
  often(
    6,
    fc.record({
      kind: fc.constantFrom(
        'comment',
        'changeUser',
        'switchPerson',
        'signOut',
        'wrongPins',
        'restart',
        'expireTokens',
        'purgeUploads',
        'sendNow',
      ),
    }),
  ),
  often(
    2,
    fc.record({
      kind: fc.constant('wait'),
      minutes: fc.integer({min: 1, max: 15}),
    }),
  ),
);

const fate = fc.oneof<fc.MaybeWeightedArbitrary<Fate>[]>(
  often(10, fc.constant('arrives')),
  often(6, fc.constantFrom('dropped', 'replyLost')),
  often(3, fc.constantFrom('wifiPage', 'badGateway', 'appEndsInFlight')),
);

export const schedules: fc.Arbitrary<Schedule> = fc.noBias(
  fc.record({
    steps: fc
      .tuple(report, fc.array(step, {minLength: 1, maxLength: 7}))
      .map(([first, rest]) => [first, ...rest]),
    fates: fc.array(fate, {minLength: 4, maxLength: 16}),
    partFates: fc.array(fate, {minLength: 2, maxLength: 10}),
    storageFaults: fc.array(
      fc.record({
        afterWrites: fc.nat(20),
        kind: fc.constantFrom('appEnds', 'appEnds', 'writeFails'),
      }),
      {maxLength: 4},
    ),
  }),
);
