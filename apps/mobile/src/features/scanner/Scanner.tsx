import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../platform/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { SIGN_COLORS, SPACING } from '../../ui/theme.ts';

/** The camera reports a code in every frame. The same text counts again after this long out of view. */
const REPEAT_DELAY_MS = 1500;
const FRAME_CORNERS =
  'M2 24V12Q2 2 12 2H24M76 2H88Q98 2 98 12V24M98 76V88Q98 98 88 98H76M24 98H12Q2 98 2 88V76';

export interface ScannerProps {
  hint?: string;
  /** Replaces the hint, to say why the last code was not accepted. */
  errorMessage?: string | null;
  onScan: (text: string) => void;
}

export function Scanner({
  hint = 'Point the camera at a label.',
  errorMessage,
  onScan,
}: ScannerProps): ReactElement {
  const { ScannerView, requestScannerAccess } = useServices();
  const insets = useSafeAreaInsets();
  const [isAllowed, setIsAllowed] = useState<boolean | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastScanRef = useRef({ text: '', timeMs: 0 });

  useEffect(() => {
    if (isAllowed === null) void requestScannerAccess().then(setIsAllowed);
  }, [isAllowed, requestScannerAccess]);

  function handleScan(text: string): void {
    const lastScan = lastScanRef.current;
    lastScanRef.current = { text, timeMs: Date.now() };
    if (text !== lastScan.text || Date.now() - lastScan.timeMs > REPEAT_DELAY_MS) onScan(text);
  }

  if (isAllowed === false) {
    return (
      <Column align="center">
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title="Camera access is off"
          message="Allow the camera in Settings to scan labels."
          action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
        />
        <TextButton label="Try again" onPress={() => setIsAllowed(null)} />
      </Column>
    );
  }
  return (
    <Column fill gap="md" padding="lg" style={{ paddingBottom: insets.bottom + SPACING.lg }}>
      <View style={styles.viewfinder}>
        {isAllowed && <ScannerView isTorchOn={isTorchOn} onScan={handleScan} />}
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
          <Svg width={208} height={208} viewBox="0 0 100 100">
            <Path
              d={FRAME_CORNERS}
              fill="none"
              stroke={SIGN_COLORS.yellow}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      {errorMessage ? (
        <Banner icon={CircleAlert} tone="danger" message={errorMessage} />
      ) : (
        <Banner icon={ScanLine} tone="primary" message={hint} />
      )}
      <ButtonRow>
        <Button
          label={isTorchOn ? 'Turn light off' : 'Turn light on'}
          icon={Flashlight}
          variant="muted"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </ButtonRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: SPACING.xl, backgroundColor: SIGN_COLORS.black },
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
