import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import type {Company} from '../support/company';
import {createHttpClient} from '../support/http';
import {reportOf} from '../support/organisation';

const PHONES_A_SERVER = 3;
const MOST_TRIES_A_PHONE = 1200;
const PAUSE_MS = 100;

export interface Traffic {
  /** Reports that were answered with a 2xx. */
  accepted: string[];
  /** Every status seen. 0 is no answer. */
  statuses: Set<number>;
  stop(): Promise<void>;
}

/** Phones that keep sending reports to each server, and send a report again until it is accepted. */
export function startTraffic(company: Company, urls: string[]): Traffic {
  const accepted: string[] = [];
  const statuses = new Set<number>();
  let stopped = false;

  async function runPhone(url: string): Promise<void> {
    const http = createHttpClient(url, company.worker.accessToken);
    const report = reportOf(company.hazard, company.units.crew, {what: 'Slip'});
    let id = randomUUID();
    for (let tries = 0; tries < MOST_TRIES_A_PHONE && !stopped; tries++) {
      const {status} = await http
        .put(`/submissions/${id}`, report)
        .catch(() => ({status: 0}));
      statuses.add(status);
      if (status === 200 || status === 201) {
        accepted.push(id);
        id = randomUUID();
      }
      await delay(PAUSE_MS);
    }
  }

  const phones = urls.flatMap(url =>
    Array.from({length: PHONES_A_SERVER}, () => runPhone(url)),
  );
  return {
    accepted,
    statuses,
    async stop() {
      stopped = true;
      await Promise.all(phones);
    },
  };
}
