import type { ReactElement } from 'react';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ATTENTION_SECTION_TITLES } from './attentionItem.ts';
import { NothingNeedsAttention } from './NothingNeedsAttention.tsx';
import { useAttentionItems } from './useAttentionItems.ts';

export function AttentionScreen(): ReactElement {
  return (
    <Screen title="Needs attention">
      <RecordList
        state={useAttentionItems()}
        renderRow={(item) => item.row}
        getSectionTitle={(item) => ATTENTION_SECTION_TITLES[item.level]}
        empty={<NothingNeedsAttention />}
      />
    </Screen>
  );
}
