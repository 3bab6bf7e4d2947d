import type { MemberAirport } from '@airfield/domain/airports/schemas';
import { hasPermission, type Permission } from '@airfield/domain/members/permissions';
import type { Membership } from '@airfield/domain/members/schemas';
import type { AirportClock } from '@airfield/domain/time/format';
import { createContext, useMemo } from 'react';
import { useRequiredContext } from '../platform/useRequiredContext.ts';
import { useAccount } from './accountContext.ts';
import { useNow } from './useNow.ts';

export const AirportContext = createContext<MemberAirport | null>(null);

export function useAirport(): MemberAirport {
  return useRequiredContext(AirportContext, 'AirportContext');
}

export function useMembership(): Membership {
  const { user } = useAccount();
  const { role, scopes } = useAirport();
  return useMemo(() => ({ userId: user.id, role, scopes }), [user.id, role, scopes]);
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useAirport(), permission);
}

/** Renders again each minute. */
export function useAirportClock(): AirportClock {
  const { timezone } = useAirport();
  const now = useNow();
  return useMemo(() => ({ now, timezone }), [now, timezone]);
}
