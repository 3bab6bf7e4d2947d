import { DEFAULT_FLAGS, type Flags } from '@airfield/domain/system/schemas';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../sync/accountContext.ts';

/** Returns the server's flags, cached, over the built-in defaults. */
export function useFlags(): Flags {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ['flags'],
    queryFn: () => api.request<Flags>({ path: '/config/flags' }),
  });
  return { ...DEFAULT_FLAGS, ...data };
}
