import {setTimeout as delay} from 'node:timers/promises';
import type {Invite} from '@crewline/domain';
import type {Caller} from '../../http/authentication';
import {composeMail} from '../../messages/composeMail';
import {translate} from '../../messages/translate';
import type {Mail} from '../../senders';
import type {Services} from '../../services';
import {languageOf} from '../languageOf';
import {groupedForTyping, inviteLinkOf} from './codes';
import {INVITE_DAYS, markEmailed, type IssuedInvite} from './queries';

const MAIL_WAIT_MS = 6000;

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

/** Waits a few seconds for the mail server. If it takes the email later, the invite is marked then. */
export async function emailInvite(
  services: Services,
  admin: Caller,
  issued: IssuedInvite,
): Promise<Invite> {
  const {db, mailer, log} = services;
  const mail = await inviteMail(services, admin, issued);

  async function send(): Promise<boolean> {
    try {
      await mailer.send(mail);
      await markEmailed(db, issued.code);
      return true;
    } catch (err) {
      log.warn({err, inviteId: issued.invite.id}, 'Could not email an invite');
      return false;
    }
  }

  const emailed = await Promise.race([
    send(),
    delay(MAIL_WAIT_MS, false, {ref: false}),
  ]);
  return {...issued.invite, emailed};
}
