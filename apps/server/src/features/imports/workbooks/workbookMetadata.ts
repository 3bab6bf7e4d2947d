import path from 'node:path/posix';
import { DOMParser, type Element } from '@xmldom/xmldom';
import type { WorkbookEntries } from './inflateWorkbook.ts';

function listElements(entries: WorkbookEntries, entryPath: string, tagName: string): Element[] {
  const xml = entries.get(entryPath)?.trim();
  return xml
    ? [...new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagNameNS('*', tagName)]
    : [];
}

function mapAttributes(elements: Element[], keyName: string, valueName: string): Map<string | null, string> {
  return new Map(
    elements.map((element) => [element.getAttribute(keyName), element.getAttribute(valueName) ?? '']),
  );
}

/** Returns the XML of each sheet that is not hidden, by the sheet's name. */
export function getVisibleSheets(entries: WorkbookEntries): Map<string | null, string> {
  const relationships = listElements(entries, 'xl/_rels/workbook.xml.rels', 'Relationship');
  const targetsById = mapAttributes(relationships, 'Id', 'Target');
  const sheets = listElements(entries, 'xl/workbook.xml', 'sheet').filter(
    (sheet) => (sheet.getAttribute('state') ?? 'visible') === 'visible',
  );
  return new Map(
    sheets.map((sheet) => {
      // A target is relative to "xl", or absolute from the archive's root.
      const entryPath = path.resolve('/xl', targetsById.get(sheet.getAttribute('r:id')) ?? '').slice(1);
      return [sheet.getAttribute('name'), entries.get(entryPath) ?? ''];
    }),
  );
}

/** Returns the custom number format of each cell style, by the style's index. A built-in format is empty. */
export function listFormatCodes(entries: WorkbookEntries): string[] {
  const codesById = mapAttributes(listElements(entries, 'xl/styles.xml', 'numFmt'), 'numFmtId', 'formatCode');
  return listElements(entries, 'xl/styles.xml', 'xf')
    .filter((style) => style.parentNode?.localName === 'cellXfs')
    .map((style) => codesById.get(style.getAttribute('numFmtId')) ?? '');
}
