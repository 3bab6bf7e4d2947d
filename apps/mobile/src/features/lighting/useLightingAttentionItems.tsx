import type { LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';

export function useLightingAttentionItems(): LoadState<AttentionItem[]> {
  return { status: 'no_access', refetch: () => Promise.resolve() };
}
