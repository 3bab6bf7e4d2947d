/** A shorter word occurs inside too many others, and a trigram index cannot find it there. */
const MIN_INFIX_LENGTH = 3;
const SEPARATOR_PATTERN = /[-/(#\s]/g;

export function toSearchText(text: string): string {
  return ` ${text.toLowerCase().replace(SEPARATOR_PATTERN, ' ')}`;
}

/** Returns the substrings that a match contains. A leading space ties a short word to the start of a word. */
export function listSearchTerms(search: string): string[] {
  return search
    .split(SEPARATOR_PATTERN)
    .filter(Boolean)
    .map((word) => (word.length < MIN_INFIX_LENGTH ? ` ${word}` : word));
}

/** True when each word of `search` occurs in one of `texts`, ignoring letter case. */
export function matchesSearch(search: string, ...texts: (string | null | undefined)[]): boolean {
  const searchText = toSearchText(texts.join(' '));
  return listSearchTerms(search).every((term) => searchText.includes(term.toLowerCase()));
}
