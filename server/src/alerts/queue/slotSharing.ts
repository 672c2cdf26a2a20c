import {CHANNELS, isSerious, type Channel} from '@crewline/domain';
import type {Services} from '../../services';
import {CHANNEL_TABLE} from '../channels/channels';
import type {Claim, Vacancy} from './claim';
import type {MailPace} from './mailPace';

/** With fewer, an idle slot would slow an organisation's critical alerts too much. */
const ENOUGH_TO_SPARE_ONE = 10;

/** Decides who may have each channel's free slots. */
interface SlotSharing {
  vacanciesBeside(underWay: Claim[]): Vacancy[];
  noteServed(claims: Claim[]): void;
}

/** The organisation, if these are all critical alerts of one. */
function soleOwnerOf(busy: Claim[]): string | undefined {
  const [owner, another] = new Set(busy.map(one => one.owner));
  return !another && busy.every(one => one.queuedAs === 'critical')
    ? owner
    : undefined;
}

export function createSlotSharing(
  services: Services,
  mailPace: MailPace,
): SlotSharing {
  const turns: Record<Channel, Set<string>> = {
    email: new Set(),
    sms: new Set(),
    push: new Set(),
  };

  /** The last slot is kept for an alert more urgent than those in the others, or for another organisation's. */
  function vacancyOn(channel: Channel, underWay: Claim[]): Vacancy {
    const busy = underWay.filter(one => one.channel === channel);
    const served = [...turns[channel]];
    const slots = CHANNEL_TABLE[channel].slots(services);
    const free = Math.max(slots - 1, 1) - busy.length;
    if (free <= 0) {
      return {
        channel,
        served,
        lowest: busy.some(one => isSerious(one.queuedAs)) ? 'critical' : 'high',
        slots: Math.max(slots - busy.length, 0),
        except: slots >= ENOUGH_TO_SPARE_ONE ? soleOwnerOf(busy) : undefined,
      };
    }
    const isPaced = channel === 'email' && mailPace.room() <= 0;
    return {channel, served, lowest: isPaced ? 'high' : 'low', slots: free};
  }

  return {
    vacanciesBeside: underWay =>
      CHANNELS.map(channel => vacancyOn(channel, underWay)),
    noteServed(claims) {
      for (const claim of claims) {
        turns[claim.channel].delete(claim.owner);
        turns[claim.channel].add(claim.owner);
      }
    },
  };
}
