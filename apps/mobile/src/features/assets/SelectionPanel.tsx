import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ButtonRow } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { NotamCard } from '../notams/NotamCard.tsx';
import { useAssetNotams } from '../notams/queries.ts';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { AssetButtons } from './AssetButtons.tsx';
import { AssetFacts } from './AssetFacts.tsx';
import { LightRowStatus } from './LightRowStatus.tsx';

interface PanelProps {
  onClose: () => void;
}

function PanelHeader({ children, onClose }: PanelProps & { children: ReactNode }): ReactElement {
  return (
    <Row style={styles.header}>
      <Column fill>{children}</Column>
      <IconButton icon={X} color="textSecondary" label="Clear selection" onPress={onClose} />
    </Row>
  );
}

export function SelectedRecordPanel({
  heading,
  row,
  onClose,
}: PanelProps & { heading: string; row: ReactElement }): ReactElement {
  return (
    <>
      <PanelHeader onClose={onClose}>
        <Text variant="heading" role="heading">
          {heading}
        </Text>
      </PanelHeader>
      {row}
    </>
  );
}

export function SelectedAssetPanel({ asset, onClose }: PanelProps & { asset: AssetSummary }): ReactElement {
  const notams = useAssetNotams(asset.id);
  return (
    <>
      <PanelHeader onClose={onClose}>
        <Touchable
          aria-label={`Open ${asset.name}`}
          hitSlop={SPACING.md}
          onPress={() => router.push(`/assets/${asset.id}`)}
        >
          <Row gap="xs">
            <Text variant="title" numberOfLines={2}>
              {asset.name}
            </Text>
            <Icon icon={ChevronRight} color="primary" />
          </Row>
        </Touchable>
      </PanelHeader>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Row wrap>
          <AssetFacts asset={asset} />
          <SyncBadge recordId={asset.id} />
        </Row>
        <NotamCard notams={notams} />
        <LightRowStatus asset={asset} />
      </ScrollView>
      <Column style={styles.buttons}>
        <ButtonRow>
          <AssetButtons asset={asset} />
        </ButtonRow>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  buttons: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
