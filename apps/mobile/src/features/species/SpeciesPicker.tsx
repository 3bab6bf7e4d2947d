import { chunk } from 'es-toolkit/array';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsReadOnly } from '../../sync/accountContext.ts';
import { AddRow } from '../../ui/AddRow.tsx';
import { Card } from '../../ui/Card.tsx';
import { NoMatches } from '../../ui/EmptyState.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SectionHeader } from '../../ui/Section.tsx';
import { SPACING } from '../../ui/theme.ts';
import { AddSpeciesSheet } from './AddSpeciesSheet.tsx';
import { PhotoCreditsSheet } from './PhotoCreditsSheet.tsx';
import { SpeciesTileRow, TILE_COLUMN_COUNT } from './SpeciesTileRow.tsx';
import { usePickerSections } from './usePickerSections.ts';

interface SpeciesPickerProps {
  /** Scrolls with the grid, and is hidden during a search. */
  header?: ReactElement;
  onSelect: (name: string) => void;
}

/** The body of a screen: a search field over a photo grid. */
export function SpeciesPicker({ header, onSelect }: SpeciesPickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<'add' | 'credits' | null>(null);
  const search = searchText.trim();
  const state = usePickerSections(search);
  const sections = (state.data ?? []).map(({ title, species }) => ({
    key: title,
    data: chunk(
      species.map(({ name }) => name),
      TILE_COLUMN_COUNT,
    ),
  }));

  return (
    <>
      <Toolbar>
        <SearchField label="Search by name or FAA code" value={searchText} onChange={setSearchText} />
      </Toolbar>
      <SectionList
        sections={sections}
        keyExtractor={(names) => names.join()}
        renderSectionHeader={({ section }) => <SectionHeader title={section.key} />}
        renderItem={({ item: names }) => (
          <View style={styles.tileRow}>
            <SpeciesTileRow names={names} onSelect={onSelect} />
          </View>
        )}
        ListHeaderComponent={<View style={search ? styles.hidden : undefined}>{header}</View>}
        ListEmptyComponent={
          state.status === 'ready' ? (
            <NoMatches filterLabels={[`“${search}”`]} onClear={() => setSearchText('')} />
          ) : (
            <LoadFallback state={state} />
          )
        }
        ListFooterComponent={
          <Card>
            {!isReadOnly && <AddRow label="Add a species" onPress={() => setOpenSheet('add')} />}
            <ListRow
              title="Photo credits"
              leading={<Icon icon={Images} color="textSecondary" />}
              onPress={() => setOpenSheet('credits')}
            />
          </Card>
        }
        stickySectionHeadersEnabled={false}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
      {openSheet === 'add' && (
        <AddSpeciesSheet initialName={search} onAdd={setSearchText} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'credits' && <PhotoCreditsSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg },
  tileRow: { paddingBottom: SPACING.md },
  hidden: { display: 'none' },
});
