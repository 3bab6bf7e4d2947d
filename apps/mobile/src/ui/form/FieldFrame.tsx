import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon.tsx';
import { Row } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { TextButton } from '../TextButton.tsx';
import { SPACING } from '../theme.ts';
import { ScrollToFieldContext, type ViewInstance } from './FormContent.tsx';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** Offers to empty an optional field that has a value. */
  onClear?: () => void;
  errorMessage?: string;
  /** React Hook Form calls `focus` on the first invalid field, which scrolls it into view. */
  focusRef?: Ref<{ focus: () => void }>;
}

/** A field's label, hint and error message around any input. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  onClear,
  errorMessage,
  focusRef,
  children,
}: FieldFrameProps & { children?: ReactNode }): ReactElement {
  const viewRef = useRef<ViewInstance>(null);
  const scrollToField = use(ScrollToFieldContext);
  useImperativeHandle(focusRef, () => ({ focus: () => viewRef.current && scrollToField(viewRef.current) }), [
    scrollToField,
  ]);

  return (
    <View ref={viewRef} collapsable={false} style={{ gap: SPACING.sm }}>
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {isOptional && onClear && (
          <TextButton label="Clear" accessibilityLabel={`Clear ${label}`} onPress={onClear} />
        )}
        {isOptional && !onClear && <Text variant="caption">Optional</Text>}
      </Row>
      {children}
      {errorMessage ? (
        <Row role="alert" gap="xs" align="flex-start">
          <View style={{ paddingTop: SPACING.xxs }}>
            <Icon icon={CircleAlert} size={15} color="danger" />
          </View>
          <Text variant="caption" color="danger">
            {errorMessage}
          </Text>
        </Row>
      ) : null}
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
