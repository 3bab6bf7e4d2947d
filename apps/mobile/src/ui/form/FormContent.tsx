import {
  createContext,
  useCallback,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScrollContent } from '../ScrollContent.tsx';
import { SPACING } from '../theme.ts';

export type ViewInstance = ComponentRef<typeof View>;

/** Scrolls the enclosing form to a field's view. Outside a FormContent it does nothing. */
export const ScrollToFieldContext = createContext<(field: ViewInstance) => void>(() => undefined);

export function FormContent({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);

  const scrollToField = useCallback((field: ViewInstance) => {
    if (contentRef.current)
      field.measureLayout(contentRef.current, (_left, top) => scrollViewRef.current?.scrollTo({ y: top }));
  }, []);

  return (
    <ScrollContent ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={{ gap: SPACING.lg }}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollContent>
  );
}
