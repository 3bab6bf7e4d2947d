import type { MemberAirport } from '@airfield/domain/airports/schemas';
import { hasScope } from '@airfield/domain/members/permissions';
import { ROLE_LABELS } from '@airfield/domain/members/schemas';
import { formatDateTime } from '@airfield/domain/time/format';
import { isRecord } from '../../database/expressions.ts';
import type { Services } from '../../services.ts';
import { issueAccountCode } from '../accounts/accountCodes.ts';
import { getUser } from '../accounts/queries.ts';
import { listMemberAirports } from '../airports/queries.ts';
import type { Mail } from './mailer.ts';
import type { OutgoingMail } from './tables.ts';

interface MailContent {
  subject: string;
  paragraphs: string[];
}

async function composeAlert(
  { database }: Services,
  airport: MemberAirport,
  alertId: string,
): Promise<MailContent | null> {
  const alert = await database
    .selectFrom('alerts')
    .selectAll()
    .where(isRecord({ airportId: airport.id }, alertId))
    .executeTakeFirst();
  if (!alert || !hasScope(airport, alert.scope)) return null;
  return {
    subject: `${airport.icao}: ${alert.title}`,
    paragraphs: [
      alert.body,
      `${airport.name}, ${formatDateTime(alert.createdAt, airport.timezone)} local`,
      'Open the Inbox in Airfield Ops to see the record, or to choose which alerts are e-mailed to you.',
    ],
  };
}

async function composeInvitation(
  services: Services,
  airport: MemberAirport,
  user: { id: string; passwordHash: string | null },
): Promise<MailContent> {
  const subject = `You are invited to ${airport.name}`;
  const introduction = `You have been added to ${airport.name} in Airfield Ops, with the role ${ROLE_LABELS[airport.role]}.`;
  if (user.passwordHash)
    return {
      subject,
      paragraphs: [introduction, 'Sign in with your usual password, and switch to this airport.'],
    };

  const code = await issueAccountCode(services, user.id, 'invitation');
  return {
    subject,
    paragraphs: [
      introduction,
      'In the app, choose “Accept an invitation” and enter this code:',
      code,
      'The code works once, for 7 days. If the app asks for a server address, your manager has it.',
    ],
  };
}

async function composePasswordReset(services: Services, userId: string): Promise<MailContent> {
  const code = await issueAccountCode(services, userId, 'password_reset');
  return {
    subject: 'Your Airfield Ops reset code',
    paragraphs: [
      'Enter this code in the app to choose a new password:',
      code,
      'The code works once, for 30 minutes. If you did not ask for it, you can ignore this message.',
    ],
  };
}

/** Returns null when the recipient has lost access to what the mail was about. */
export async function composeMail(
  services: Services,
  { kind, userId, airportId, alertId }: OutgoingMail,
): Promise<Mail | null> {
  const user = await getUser(services.database, userId);
  const airport = (await listMemberAirports(services.database, userId)).find(({ id }) => id === airportId);

  let content: MailContent | null = null;
  if (kind === 'password_reset') content = await composePasswordReset(services, userId);
  if (kind === 'invitation' && airport) content = await composeInvitation(services, airport, user);
  if (alertId && airport) content = await composeAlert(services, airport, alertId);
  return content && { to: user.email, subject: content.subject, text: content.paragraphs.join('\n\n') };
}
