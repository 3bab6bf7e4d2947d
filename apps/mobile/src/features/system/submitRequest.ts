import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors.ts';

/** Returns the press handler of a form that waits for the server. `RequestError` shows its failure. */
export function submitRequest<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  sendValues: (values: Values) => Promise<unknown>,
): () => void {
  const submitForm = form.handleSubmit((values) =>
    sendValues(values).catch((error: unknown) => form.setError('root', { message: getErrorMessage(error) })),
  );
  return () => void submitForm();
}
