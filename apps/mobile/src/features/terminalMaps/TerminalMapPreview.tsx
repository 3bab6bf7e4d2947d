import type { PlanPoint, TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout.tsx';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { FloorPlanThumbnail } from './FloorPlanThumbnail.tsx';
import { FloorPlanView } from './FloorPlanView.tsx';

/** A floor plan's thumbnail. A tap enlarges it. */
export function TerminalMapPreview({
  terminalMap,
  point,
}: {
  terminalMap: TerminalMap;
  point?: PlanPoint;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable aria-label={`Enlarge ${terminalMap.name}`} onPress={() => setIsEnlarged(true)}>
        <FloorPlanThumbnail terminalMap={terminalMap} point={point} />
      </Touchable>
      {isEnlarged && (
        <ModalScreen title={terminalMap.name} onClose={() => setIsEnlarged(false)}>
          <Column fill style={{ paddingBottom: insets.bottom }}>
            <FloorPlanView terminalMap={terminalMap} point={point ?? null} />
          </Column>
        </ModalScreen>
      )}
    </>
  );
}
