import type { MediaFile } from '@airfield/domain/media/schemas';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { SheetHost } from '../../../ui/SheetHost.tsx';
import { Text } from '../../../ui/Text.tsx';
import { OVERLAY_COLORS } from '../overlayColors.ts';
import { Filmstrip } from './Filmstrip.tsx';
import { MediaPager } from './MediaPager.tsx';
import { ViewerButton } from './ViewerButton.tsx';
import { ViewerHeader } from './ViewerHeader.tsx';

export interface MediaRemoval {
  canRemove: (file: MediaFile) => boolean;
  onRemove: (file: MediaFile) => void;
}

interface MediaViewerProps {
  files: MediaFile[];
  initialIndex: number;
  removal?: MediaRemoval;
  onClose: () => void;
}

/** The full-screen viewer, open while it is mounted. */
export function MediaViewer({
  files,
  initialIndex,
  removal,
  onClose,
}: MediaViewerProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { width, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [fileToRemove, setFileToRemove] = useState<MediaFile | null>(null);
  // A colleague can remove a file while the viewer is open.
  const index = Math.min(selectedIndex, files.length - 1);
  const file = files[index];
  if (!file) return null;

  return (
    <SheetHost label="Media viewer" onRequestClose={fileToRemove ? () => setFileToRemove(null) : onClose}>
      <StatusBar style="light" />
      <View
        aria-hidden={fileToRemove !== null}
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            backgroundColor: OVERLAY_COLORS.background,
          },
        ]}
      >
        <ViewerHeader
          key={file.id}
          file={file}
          onRemove={removal?.canRemove(file) ? () => setFileToRemove(file) : undefined}
          onClose={onClose}
        />
        <Column fill onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <MediaPager
            files={files}
            index={index}
            viewport={{ width, height }}
            onIndexChange={setSelectedIndex}
          />
        </Column>
        {files.length > 1 && <Filmstrip files={files} index={index} onIndexChange={setSelectedIndex} />}
        {files.length > 1 && (
          <Row justify="center" gap="lg" padding="xs">
            <ViewerButton
              icon={ChevronLeft}
              label="Previous file"
              isDisabled={index === 0}
              onPress={() => setSelectedIndex(index - 1)}
            />
            <Text variant="control" aria-live="polite" style={{ color: OVERLAY_COLORS.text }}>
              {index + 1} of {files.length}
            </Text>
            <ViewerButton
              icon={ChevronRight}
              label="Next file"
              isDisabled={index === files.length - 1}
              onPress={() => setSelectedIndex(index + 1)}
            />
          </Row>
        )}
      </View>
      {fileToRemove && (
        <ConfirmSheet
          title={`Remove “${fileToRemove.fileName}”?`}
          message="It is removed for everyone. This cannot be undone."
          confirmLabel="Remove"
          onConfirm={() => {
            onClose();
            removal?.onRemove(fileToRemove);
          }}
          onClose={() => setFileToRemove(null)}
        />
      )}
    </SheetHost>
  );
}
