import type { CustomTableLayout, StyleDictionary } from 'pdfmake/interfaces.js';

export const PDF_COLORS = {
  text: '#0E1A2B',
  textSecondary: '#526078',
  border: '#DFE4EC',
  muted: '#F3F5F9',
  primary: '#1553D6',
  success: '#127245',
  successTint: '#E0F4E9',
  danger: '#BE2424',
};

export const PAGE_MARGIN = 48;
/** The width of a portrait Letter page between its margins, in points. */
export const CONTENT_WIDTH = 612 - 2 * PAGE_MARGIN;

export const PDF_STYLES: StyleDictionary = {
  title: { fontSize: 20, bold: true, marginBottom: 2 },
  subtitle: { fontSize: 10.5, bold: true, color: PDF_COLORS.primary, marginBottom: 10 },
  heading: { fontSize: 12, bold: true, marginTop: 16, marginBottom: 5 },
  inspectionTitle: { fontSize: 13, bold: true, color: PDF_COLORS.primary, marginTop: 22, marginBottom: 5 },
  recordTitle: { fontSize: 10, bold: true, marginTop: 14, marginBottom: 4 },
  caption: { fontSize: 8, color: PDF_COLORS.textSecondary },
  tableHeader: { fontSize: 8, bold: true, color: PDF_COLORS.textSecondary, fillColor: PDF_COLORS.muted },
};

export const RULED_TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: () => 0.5,
  vLineWidth: () => 0,
  hLineColor: () => PDF_COLORS.border,
  paddingLeft: () => 6,
  paddingRight: () => 6,
  paddingTop: () => 5,
  paddingBottom: () => 3,
};
