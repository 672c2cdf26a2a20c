import type {Me, Membership} from '@crewline/domain';
import type {Client} from '../../api/http/client';
import type {Transport} from '../../api/http/transport';
import type {Credentials} from './credentials';

/** One person's sign-in on one server. Whatever was built on it stops working when it ends. */
export interface SignIn {
  id: string;
  transport: Transport;
  credentials: Credentials;
  client: Client;
}

interface Account {
  serverUrl: string;
  me: Me;
  signIn: SignIn;
}

export interface SignedIn extends Account {
  status: 'signedIn';
  membership: Membership;
}

export type SessionState =
  | {status: 'starting'}
  /** Storage could not be read, so nobody knows who is signed in. `session.reload` tries again. */
  | {status: 'storageFailed'}
  | {
      status: 'signedOut';
      /** Null on a phone that has not been given one. */
      serverUrl: string | null;
      /** The server ended the last sign-in. */
      expired: boolean;
    }
  /** Also the state of a person with no active membership. */
  | ({status: 'choosingOrganisation'} & Account)
  | SignedIn;
