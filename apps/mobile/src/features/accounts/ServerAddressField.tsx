import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSessionManager } from '../../api/sessionContext.ts';
import { TextField } from '../../ui/form/TextField.tsx';
import type { FieldProps } from '../../ui/form/useField.ts';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';

/** Shows the last server as one line, until the user chooses to change it. */
export function ServerAddressField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
): ReactElement {
  const [lastServerUrl] = useState(useSessionManager().getLastServerUrl);
  const [isEditing, setIsEditing] = useState(lastServerUrl === '');

  if (isEditing) {
    return (
      <TextField
        {...props}
        label="Server address"
        placeholder="Such as ops.airport.org"
        hint="A manager at your airport has it."
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  return (
    <Row justify="space-between">
      <Text variant="caption" numberOfLines={1}>
        Server: {lastServerUrl.replace(/^https?:\/\//, '')}
      </Text>
      <TextButton label="Change" accessibilityLabel="Change server" onPress={() => setIsEditing(true)} />
    </Row>
  );
}
