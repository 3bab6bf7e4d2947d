import { findPartBySku, hasSerial } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { ScannerModal } from '../../scanner/ScannerModal.tsx';

interface PartScannerProps {
  /** Where several parts have a unit with the scanned serial, the first of them wins. */
  parts: Part[];
  /** `serial` is set when the code was a unit's serial and not a part number. */
  onScan: (partId: string, serial?: string) => void;
  onClose: () => void;
}

export function PartScanner({ parts, onScan, onClose }: PartScannerProps): ReactElement {
  const { playSuccessHaptic } = useServices();
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function handleScan(text: string): void {
    const code = text.trim();
    const labeledPart = findPartBySku(parts, code);
    const part = labeledPart ?? parts.find((candidate) => hasSerial(candidate, code));
    if (!part) return setIsCodeUnknown(true);

    playSuccessHaptic();
    onClose();
    onScan(part.id, labeledPart ? undefined : code);
  }

  return (
    <ScannerModal
      hint="Point the camera at a part label or a serial number."
      errorMessage={isCodeUnknown ? 'No part or serial number has this code.' : null}
      onScan={handleScan}
      onClose={onClose}
    />
  );
}
