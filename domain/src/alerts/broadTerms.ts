import type {
  Delivery,
  ExactDelivery,
  FailureCause,
  OccasionKind,
} from '../wire/deliveries';

type Kinds = Pick<Delivery, 'kind' | 'exactKind'>;

export function withBroadKind(exactKind: OccasionKind): Kinds {
  switch (exactKind) {
    case 'retry':
    case 'released':
    case 'moved':
      return {kind: 'chase', exactKind};
    case 'lateComment':
    case 'comment':
    case 'closed':
    case 'reply':
      return {kind: 'arrival', exactKind};
    default:
      return {kind: exactKind, exactKind};
  }
}

function broadCause(cause: FailureCause | null): Delivery['cause'] {
  switch (cause) {
    case 'deferred':
    case 'undeliverable':
      return 'refused';
    case 'tls':
    case 'no_carrier':
      return 'unreachable';
    case 'opted_out':
    case 'not_needed':
    case 'replaced':
      return null;
    default:
      return cause;
  }
}

export function inBroadTerms(delivery: ExactDelivery): Delivery {
  const {kind, cause} = delivery;
  return {
    ...delivery,
    ...withBroadKind(kind),
    cause: broadCause(cause),
    exactCause: cause,
  };
}

/** What the first release stored has only the broad terms. */
export function exactKindOf({kind, exactKind}: Kinds): OccasionKind {
  return exactKind ?? kind;
}

export function inExactTerms(delivery: Delivery): ExactDelivery {
  const {cause, exactCause} = delivery;
  return {...delivery, kind: exactKindOf(delivery), cause: exactCause ?? cause};
}
