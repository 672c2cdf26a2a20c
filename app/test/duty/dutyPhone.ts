import type {PushMessage} from '@crewline/domain';
import {withDuty, type Duty} from '../../src/core/duty/withDuty';
import {createLivePushGateway} from '../../src/device/livePushGateway';
import type {DutyService, PermissionState} from '../../src/device/ports';
import type {RunningApp} from '../support/runningApp';

type AnswerListener = Parameters<DutyService['onAnswer']>[0];

/** What the phone's owner can see and hear. */
interface Shade {
  /** The standing notification's title, while the service runs. */
  status?: string;
  notice?: string;
  alarms: Map<string, PushMessage & {button?: string}>;
  others: Map<string, PushMessage>;
  refusesService: boolean;
  /** The system's setting for Crewline's notifications. */
  allowed: boolean;
}

export interface DutyPhone extends RunningApp {
  duty: Duty;
  shade: Shade;
  alarms(): (PushMessage & {button?: string})[];
  others(): PushMessage[];
  answer: AnswerListener;
}

/** An Android phone with no screen mounted. */
export function asDutyPhone(app: RunningApp): DutyPhone {
  const shade: Shade = {
    alarms: new Map(),
    others: new Map(),
    refusesService: false,
    allowed: true,
  };
  const check = async (): Promise<PermissionState> =>
    shade.allowed ? 'granted' : 'denied';
  const permissions = {check, request: check};
  let answer!: AnswerListener;

  const {duty} = withDuty(
    app.core,
    {
      ...app.device,
      languages: () => ['en-NZ'],
      createPushGateway: source =>
        createLivePushGateway({...app.device, permissions}, source),
      notifications: {
        show: async push => void shade.others.set(push.deliveryId, push),
        dismissAll: async () => shade.others.clear(),
        onOpen: () => () => {},
      },
      dutyService: {
        async run({title}) {
          if (shade.refusesService)
            throw new Error('Not allowed from the background');
          shade.status = title;
        },
        async stop(notice) {
          Object.assign(shade, {status: undefined, notice: notice?.title});
          shade.alarms.clear();
        },
        sound: async (push, button) =>
          void shade.alarms.set(push.deliveryId, {...push, button}),
        silence: async id => void shade.alarms.delete(id),
        dismiss: async id => void shade.others.delete(id),
        onAnswer: listener => void (answer = listener),
        findObstacle: async () => (shade.allowed ? null : 'notifications'),
        openSettings: async () => {},
      },
    },
    app.runtime,
  );
  return {
    ...app,
    duty: duty!,
    shade,
    answer,
    alarms: () => [...shade.alarms.values()],
    others: () => [...shade.others.values()],
  };
}
