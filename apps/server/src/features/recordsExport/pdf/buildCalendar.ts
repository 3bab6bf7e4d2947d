import { formatCount } from '@airfield/domain/text/format';
import { toAirportTime } from '@airfield/domain/time/airportTime';
import { formatDate } from '@airfield/domain/time/format';
import { chunk, groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Content, TableCell } from 'pdfmake';
import type { CustomTableLayout, Style } from 'pdfmake/interfaces.js';
import { CONTENT_WIDTH, PDF_COLORS } from '../../../pdf/theme.ts';
import { COVERAGE_LABELS, listCoverageDays, type Coverage, type CoverageDay } from '../coverage.ts';
import type { ExportRecords } from '../loadExportRecords.ts';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const MONTHS_PER_ROW = 4;
const GAP = 12;
const MONTH_WIDTH = (CONTENT_WIDTH - (MONTHS_PER_ROW - 1) * GAP) / MONTHS_PER_ROW;

/** A missing day is the only dark cell, so it stands out on a monochrome print too. */
const COVERAGE_STYLES: Record<Coverage, Style> = {
  inspected: { fillColor: PDF_COLORS.successTint, color: PDF_COLORS.success },
  missing: { fillColor: PDF_COLORS.danger, color: 'white', bold: true },
  not_due: { color: PDF_COLORS.textSecondary },
};

const GRID_LAYOUT: CustomTableLayout = {
  hLineColor: () => 'white',
  vLineColor: () => 'white',
  paddingLeft: () => 0,
  paddingRight: () => 0,
  paddingTop: () => 3,
  paddingBottom: () => 2,
};

function buildMonth(month: string, days: CoverageDay[]): Content {
  const firstDay = toAirportTime(`${month}-01`, 'utc');
  const leadingCellCount = firstDay.weekday % 7;
  const cellCount = 7 * Math.ceil((leadingCellCount + firstDay.daysInMonth) / 7);
  const cells = range(cellCount).map((index): TableCell => {
    const time = firstDay.plus({ days: index - leadingCellCount });
    const day = days.find(({ date }) => date === time.toISODate());
    return day ? { text: String(time.day), style: COVERAGE_STYLES[day.coverage] } : ' ';
  });
  const headerRow = WEEKDAY_INITIALS.map((text) => ({ text, color: PDF_COLORS.textSecondary }));
  return [
    { text: firstDay.toFormat('LLLL yyyy'), bold: true },
    {
      layout: GRID_LAYOUT,
      fontSize: 7,
      alignment: 'center',
      table: { widths: headerRow.map(() => '*'), body: [headerRow, ...chunk(cells, 7)] },
    },
  ];
}

function buildLegend(): Content {
  const cells = Object.entries(COVERAGE_LABELS).map(([coverage, text]) => ({
    text,
    style: COVERAGE_STYLES[coverage as Coverage],
  }));
  return {
    layout: GRID_LAYOUT,
    fontSize: 8,
    alignment: 'center',
    margin: [0, 8, 0, GAP],
    table: { widths: cells.map(() => 60), body: [cells] },
  };
}

export function describeMissingDays({ missingDates }: ExportRecords): Content {
  if (missingDates.length === 0) return { text: 'No daily inspection is missing.', bold: true };
  const dates = missingDates.map((date) => formatDate(date, 'utc')).join(', ');
  return {
    text: [
      { text: `${formatCount(missingDates.length, 'day')} without a daily inspection: `, bold: true },
      dates,
    ],
    color: PDF_COLORS.danger,
  };
}

export function buildCalendar(records: ExportRecords): Content[] {
  const daysByMonth = groupBy(listCoverageDays(records), ({ date }) => date.slice(0, 'YYYY-MM'.length));
  const months = Object.entries(daysByMonth).map(([month, days]) => ({
    width: MONTH_WIDTH,
    stack: [buildMonth(month, days)],
  }));
  return [
    'A day counts as inspected when a regularly scheduled Part 139 inspection was submitted on it. Days before the first Part 139 schedule began, and days that have not ended, are not due.',
    buildLegend(),
    ...chunk(months, MONTHS_PER_ROW).map((columns) => ({
      columns,
      columnGap: GAP,
      marginBottom: GAP,
      unbreakable: true,
    })),
    describeMissingDays(records),
  ];
}
