/** Digit placeholders and literal text only, such as 00000, 000-0000 or "P-"0000. */
const PADDED_FORMAT_PATTERN = /^(?=.*00)(?=.{2,255}$)("[^"]*"|\\.|[0 -])+$/;
const TOKEN_PATTERN = /"([^"]*)"|\\(.)|0/g;

export function isPaddedFormat(formatCode: string): boolean {
  return PADDED_FORMAT_PATTERN.test(formatCode);
}

/** Returns the text that a spreadsheet displays for the non-negative integer `value` in a padded format. */
export function formatPaddedNumber(value: number, formatCode: string): string {
  const placeholderCount = [...formatCode.matchAll(TOKEN_PATTERN)].filter(([token]) => token === '0').length;
  const digits = String(value).padStart(placeholderCount, '0');
  // The first placeholder takes the digits that exceed the format.
  const firstGroupLength = digits.length - placeholderCount + 1;
  const digitGroups = [digits.slice(0, firstGroupLength), ...digits.slice(firstGroupLength)];
  return formatCode.replace(
    TOKEN_PATTERN,
    (_token, quotedText?: string, escapedText?: string) =>
      quotedText ?? escapedText ?? digitGroups.shift() ?? '',
  );
}
