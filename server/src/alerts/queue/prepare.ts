import {
  mayRespond,
  whyNotSend,
  type PlannedMessage,
  type RecordState,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import type {VersionKey} from '../../templates/versions';
import {hasDevice, obstacleOn} from '../channels/channels';
import {SendFailure} from '../channels/sendFailure';
import {writeAlert, type AlertFacts, type AlertMessage} from '../messages';
import {NEWS} from '../occasions';

export interface QueuedAlert
  extends AlertFacts, PlannedMessage, RecordState, VersionKey {
  confidential: boolean;
  revision: string;
  hasDevice: boolean;
  isReplaced: boolean;
}

/** Joined to a table named `delivery`, it gives the rest of a `QueuedAlert`. */
export const ALERT_FACTS = sql`lateral (
  select delivery.org_id, delivery.submission_id, delivery.member_id, delivery.rule_id,
    delivery.unit_id as from_unit_id, record.unit_id, origin_unit_id, author_id, handler_id,
    status, record.priority, waiting_since is not null as waiting, overdue, clock_suspect, confidential,
    record.number, template_id, template_version, revision, wall at time zone 'UTC' as local_time,
    date_trunc('year', wall) = date_trunc('year', coalesce(delivery.tried_at, delivery.at) at time zone time_zone) as is_this_year,
    delivery.channel = 'push' and ${hasDevice(sql`delivery.member_id`)} as has_device,
    exists (
      select from deliveries newer
      where (submission_id, member_id, channel) = (delivery.submission_id, delivery.member_id, delivery.channel)
        and occasion > delivery.occasion and state in ('pending', 'sent', 'read')
        and (kind in ${NEWS}) = (delivery.kind in ${NEWS})
    ) as is_replaced
  from submissions record join organisations on organisations.id = record.org_id,
    timezone(time_zone, case when clock_suspect then submitted_at else filled_at end) wall
  where record.id = delivery.submission_id
) facts`;

export interface PreparedAlert {
  message: AlertMessage;
  /** The record waits, and this person may take it. */
  asksForResponse: boolean;
}

/** Decides, at the moment of sending, whether an alert goes and what it says. */
export async function prepareAlert(
  services: Services,
  alert: QueuedAlert,
): Promise<PreparedAlert | SendFailure> {
  const directory = await services.directories.at(alert.orgId, alert.revision);
  const member = directory.chart.person(alert.memberId);
  if (!member) return new SendFailure('not_needed');
  const obstacle = alert.isReplaced
    ? 'replaced'
    : (whyNotSend(directory, alert, alert) ??
      obstacleOn(services, alert.channel, {
        member,
        hasDevice: alert.hasDevice,
      }));
  if (obstacle) return new SendFailure(obstacle);

  const form = await formOf(services, alert);
  return {
    message: writeAlert(services, directory, member, form.name, alert),
    asksForResponse:
      alert.waiting && mayRespond(directory.chart, member, alert.unitId),
  };
}
