import type { Media, MediaFile } from '@airfield/domain/media/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { useAirportClock } from '../../../sync/airportContext.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { preventWrapping } from '../../../ui/preventWrapping.ts';
import { Text } from '../../../ui/Text.tsx';
import { useMemberNames } from '../../members/queries.ts';
import { OVERLAY_COLORS } from '../overlayColors.ts';
import { useOpenFile } from './useOpenFile.ts';
import { ViewerButton } from './ViewerButton.tsx';

interface ViewerHeaderProps {
  file: MediaFile | Media;
  onRemove?: () => void;
  onClose: () => void;
}

export function ViewerHeader({ file, onRemove, onClose }: ViewerHeaderProps): ReactElement {
  const clock = useAirportClock();
  const getMemberName = useMemberNames();
  const { openFile, isOpening, errorMessage } = useOpenFile(file, useServices().shareFile);
  const isUploaded = 'key' in file;
  return (
    <Column padding="xs" gap="xs">
      <Row gap="xs">
        <ViewerButton icon={X} label="Close viewer" onPress={onClose} />
        <Column fill>
          <Text variant="rowTitle" numberOfLines={1} style={{ color: OVERLAY_COLORS.text }}>
            {file.fileName}
          </Text>
          <Text variant="caption" numberOfLines={2} style={{ color: OVERLAY_COLORS.textSecondary }}>
            {isUploaded
              ? joinDetails(
                  getMemberName(file.createdBy),
                  preventWrapping(formatDayAndTime(file.createdAt, clock)),
                )
              : 'Only on this phone so far'}
          </Text>
        </Column>
        <ViewerButton icon={Share} label="Share" isBusy={isOpening} onPress={openFile} />
        {onRemove && <ViewerButton icon={Trash} label="Remove file" onPress={onRemove} />}
      </Row>
      {errorMessage ? <Banner icon={TriangleAlert} tone="danger" message={errorMessage} /> : null}
    </Column>
  );
}
