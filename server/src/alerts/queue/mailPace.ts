import type {Clock} from '../../clock';

const MINUTE_MS = 60_000;
/** After fewer in a minute, the limit is not one that a short wait will lift. */
const LOWEST_LIMIT = 10;
const KEPT_FOR_SERIOUS = 5;
const REMEMBERED_MS = 5 * MINUTE_MS;

/** Learns a mail server's limit for a minute when it is met, so that a server without one is never slowed. */
export interface MailPace {
  accepted(): void;
  /** The server has asked us to slow down. True when this minute's mail explains that. */
  limited(): boolean;
  /** How many more that are not serious may go now. */
  room(): number;
}

export function createMailPace(clock: Clock): MailPace {
  let acceptedMs: number[] = [];
  let limit = {count: Infinity, metMs: 0};

  function isWithin(spanMs: number): (timeMs: number) => boolean {
    const nowMs = clock.now().getTime();
    return timeMs => timeMs <= nowMs && nowMs - timeMs < spanMs;
  }

  function inLastMinute(): number {
    const isRecent = isWithin(MINUTE_MS);
    if (!isRecent(acceptedMs[0] ?? 0)) acceptedMs = acceptedMs.filter(isRecent);
    return acceptedMs.length;
  }

  return {
    accepted: () => void acceptedMs.push(clock.now().getTime()),
    limited() {
      const count = inLastMinute();
      if (count < LOWEST_LIMIT) return false;
      limit = {count, metMs: clock.now().getTime()};
      return true;
    },
    room() {
      const room = limit.count - KEPT_FOR_SERIOUS - inLastMinute();
      return isWithin(REMEMBERED_MS)(limit.metMs) ? room : Infinity;
    },
  };
}
