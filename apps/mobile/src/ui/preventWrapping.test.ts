import { preventWrapping } from './preventWrapping.ts';

it('joins the words of a short phrase with no-break spaces', () => {
  expect(preventWrapping('25 Dec 12:11')).toBe('25\u00a0Dec\u00a012:11');
});

it('lets a long phrase wrap between its words', () => {
  expect(preventWrapping('Christopher Montgomery')).toBe('Christopher Montgomery');
});
