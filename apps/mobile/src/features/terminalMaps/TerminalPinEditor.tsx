import type { TerminalPin } from '@airfield/domain/terminalMaps/schemas';
import { useState, type ReactElement } from 'react';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Chip, ChipBar } from '../../ui/Chip.tsx';
import { Column } from '../../ui/layout.tsx';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { FloorPlanView } from './FloorPlanView.tsx';
import { useTerminalMaps } from './queries.ts';

interface TerminalPinEditorProps {
  initialPin: TerminalPin | null;
  onSave: (pin: TerminalPin) => void;
  onClose: () => void;
}

export function TerminalPinEditor({ initialPin, onSave, onClose }: TerminalPinEditorProps): ReactElement {
  const { data: terminalMaps = [] } = useTerminalMaps();
  const [shownMapId, setShownMapId] = useState(initialPin?.terminalMapId);
  const [pin, setPin] = useState(initialPin);
  const terminalMap = terminalMaps.find(({ id }) => id === shownMapId) ?? terminalMaps[0];
  const shownPin = pin?.terminalMapId === terminalMap?.id ? pin : null;

  function savePin(): void {
    onClose();
    if (shownPin) onSave(shownPin);
  }

  return (
    <ModalScreen title="Terminal map" onClose={onClose}>
      <ChipBar>
        {terminalMaps.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === terminalMap?.id}
            onPress={() => setShownMapId(id)}
          />
        ))}
      </ChipBar>
      {terminalMap && (
        <FloorPlanView
          terminalMap={terminalMap}
          point={shownPin}
          onTap={(point) => setPin({ ...point, terminalMapId: terminalMap.id })}
        />
      )}
      <Column padding="md">
        <Text color="textSecondary" align="center">
          {shownPin ? 'Tap elsewhere to move the pin.' : 'Zoom in, then tap to place the pin.'}
        </Text>
      </Column>
      <BottomBar>
        <Button label="Use this pin" isDisabled={!shownPin} onPress={savePin} />
      </BottomBar>
    </ModalScreen>
  );
}
