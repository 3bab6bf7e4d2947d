import type { FormField } from './schemas.ts';

export interface FormSection {
  key: string;
  /** Null for the questions before the first section heading. */
  title: string | null;
  questions: FormField[];
}

/** Groups questions under their section headings, and leaves out sections without questions. */
export function splitIntoSections(fields: FormField[]): FormSection[] {
  const sections: FormSection[] = [{ key: '', title: null, questions: [] }];
  for (const field of fields) {
    if (field.type === 'section') sections.push({ key: field.key, title: field.label, questions: [] });
    else sections.at(-1)?.questions.push(field);
  }
  return sections.filter((section) => section.questions.length > 0);
}
