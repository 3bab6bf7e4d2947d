const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 asset", "1,127 assets" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a caption: "WO-1044 · Electrical · due today". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatYesNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "$1,250.00" */
export function formatMoney(cents: number, currency: string): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(cents / 100);
}

/** "$1,250" */
export function formatRoundedMoney(cents: number, currency: string): string {
  return formatMoney(Math.round(cents / 100) * 100, currency).replace(/\.00$/, '');
}
