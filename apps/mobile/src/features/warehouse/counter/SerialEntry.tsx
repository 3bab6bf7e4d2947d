import { formatCount } from '@airfield/domain/text/format';
import { MAX_CODE_LENGTH } from '@airfield/domain/warehouse/schemas';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { addTag, TagInput } from '../../../ui/TagInput.tsx';
import { ScannerModal } from '../../scanner/ScannerModal.tsx';

interface SerialEntryProps {
  serials: string[];
  onChange: (serials: string[]) => void;
  text: string;
  onTextChange: (text: string) => void;
  errorMessage?: string;
}

/** Takes new serial numbers by keyboard or camera. */
export function SerialEntry({
  serials,
  onChange,
  errorMessage,
  ...textProps
}: SerialEntryProps): ReactElement {
  const { playSuccessHaptic } = useServices();
  const [isScanning, setIsScanning] = useState(false);

  function addScannedSerial(serial: string): void {
    playSuccessHaptic();
    onChange(addTag(serials, serial));
  }

  return (
    <FieldFrame label="Serial numbers" hint="One for each unit received." errorMessage={errorMessage}>
      <TagInput
        {...textProps}
        label="Serial number"
        placeholder="Type or scan"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
        values={serials}
        onChange={onChange}
        action={
          <IconButton
            icon={ScanLine}
            label="Scan serial numbers"
            color="primary"
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && (
        <ScannerModal
          title="Scan serial numbers"
          hint={
            serials.length > 0
              ? `${formatCount(serials.length, 'unit')} so far. The last is ${serials.at(-1)}.`
              : 'Scan each unit in turn.'
          }
          onScan={addScannedSerial}
          onClose={() => setIsScanning(false)}
        />
      )}
    </FieldFrame>
  );
}
