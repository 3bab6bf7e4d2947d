import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { Section } from '../../ui/Section.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { NothingNeedsAttention } from './NothingNeedsAttention.tsx';
import { useAttentionItems } from './useAttentionItems.ts';

const MAX_VISIBLE_ITEM_COUNT = 4;

export function AttentionSection(): ReactElement {
  const state = useAttentionItems();
  if (state.status !== 'ready') return <LoadFallback state={state} />;

  const items = state.data;
  if (items.length === 0) return <NothingNeedsAttention />;
  return (
    <Section
      title="Needs attention"
      action={
        items.length > MAX_VISIBLE_ITEM_COUNT && (
          <TextButton label={`See all ${items.length}`} onPress={() => router.push('/attention')} />
        )
      }
    >
      <Card>
        {items.slice(0, MAX_VISIBLE_ITEM_COUNT).map((item) => (
          <Fragment key={item.id}>{item.row}</Fragment>
        ))}
      </Card>
    </Section>
  );
}
