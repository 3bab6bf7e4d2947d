import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ButtonRow } from './Button.tsx';
import { LoadFallback } from './LoadFallback.tsx';
import type { LoadState } from './loadState.ts';
import { SectionHeader } from './Section.tsx';
import { SkeletonRows } from './Skeleton.tsx';
import { RADIUS, SPACING, useColors } from './theme.ts';
import { useRefreshControl } from './useRefreshControl.tsx';

interface RecordListProps<Item> {
  state: LoadState<Item[]>;
  /** Return a memoized component, so that one record's change renders one row. */
  renderRow: (item: Item) => ReactElement;
  /** Shown when the list has loaded and has no rows. */
  empty: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Consecutive rows with the same title share a heading and a card. */
  getSectionTitle?: (item: Item) => string;
  renderSectionAction?: (sectionTitle: string) => ReactNode;
  /** Gives each row a card of its own. */
  hasSeparateCards?: boolean;
}

/** A virtualized list with pull to refresh, paging, and its loading, empty, offline and error states. */
export function RecordList<Item extends { id: string }>({
  state,
  renderRow,
  empty,
  header,
  getSectionTitle,
  renderSectionAction,
  hasSeparateCards,
}: RecordListProps<Item>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { data: items = [], nextPage } = state;

  function renderItem(item: Item, index: number): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const isInOtherSection = (neighbor: Item | undefined): boolean =>
      !neighbor || getSectionTitle?.(neighbor) !== sectionTitle;
    const startsSection = isInOtherSection(items[index - 1]);
    const endsSection = isInOtherSection(items[index + 1]);
    return (
      <>
        {sectionTitle && startsSection ? (
          <SectionHeader title={sectionTitle} action={renderSectionAction?.(sectionTitle)} />
        ) : null}
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.border },
            (hasSeparateCards || startsSection) && styles.firstRow,
            (hasSeparateCards || endsSection) && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      </>
    );
  }

  const nextPageFooter = nextPage?.hasFailed ? (
    <ButtonRow>
      <Button label="Could not load more. Retry" variant="muted" onPress={nextPage.load} />
    </ButtonRow>
  ) : (
    <SkeletonRows rowCount={2} />
  );

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListEmptyComponent={state.status === 'ready' ? empty : <LoadFallback state={state} />}
      ListFooterComponent={nextPage && nextPageFooter}
      onEndReached={nextPage?.hasFailed ? undefined : nextPage?.load}
      refreshControl={useRefreshControl(state.refetch)}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
