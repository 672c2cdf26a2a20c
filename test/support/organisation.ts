import {randomInt, randomUUID} from 'node:crypto';
import {
  newAlertRuleSchema,
  newTemplateSchema,
  type Language,
  type NewAlertRule,
  type NewSubmission,
  type NewTemplate,
  type OptIn,
  type Role,
} from '@crewline/domain';
import {createAccessTokens} from '../../server/src/accounts/accessTokens';
import {renewRevision} from '../../server/src/organisations/changeOrganisation';
import type {ServerParts} from '../../server/src/services';
import {createHttpClient, type HttpClient} from './http';

/** A test server, or a server process whose database and secret are known. */
export type ServerAccess = Pick<
  ServerParts,
  'database' | 'jwtSecret' | 'clock'
> & {url: string};

export interface TestPerson {
  /** The member's id. */
  id: string;
  userId: string;
  name: string;
  email: string;
  phone: string | null;
  /** Always fresh on the server's clock. */
  accessToken(): string;
  /** Paths from the server's root. */
  http: HttpClient;
  /** Paths under `/orgs/{id}`. */
  org: HttpClient;
}

export interface TestForm {
  id: string;
  orgId: string;
  name: string;
}

interface PersonDetails {
  phone?: string | null;
  language?: Language;
  optIn?: OptIn;
}

export interface TestOrganisation {
  id: string;
  addUnit(name: string, parentId?: string | null): Promise<string>;
  addPerson(
    name: string,
    roles: [Role, string | null][],
    details?: PersonDetails,
  ): Promise<TestPerson>;
  /** Published as version 1. */
  addForm(content: NewTemplate): Promise<TestForm>;
  addRule(rule: NewAlertRule): Promise<string>;
}

/** Sets a scene straight in the database, so that a test spends its calls on what it is about. */
export async function addOrganisation(
  server: ServerAccess,
  name = 'Kauri Forestry',
): Promise<TestOrganisation> {
  const {db} = server.database;
  const accessTokens = createAccessTokens(server.jwtSecret, server.clock);
  const orgId = randomUUID();
  const now = server.clock.now();
  await db
    .insertInto('organisations')
    .values({
      id: orgId,
      name,
      timeZone: 'Pacific/Auckland',
      country: 'NZ',
      createdAt: now,
    })
    .execute();

  return {
    id: orgId,

    async addUnit(unitName, parentId = null) {
      const id = randomUUID();
      await db
        .insertInto('units')
        .values({id, orgId, parentId, name: unitName})
        .execute();
      await renewRevision(db, orgId);
      return id;
    },

    async addPerson(
      personName,
      roles,
      {phone = `+6421${randomInt(1e6, 1e7)}`, language, optIn} = {},
    ) {
      const [id, userId, sessionId] = [
        randomUUID(),
        randomUUID(),
        randomUUID(),
      ];
      const email = `${personName
        .toLowerCase()
        .replace(/[^a-z0-9]/g, '')
        .slice(0, 20)}-${id.slice(0, 8)}@example.com`;
      const primaryUnitId = roles[0]?.[1];
      await db
        .insertInto('users')
        .values({id: userId, email, createdAt: now})
        .execute();
      await db
        .insertInto('sessions')
        .values({id: sessionId, userId, createdAt: now})
        .execute();
      await db
        .insertInto('members')
        .values({
          id,
          orgId,
          userId,
          name: personName,
          phone,
          language,
          optIn: JSON.stringify(optIn),
          primaryUnitId,
        })
        .execute();
      for (const [role, unitId] of roles) {
        await db
          .insertInto('roleAssignments')
          .values({orgId, memberId: id, unitId, role, startedAt: now})
          .execute();
      }
      await renewRevision(db, orgId);

      const accessToken = (): string => accessTokens.issue({userId, sessionId});
      return {
        id,
        userId,
        name: personName,
        email,
        phone,
        accessToken,
        http: createHttpClient(server.url, accessToken),
        org: createHttpClient(`${server.url}/orgs/${orgId}`, accessToken),
      };
    },

    async addForm(content) {
      const id = randomUUID();
      await db.transaction().execute(async transaction => {
        await transaction
          .insertInto('templates')
          .values({id, orgId, status: 'published', version: 1, updatedAt: now})
          .execute();
        await transaction
          .insertInto('templateVersions')
          .values({
            templateId: id,
            version: 1,
            content: JSON.stringify(newTemplateSchema.parse(content)),
            publishedAt: now,
          })
          .execute();
        await renewRevision(transaction, orgId);
      });
      return {id, orgId, name: content.name};
    },

    async addRule(given) {
      const id = randomUUID();
      const rule = newAlertRuleSchema.parse(given);
      await db
        .insertInto('alertRules')
        .values({...rule, id, orgId, condition: JSON.stringify(rule.condition)})
        .execute();
      await renewRevision(db, orgId);
      return id;
    },
  };
}

/** The body of `PUT /submissions/{id}`. */
export function reportOf(
  form: TestForm,
  unitId: string,
  answers: NewSubmission['answers'],
  at = new Date(),
): NewSubmission {
  const time = at.toISOString();
  return {
    orgId: form.orgId,
    templateId: form.id,
    templateVersion: 1,
    unitId,
    answers,
    createdAt: time,
    filledAt: time,
    deviceNow: time,
  };
}
