import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useRef, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner.tsx';
import { ScrollToFieldContext, type ViewInstance } from '../../ui/form/FormContent.tsx';

/** Shows why the server refused a form, and scrolls to it. */
export function RequestError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values, unknown, Values>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<ViewInstance>(null);
  if (!message) return null;

  return (
    <View ref={viewRef} onLayout={() => viewRef.current && scrollToField(viewRef.current)}>
      <Banner icon={CircleAlert} tone="danger" message={message} />
    </View>
  );
}
