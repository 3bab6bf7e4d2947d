import {
  createContext,
  useCallback,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScrollContent } from '../ScrollContent.tsx';
import { SPACING } from '../theme.ts';
import { EdgeScrollerContext, getEdgeScrollStep, type EdgeScroller } from './useEdgeScroll.ts';

export type ViewInstance = ComponentRef<typeof View>;

/** Scrolls the enclosing form to a field's view. Outside a FormContent it does nothing. */
export const ScrollToFieldContext = createContext<(field: ViewInstance) => void>(() => undefined);

export function FormContent({ children }: { children: ReactNode }): ReactElement {
  const viewportRef = useRef<ViewInstance>(null);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const offsetRef = useRef(0);

  const scrollToField = useCallback((field: ViewInstance) => {
    if (contentRef.current)
      field.measureLayout(contentRef.current, (_left, top) => scrollViewRef.current?.scrollTo({ y: top }));
  }, []);

  const edgeScroller = useMemo(
    (): EdgeScroller => ({
      getOffset: () => offsetRef.current,
      scrollNearEdge: (pointerY) =>
        viewportRef.current?.measureInWindow((_left, top, _width, height) => {
          const step = getEdgeScrollStep(pointerY - top, height);
          if (step !== 0) scrollViewRef.current?.scrollTo({ y: offsetRef.current + step, animated: false });
        }),
    }),
    [],
  );

  return (
    <View ref={viewportRef} collapsable={false} style={{ flex: 1 }}>
      <ScrollContent
        ref={scrollViewRef}
        onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      >
        <View ref={contentRef} collapsable={false} style={{ gap: SPACING.lg }}>
          <ScrollToFieldContext value={scrollToField}>
            <EdgeScrollerContext value={edgeScroller}>{children}</EdgeScrollerContext>
          </ScrollToFieldContext>
        </View>
      </ScrollContent>
    </View>
  );
}
