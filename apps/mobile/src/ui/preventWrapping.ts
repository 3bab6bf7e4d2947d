const NO_BREAK_SPACE = '\u00a0';
/** A longer phrase can exceed a narrow column, where it would then break inside a word. */
const MAX_PHRASE_LENGTH = 16;

/** Keeps a short `phrase`, such as a name or a date, on one line when the text around it wraps. */
export function preventWrapping(phrase: string): string {
  return phrase.length > MAX_PHRASE_LENGTH ? phrase : phrase.replaceAll(' ', NO_BREAK_SPACE);
}
