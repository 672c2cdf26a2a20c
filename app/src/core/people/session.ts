import type {Me, Membership, Tokens} from '@crewline/domain';
import type {Client} from '../../api/http/client';
import type {Watched} from '../../api/store';
import type {DeviceLock} from './deviceLock';

/** A person who is signed in. Whatever was built on their client stops working when that ends. */
export interface Account {
  signInId: string;
  serverUrl: string;
  me: Me;
  client: Client;
}

/** `leftAtMs` is set once they have signed out, while their outboxes finish. */
export type HeldAccount = Account & {leftAtMs?: number};

/** The person at the device. */
export interface Present extends Account {
  /** On a shared device, no other screen opens while it is `needed`. */
  pin: 'none' | 'needed' | 'set';
  /** Nobody else is listed on the device. */
  isAlone: boolean;
}

/** All that a locked device shows of someone. */
export interface ListedPerson {
  signInId: string;
  serverUrl: string;
  name: string;
  email: string;
  needsSignIn: boolean;
}

export interface SignedIn extends Present {
  status: 'signedIn';
  membership: Membership;
}

export type SessionState =
  | {status: 'starting'}
  /** Storage could not be read, so nobody knows who is signed in. `reload` tries again. */
  | {status: 'storageFailed'}
  | {
      status: 'signedOut';
      /** Null on a phone that has not been given one. */
      serverUrl: string | null;
      /** The server ended the last sign-in. */
      expired: boolean;
    }
  /** A shared device that nobody is using. */
  | {
      status: 'locked';
      serverUrl: string | null;
      people: ListedPerson[];
      /** Rises each time that it is left alone. */
      timesIdle: number;
    }
  /** Also the state of a person with no active membership. */
  | ({status: 'choosingOrganisation'} & Present)
  | SignedIn;

/** Who is signed in on this device. It opens from storage with no signal, and follows other tabs. */
export interface Session extends Watched<SessionState> {
  reload(): Promise<void>;
  /** The device's time in milliseconds, corrected by the last known server offset. */
  now(): number;
  /** The person at the device. Throws when there is none. */
  account(): Account;
  /** Everyone whose outboxes this device sends. It changes before the state does. */
  accounts: Watched<HeldAccount[]>;
  /** The person at the device, also behind the lock, until they hand it over. It changes before the state does. */
  holder: Watched<Account | undefined>;
  lock: DeviceLock;
  /** Where a phone signs in next. Takes a `url` from `readServerAddress`. */
  setServerUrl(serverUrl: string): Promise<void>;
  /** Signs this person in, and unless the device is shared, anyone else out. If they are at it already, only `me` is taken. */
  begin(serverUrl: string, tokens: Tokens, me: Me): Promise<void>;
  chooseOrganisation(orgId: string): Promise<void>;
  refreshMe(): Promise<void>;
  /** Works offline, by default on the person at the device. What they have queued goes on being sent. */
  signOut(signInId?: string): Promise<void>;
  /** Stops a sign-in for good. Its server is told as soon as it can be. */
  end(signInId: string): Promise<void>;
  /** Follows storage no longer, and sends for nobody. */
  stop(): void;
}
