import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage } from '../../api/errors.ts';

/**
 * Returns the press handler of a form that waits for the server. An error whose code is in
 * `fieldNamesByErrorCode` is set on that field. `RequestError` shows any other error.
 */
export function submitRequest<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  sendValues: (values: Values) => Promise<unknown>,
  fieldNamesByErrorCode: Record<string, FieldPath<Values>> = {},
): () => void {
  function showError(error: unknown): void {
    const fieldName = error instanceof ApiError ? fieldNamesByErrorCode[error.problem.code] : undefined;
    form.setError(fieldName ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitForm = form.handleSubmit((values) => sendValues(values).catch(showError));
  return () => void submitForm();
}
