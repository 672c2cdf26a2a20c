import {setTimeout as delay} from 'node:timers/promises';
import type {Invite} from '@crewline/domain';
import {sql} from 'kysely';
import {isQueued, queueAccountMail} from '../../alerts/queue/accountMail';
import type {Caller} from '../../http/authentication';
import {composeMail} from '../../messages/composeMail';
import {translate} from '../../messages/translate';
import type {Mail} from '../../senders';
import type {Services} from '../../services';
import {languageOf} from '../languageOf';
import {groupedForTyping, hashInviteCode, inviteLinkOf} from './codes';
import {INVITE_DAYS, type IssuedInvite} from './queries';

/** Between looks at a new invite's email. */
const WAITS_MS = [20, 20, 40, 80, 160, 320, 640, 720, 1000];

async function inviteMail(
  {db, publicUrl}: Services,
  {member, directory}: Caller,
  {invite, code}: IssuedInvite,
): Promise<Mail> {
  const t = translate((await languageOf(db, invite.email)) ?? member.language);
  const organisation = directory.organisation.name;
  const unit = invite.unitId && directory.chart.unit(invite.unitId);
  return composeMail({
    to: invite.email,
    subject: t('accounts:invite.subject', {organisation}),
    paragraphs: [
      t('accounts:invite.intro', {organisation}),
      unit
        ? t('accounts:invite.roleOnUnit', {
            role: t(`accounts:roles.${invite.role}`),
            unit: unit.name,
          })
        : t('accounts:invite.roleOnOrganisation'),
      t('accounts:invite.code', {code: groupedForTyping(code)}),
      t('accounts:invite.expiry', {days: INVITE_DAYS}),
    ],
    link: {
      label: t('accounts:invite.link'),
      url: inviteLinkOf(publicUrl, code),
    },
  });
}

/** Queues the email, and waits a few seconds to say how its first attempt went. */
export async function emailInvite(
  services: Services,
  admin: Caller,
  issued: IssuedInvite,
): Promise<Invite> {
  const {db} = services;
  const secretHash = hashInviteCode(issued.code);
  const mail = await inviteMail(services, admin, issued);
  await queueAccountMail(db, services, {kind: 'invite', secretHash, mail});

  for (const waitMs of WAITS_MS) {
    await delay(waitMs);
    const tried = await db
      .selectFrom('invites')
      .select(['emailed', isQueued(sql`code_hash`).as('sending')])
      .where('id', '=', issued.invite.id)
      .where(({not}) => not(isQueued(sql`code_hash`, true)))
      .executeTakeFirst();
    if (tried) return {...issued.invite, ...tried};
  }
  return {...issued.invite, sending: true};
}
