import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Invitation, Member } from '@airfield/domain/members/schemas';
import type { WriteContext } from '../../database/context.ts';
import { findUserByEmail } from '../accounts/queries.ts';
import { addMember } from './addMember.ts';
import { findMember, getMember } from './queries.ts';

export async function sendInvitation(context: WriteContext, userId: string): Promise<Member> {
  const member = await getMember(context, userId);
  await context.database
    .insertInto('outgoingMail')
    .values({ userId, kind: 'invitation', airportId: context.airportId })
    .execute();
  return member;
}

export async function inviteMember(context: WriteContext, invitation: Invitation): Promise<Member> {
  const user = await findUserByEmail(context.database, invitation.email);
  if (user && (await findMember(context, user.id))) {
    throw new DomainError(
      'already_member',
      `userId ${user.id} is already a member of airportId ${context.airportId}`,
    );
  }

  const userId = await addMember(context.database, {
    ...invitation,
    airportId: context.airportId,
    getPasswordHash: () => Promise.resolve(null),
  });
  return sendInvitation(context, userId);
}
