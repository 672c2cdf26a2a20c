/** The part of the package that the carrier uses. It has no types of its own. */
declare module 'smpp' {
  import type {Server} from 'node:net';

  export interface Pdu {
    destination_addr: string;
    registered_delivery: number;
    validity_period: Date | string;
    short_message: {udh?: Buffer[]; message: string};
    response(fields?: object): Pdu;
  }

  export interface Session {
    on(event: string, listener: (pdu: Pdu) => void): void;
    send(pdu: Pdu): void;
    deliver_sm(fields: object, answered: () => void): void;
    destroy(): void;
  }

  export function createServer(onSession: (session: Session) => void): Server;
}
