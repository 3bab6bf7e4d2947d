import type { Answers, FormField } from '@airfield/domain/forms/schemas';

/** Answers each condition among `fields` as satisfactory, except for `unsatisfactoryKeys`. */
export function fillConditions(fields: FormField[], unsatisfactoryKeys: string[] = []): Answers {
  return Object.fromEntries(
    fields
      .filter(({ type }) => type === 'condition')
      .map(({ key }) => [key, unsatisfactoryKeys.includes(key) ? 'unsatisfactory' : 'satisfactory']),
  );
}
