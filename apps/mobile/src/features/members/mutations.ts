import type { Invitation, Member, MemberPatch } from '@airfield/domain/members/schemas';
import type { ApiRequest } from '../../api/sendRequest.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { showToast } from '../../ui/toast.ts';

interface MemberRequests {
  inviteMember: (invitation: Invitation) => Promise<void>;
  resendInvitation: (member: Member) => Promise<void>;
  editMember: (member: Member, changes: Omit<MemberPatch, 'version'>) => Promise<void>;
}

/** Changes of access are never queued: a manager must know that they have taken effect. */
export function useMemberRequests(): MemberRequests {
  const { api, cacheUpdater } = useAccount();
  const airport = useAirport();

  async function sendMemberRequest({ path, ...request }: ApiRequest, confirmation: string): Promise<void> {
    const member = await api.request<Member>({ ...request, path: `/airports/${airport.id}${path}` });
    await cacheUpdater.updateRecord(airport.id, 'member', member.id, member);
    showToast({ tone: 'success', title: confirmation });
  }

  return {
    inviteMember: (body) => sendMemberRequest({ method: 'POST', path: '/members', body }, 'Invitation sent'),
    resendInvitation: ({ id }) =>
      sendMemberRequest({ method: 'POST', path: `/members/${id}/invite`, body: {} }, 'Invitation sent again'),
    editMember: ({ id, version }, changes) =>
      sendMemberRequest(
        { method: 'PATCH', path: `/members/${id}`, body: { ...changes, version } },
        'Access updated',
      ),
  };
}
