import { formatAssetTitle } from '@airfield/domain/assets/assetTitle';
import {
  LABEL_FORMATS,
  renderLabelDocument,
  renderLabelSvg,
  type Label,
} from '@airfield/domain/assets/labels';
import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { formatCount, formatNumber, joinDetails } from '@airfield/domain/text/format';
import { chunk } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useServices } from '../../platform/services.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';

const POINTS_PER_INCH = 72;
/** Fills whole Letter and A4 sheets, and keeps the document small enough for the system's print preview. */
const MAX_JOB_LABEL_COUNT = 420;

interface LabelSheetProps {
  title: string;
  assets: AssetSummary[];
  onClose: () => void;
}

/** Previews and prints the QR labels of `assets`. It works offline. */
export function LabelSheet({ title, assets, onClose }: LabelSheetProps): ReactElement {
  const { printHtml } = useServices();
  const { icao, units } = useAirport();
  const colors = useColors();
  const sheetFormatKey = units === 'us' ? 'letter' : 'a4';
  const [formatKey, setFormatKey] = useState<keyof typeof LABEL_FORMATS>(
    assets.length === 1 ? 'roll' : sheetFormatKey,
  );
  const [batchIndex, setBatchIndex] = useState(0);
  const [status, setStatus] = useState<'idle' | 'printing' | 'failed'>('idle');

  const format = LABEL_FORMATS[formatKey];
  const labelsPerPage = format.columnCount * format.rowCount;
  const batches = chunk(assets, MAX_JOB_LABEL_COUNT);
  const labels = (batches[batchIndex] ?? []).map((asset): Label => ({
    code: asset.id,
    title: formatAssetTitle(asset),
    caption: joinDetails(icao, asset.layer),
  }));
  const batchOptions = batches.map((batch, index) => {
    const offset = index * MAX_JOB_LABEL_COUNT;
    return {
      value: index,
      label: `Labels ${formatNumber(offset + 1)} to ${formatNumber(offset + batch.length)}`,
    };
  });

  async function printLabels(): Promise<void> {
    setStatus('printing');
    try {
      await printHtml({
        html: renderLabelDocument(labels, format),
        width: Math.ceil(format.page.width * POINTS_PER_INCH),
        height: Math.ceil(format.page.height * POINTS_PER_INCH),
      });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={`Print ${formatCount(labels.length, 'label')}`}
          icon={Printer}
          isBusy={status === 'printing'}
          onPress={() => void printLabels()}
        />
      }
    >
      {labels[0] && (
        <View
          accessible
          role="img"
          aria-label="Label preview"
          style={[styles.preview, { borderColor: colors.border }]}
        >
          <SvgXml xml={renderLabelSvg(labels[0])} width="100%" height="100%" />
        </View>
      )}
      <SegmentedControl
        label="Paper"
        options={toOptions(mapValues(LABEL_FORMATS, ({ name }) => name))}
        value={formatKey}
        onChange={setFormatKey}
      />
      <Text variant="caption">
        {labelsPerPage === 1
          ? 'For a label printer of 203 dpi or more.'
          : `${formatCount(Math.ceil(labels.length / labelsPerPage), 'sheet')} of ${labelsPerPage} labels. Print at 100% scale.`}
      </Text>
      {batches.length > 1 && (
        <Row>
          <SelectChip title="Batch" options={batchOptions} value={batchIndex} onChange={setBatchIndex} />
          <Text variant="caption">of {formatNumber(assets.length)}</Text>
        </Row>
      )}
      {status === 'failed' && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          message="Printing did not start. Check the printer and try again."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 3, overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.control },
});
