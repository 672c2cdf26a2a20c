import {
  runsWholeOrganisation,
  type Organisation,
  type OrganisationChange,
} from '@crewline/domain';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied} from '../http/errors';
import {changeOrganisation} from './changeOrganisation';
import {readCountry, readTimeZone} from './regional';

export function changeSettings(
  db: Db,
  admin: Caller,
  change: OrganisationChange,
): Promise<Organisation> {
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const {chart, organisation} = caller.directory;
    if (!runsWholeOrganisation(chart, caller.member)) throw accessDenied();

    const chaseSeconds = {...organisation.chaseSeconds, ...change.chaseSeconds};
    const settings = {
      name: change.name ?? organisation.name,
      settingUp: change.settingUp ?? organisation.settingUp,
      country: readCountry(change.country ?? organisation.country),
      timeZone:
        change.timeZone === undefined
          ? organisation.timeZone
          : await readTimeZone(transaction, change.timeZone),
      chainChannels: [
        ...new Set(change.chainChannels ?? organisation.chainChannels),
      ],
    };
    await transaction
      .updateTable('organisations')
      .set({
        ...settings,
        chaseHighSeconds: chaseSeconds.high,
        chaseCriticalSeconds: chaseSeconds.critical,
      })
      .where('id', '=', organisation.id)
      .execute();
    return {...organisation, ...settings, chaseSeconds};
  });
}
