import { expect, it } from 'vitest';
import type { FormField } from '../forms/schemas.ts';
import { findCustomAnswerErrors, mergeCustomAnswers } from './rules.ts';

const SKY: FormField = { key: 'sky', type: 'dropdown', label: 'Sky', options: ['Clear'], required: true };
const NOTE: FormField = { key: 'note', type: 'text', label: 'Note' };
const DEFINITIONS = { fields: [SKY], removedFields: [NOTE] };

it('requires a required field of a new record', () => {
  expect(findCustomAnswerErrors(DEFINITIONS, {})).toEqual({ sky: 'Answer “Sky” to continue.' });
});

it('does not require a field that an existing record never answered', () => {
  expect(findCustomAnswerErrors(DEFINITIONS, {}, { custom: {}, customFields: [] })).toEqual({});
});

it('refuses to clear a required answer', () => {
  const record = { custom: { sky: 'Clear' }, customFields: [SKY] };

  expect(findCustomAnswerErrors(DEFINITIONS, { sky: null }, record)).toHaveProperty('sky');
});

it('accepts an unchanged answer whose option was removed', () => {
  const record = { custom: { sky: 'Hazy' }, customFields: [SKY] };

  expect(findCustomAnswerErrors(DEFINITIONS, { sky: 'Hazy' }, record)).toEqual({});
});

it('accepts an answer to a removed field', () => {
  expect(findCustomAnswerErrors(DEFINITIONS, { sky: 'Clear', note: 'Typed offline' })).toEqual({});
});

it('refuses an unknown key', () => {
  expect(findCustomAnswerErrors(DEFINITIONS, { sky: 'Clear', wind: 5 })).toHaveProperty('wind');
});

it("keeps a removed field's answer and label through an edit", () => {
  const record = { custom: { note: 'Gusty' }, customFields: [NOTE] };

  expect(mergeCustomAnswers(DEFINITIONS, { sky: 'Clear' }, record)).toEqual({
    custom: { sky: 'Clear', note: 'Gusty' },
    customFields: [SKY, NOTE],
  });
});
