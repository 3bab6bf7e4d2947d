import { formatFileSize } from '@airfield/domain/media/format';
import {
  describeExportFile,
  formatExportPeriod,
  getExportProgress,
} from '@airfield/domain/recordsExport/rules';
import {
  EXPORT_STATUS_LABELS,
  type ExportFormat,
  type RecordsExport,
} from '@airfield/domain/recordsExport/schemas';
import { formatCount, joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';
import type { LocalDocument } from '../../platform/mediaServices.ts';
import { useServices } from '../../platform/services.ts';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow, type ButtonProps } from '../../ui/Button.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { useOpenServerFile } from '../media/useShareServerFile.ts';

interface FileButtonProps extends Omit<ButtonProps, 'onPress'> {
  recordsExport: RecordsExport;
  format: ExportFormat;
  open: (localDocument: LocalDocument) => Promise<void>;
}

function FileButton({ recordsExport, format, open, ...buttonProps }: FileButtonProps): ReactElement {
  const { openServerFile, isDownloading } = useOpenServerFile(open);
  const path = `/records-exports/${recordsExport.id}/${format}`;
  return (
    <Button
      variant="tinted"
      {...buttonProps}
      isBusy={isDownloading}
      onPress={() => openServerFile({ path, ...describeExportFile(recordsExport, format) })}
    />
  );
}

function ExportOutcome({ recordsExport }: { recordsExport: RecordsExport }): ReactElement {
  const { previewFile, shareFile } = useServices();
  const { status, result, startDate, endDate } = recordsExport;
  if (status === 'failed') {
    return (
      <Banner
        icon={CircleAlert}
        tone="danger"
        title="This export did not finish"
        message="Try again, or choose a shorter period."
        onPress={() => router.push(`/records-exports/new?startDate=${startDate}&endDate=${endDate}`)}
      />
    );
  }
  if (!result) {
    return (
      <Column gap="sm">
        <ProgressBar ratio={getExportProgress(status)} label="Export progress" />
        <Text variant="caption">{EXPORT_STATUS_LABELS[status]}. You can leave this screen.</Text>
      </Column>
    );
  }
  return (
    <>
      <Row wrap>
        <Badge label={EXPORT_STATUS_LABELS[status]} tone="success" />
        <Badge label={formatCount(result.inspectionCount, 'inspection')} />
        {result.missingDayCount > 0 && (
          <Badge label={`${formatCount(result.missingDayCount, 'day')} missing`} tone="danger" />
        )}
      </Row>
      <ButtonRow>
        <FileButton
          recordsExport={recordsExport}
          format="pdf"
          open={previewFile}
          label="View"
          accessibilityLabel="View PDF"
        />
        <FileButton
          recordsExport={recordsExport}
          format="pdf"
          open={shareFile}
          icon={Share}
          label="PDF"
          accessibilityLabel="Share PDF"
        />
        <FileButton
          recordsExport={recordsExport}
          format="csv"
          open={shareFile}
          icon={Share}
          label="CSV"
          accessibilityLabel="Share CSV"
        />
      </ButtonRow>
    </>
  );
}

export const RecordsExportRow = memo(function RecordsExportRow({
  recordsExport,
}: {
  recordsExport: RecordsExport;
}): ReactElement {
  const { createdAt, result } = recordsExport;
  const requestTime = formatDayAndTime(createdAt, useAirportClock());
  return (
    <Column gap="md" padding="lg">
      <Row gap="md">
        <IconTile icon={FileText} tone={result ? 'primary' : 'neutral'} />
        <Column fill gap="xxs">
          <Text variant="rowTitle">{formatExportPeriod(recordsExport)}</Text>
          <Text variant="caption">
            {joinDetails(`Requested ${requestTime}`, result && formatFileSize(result.pdfSizeBytes))}
          </Text>
        </Column>
      </Row>
      <ExportOutcome recordsExport={recordsExport} />
    </Column>
  );
});
