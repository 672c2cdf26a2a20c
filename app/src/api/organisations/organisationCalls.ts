import {
  contactSchema,
  organisationSchema,
  type Contact,
  type Organisation,
  type OrganisationChange,
} from '@crewline/domain';
import type {Client} from '../http/client';

export interface OrganisationCalls {
  get(): Promise<Organisation>;
  update(change: OrganisationChange): Promise<Organisation>;
  contacts(): Promise<Contact[]>;
}

export function createOrganisationCalls(
  client: Client,
  orgId: string,
): OrganisationCalls {
  const path = `/orgs/${orgId}`;
  return {
    get: () => client.get(organisationSchema, path),
    update: change => client.patch(organisationSchema, path, change),
    contacts: () => client.getAll(contactSchema, `${path}/contacts`),
  };
}
