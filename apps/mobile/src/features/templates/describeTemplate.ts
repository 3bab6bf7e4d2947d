import { getQuestions } from '@airfield/domain/forms/answers';
import type { Template, TemplateFields } from '@airfield/domain/templates/schemas';
import { formatCount, joinDetails } from '@airfield/domain/text/format';
import type { Option } from '../../ui/OptionSheet.tsx';

/** "52 questions · Part 139" */
export function describeTemplate({ fields, part139 }: TemplateFields): string {
  return joinDetails(formatCount(getQuestions(fields).length, 'question'), part139 && 'Part 139');
}

export function toTemplateOption(template: Template): Option<string> {
  return { value: template.id, label: template.name, description: describeTemplate(template) };
}
