import type {Upload} from '../device/ports';
import {createInviteCalls, type InviteCalls} from './accounts/inviteCalls';
import {createAlertCalls, type AlertCalls} from './alerts/alertCalls';
import {
  createAlertRuleCalls,
  type AlertRuleCalls,
} from './alerts/alertRuleCalls';
import {createDeliveryCalls, type DeliveryCalls} from './alerts/deliveryCalls';
import {createMediaCalls, type MediaCalls} from './media/mediaCalls';
import {createMemberCalls, type MemberCalls} from './organisations/memberCalls';
import {
  createOrganisationCalls,
  type OrganisationCalls,
} from './organisations/organisationCalls';
import {createUnitCalls, type UnitCalls} from './organisations/unitCalls';
import {createReportCalls, type ReportCalls} from './reports/reportCalls';
import type {Runtime} from './runtime';
import type {SignIn} from '../core/people/sessionState';
import {
  createSubmissionCalls,
  type SubmissionCalls,
} from './submissions/submissionCalls';
import {
  createTemplateCalls,
  type TemplateCalls,
} from './templates/templateCalls';

/** The calls of one member of one organisation. */
export interface Api {
  organisation: OrganisationCalls;
  units: UnitCalls;
  members: MemberCalls;
  invites: InviteCalls;
  templates: TemplateCalls;
  submissions: SubmissionCalls;
  media: MediaCalls;
  alerts: AlertCalls;
  alertRules: AlertRuleCalls;
  deliveries: DeliveryCalls;
  reports: ReportCalls;
}

export function createApi(
  signIn: SignIn,
  orgId: string,
  upload: Upload,
  runtime: Runtime,
): Api {
  const {client} = signIn;
  return {
    organisation: createOrganisationCalls(client, orgId),
    units: createUnitCalls(client, orgId),
    members: createMemberCalls(client, orgId),
    invites: createInviteCalls(client, orgId),
    templates: createTemplateCalls(client, orgId),
    submissions: createSubmissionCalls(client, orgId),
    media: createMediaCalls(signIn, orgId, upload, runtime),
    alerts: createAlertCalls(client, orgId),
    alertRules: createAlertRuleCalls(client, orgId),
    deliveries: createDeliveryCalls(client, orgId),
    reports: createReportCalls(signIn, orgId),
  };
}
