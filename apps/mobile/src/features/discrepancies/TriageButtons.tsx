import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMembership } from '../../sync/airportContext.ts';
import { Button } from '../../ui/Button.tsx';
import { DismissalSheet, TriageSheet } from './DiscrepancySheets.tsx';

/** On a narrower screen, the icon would push the third button onto a row of its own. */
const MIN_WIDTH_WITH_ICON = 375;

interface TriageButtonsProps {
  discrepancy: Discrepancy;
  convertVariant: 'filled' | 'tinted';
}

/** The decisions on an unresolved discrepancy, for a ButtonRow or a BottomBar. */
export function TriageButtons({ discrepancy, convertVariant }: TriageButtonsProps): ReactElement {
  const canConvert = useMembership().scopes.length > 0;
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_ICON;
  const [isTriaging, setIsTriaging] = useState(false);
  const [isDismissing, setIsDismissing] = useState(false);
  return (
    <>
      <Button label="Dismiss" variant="muted" onPress={() => setIsDismissing(true)} />
      {discrepancy.status === 'new' && (
        <Button label="Triage" variant="muted" onPress={() => setIsTriaging(true)} />
      )}
      {canConvert && (
        <Button
          label="Work order"
          accessibilityLabel="Convert to work order"
          icon={isNarrow ? undefined : Wrench}
          variant={convertVariant}
          onPress={() => router.push(`/discrepancies/${discrepancy.id}/convert`)}
        />
      )}
      {isTriaging && <TriageSheet discrepancy={discrepancy} onClose={() => setIsTriaging(false)} />}
      {isDismissing && <DismissalSheet discrepancy={discrepancy} onClose={() => setIsDismissing(false)} />}
    </>
  );
}
