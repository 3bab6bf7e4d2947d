import { expect, it } from 'vitest';
import { LABEL_FORMATS, renderLabelDocument, renderLabelSvg } from './labels.ts';

const LABEL = { code: 'code', title: 'Windsock 3', caption: 'KZHP' };

it('keeps markup in a title as text', () => {
  expect(renderLabelSvg({ ...LABEL, title: '<b>A&B' })).toContain('&lt;b&gt;A&amp;B');
});

it('starts a second Letter sheet for the 31st label', () => {
  const html = renderLabelDocument(Array(31).fill(LABEL), LABEL_FORMATS.letter);

  expect(html.match(/<section>/g)).toHaveLength(2);
});
