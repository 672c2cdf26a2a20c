import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import smpp, {type Pdu, type Session} from 'smpp';

export const OUR_NUMBER = '4455';

const BIND_FAILED = 0x0d;
const INVALID_DESTINATION = 0x0b;
const DELIVERY_RECEIPT = 0x04;

export interface CarriedText {
  /** Of the part that asked for a report. */
  id: string;
  to: string;
  parts: string[];
  text: string;
}

export interface Carrier {
  port: number;
  refusedNumbers: Set<string>;
  /** Those of which every part has come. */
  textsTo(phone: string): CarriedText[];
  report(
    text: CarriedText,
    state: 'DELIVRD' | 'UNDELIV' | 'EXPIRED',
  ): Promise<void>;
  textFrom(phone: string, text: string): Promise<void>;
  /** While it is not, Kannel is cut off and cannot bind again. */
  setAvailable(isAvailable: boolean): void;
  stop(): void;
}

/** An SMPP carrier on loopback, which reports on a text only when told to. */
export async function startCarrier(): Promise<Carrier> {
  const refusedNumbers = new Set<string>();
  const begun = new Map<string, CarriedText>();
  const whole: CarriedText[] = [];
  let bound: Session | undefined;
  let isAvailable = true;
  let lastId = 1000;

  function take(pdu: Pdu, id: string): void {
    const {destination_addr: to, short_message: content} = pdu;
    const [, , reference = id, count = 1, number = 1] = content.udh?.[0] ?? [];
    const key = `${to} ${reference}`;
    const text = begun.get(key) ?? {id, to, parts: [], text: ''};
    begun.set(key, text);
    if (pdu.registered_delivery) text.id = id;
    text.parts[number - 1] = content.message;
    if (Object.keys(text.parts).length < count) return;
    begun.delete(key);
    whole.push({...text, text: text.parts.join('')});
  }

  const server = smpp.createServer(session => {
    session.on('error', () => session.destroy());
    session.on('enquire_link', pdu => session.send(pdu.response()));
    session.on('bind_transceiver', pdu => {
      bound = session;
      session.send(
        pdu.response({command_status: isAvailable ? 0 : BIND_FAILED}),
      );
    });
    session.on('submit_sm', pdu => {
      if (refusedNumbers.has(`+${pdu.destination_addr}`))
        return session.send(
          pdu.response({command_status: INVALID_DESTINATION}),
        );
      const id = String(++lastId);
      session.send(pdu.response({message_id: id}));
      take(pdu, id);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const deliver = (from: string, fields: object): Promise<void> =>
    new Promise(resolve =>
      bound!.deliver_sm(
        {
          source_addr: from.replace('+', ''),
          source_addr_ton: from.startsWith('+') ? 1 : 2,
          destination_addr: OUR_NUMBER,
          ...fields,
        },
        () => resolve(),
      ),
    );

  return {
    port: (server.address() as AddressInfo).port,
    refusedNumbers,
    textsTo: phone => whole.filter(({to}) => to === phone.replace('+', '')),
    report: ({id, to}, state) =>
      deliver(`+${to}`, {
        esm_class: DELIVERY_RECEIPT,
        short_message: `id:${id} sub:001 dlvrd:001 submit date:2701010000 done date:2701010000 stat:${state} err:000 text:`,
      }),
    textFrom: (phone, text) => deliver(phone, {short_message: text}),
    setAvailable(is) {
      isAvailable = is;
      if (!is) bound?.destroy();
    },
    stop: () => void server.close(),
  };
}
