import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../../sync/accountContext.ts';
import { Button, type ButtonProps } from '../../../ui/Button.tsx';
import type { IconComponent } from '../../../ui/Icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { OVERLAY_COLORS } from '../overlayColors.ts';

interface ViewerMessageProps {
  icon: IconComponent;
  title: string;
  message: string;
  action: ButtonProps;
}

export function ViewerMessage({ icon: Glyph, title, message, action }: ViewerMessageProps): ReactElement {
  return (
    <Column fill align="center" justify="center" gap="lg" padding="xl">
      <Glyph size={64} strokeWidth={1.25} color={OVERLAY_COLORS.textSecondary} />
      <Column gap="sm">
        <Text variant="heading" align="center" numberOfLines={4} style={{ color: OVERLAY_COLORS.text }}>
          {title}
        </Text>
        <Text align="center" aria-live="polite" style={{ color: OVERLAY_COLORS.textSecondary }}>
          {message}
        </Text>
      </Column>
      <Row style={{ minWidth: 180 }}>
        <Button {...action} />
      </Row>
    </Column>
  );
}

export function LoadFailure({
  noun,
  onRetry,
}: {
  noun: 'photo' | 'video';
  onRetry: () => void;
}): ReactElement {
  const isOffline = useIsOffline();
  return (
    <ViewerMessage
      icon={isOffline ? CloudOff : TriangleAlert}
      title={isOffline ? `This ${noun} is not on this phone` : `Could not load this ${noun}`}
      message={isOffline ? 'Connect to see it.' : 'Check your connection and try again.'}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
