import { expect, it } from 'vitest';
import type { Mark } from './annotation.ts';
import { findInvalidAnswers, getCompletionRatio } from './answers.ts';
import type { Answer, FieldType } from './schemas.ts';

const MEDIA_ID = '9f1c2b7e-5d0a-4c3b-8a6e-1f2d3c4b5a69';
const POINT: Answer = { type: 'Point', coordinates: [-105, 40] };
const LINE: Answer = {
  type: 'LineString',
  coordinates: [
    [-105, 40],
    [-105, 41],
  ],
};
const ARROW: Mark = {
  tool: 'arrow',
  color: 'red',
  points: [
    [0, 0],
    [0.5, 0.25],
  ],
};

const EXAMPLES: { type: FieldType; valid: Answer; invalid: Answer }[] = [
  { type: 'text', valid: 'Wet', invalid: 3 },
  { type: 'number', valid: -2.5, invalid: NaN },
  { type: 'yes_no', valid: false, invalid: 'no' },
  { type: 'dropdown', valid: 'Dry', invalid: 'Damp' },
  { type: 'searchable_dropdown', valid: 'Dry', invalid: 'Damp' },
  { type: 'photo', valid: [MEDIA_ID], invalid: 'photo.jpg' },
  { type: 'annotation', valid: { mediaId: MEDIA_ID, marks: [ARROW] }, invalid: POINT },
  { type: 'line_drawing', valid: LINE, invalid: POINT },
  { type: 'date', valid: '2027-02-28', invalid: '2027-02-30' },
  { type: 'location', valid: POINT, invalid: LINE },
  { type: 'condition', valid: 'not_applicable', invalid: 'fine' },
];

function findErrors(type: FieldType, answer: Answer) {
  return findInvalidAnswers([{ key: 'item', type, label: 'Item', options: ['Dry'] }], { item: answer });
}

it.each(EXAMPLES)('accepts a valid $type answer', ({ type, valid }) => {
  expect(findErrors(type, valid)).toEqual({});
});

it.each(EXAMPLES)('names the field of an invalid $type answer', ({ type, invalid }) => {
  expect(findErrors(type, invalid).item).toContain('“Item”');
});

it('counts "no" as an answer', () => {
  expect(getCompletionRatio([{ key: 'locked', type: 'yes_no', label: 'Locked' }], { locked: false })).toBe(1);
});

it('does not count a section as a question', () => {
  const ratio = getCompletionRatio(
    [
      { key: 'gates', type: 'section', label: 'Gates' },
      { key: 'locked', type: 'yes_no', label: 'Locked' },
      { key: 'note', type: 'text', label: 'Note' },
    ],
    { locked: true },
  );

  expect(ratio).toBe(0.5);
});
