import {
  formatOutcomeCounts,
  formatRecordCount,
  formatRowNumber,
  OUTCOME_LABELS,
} from '@airfield/domain/imports/format';
import { countChanges, isImportBlocked, listMissingColumns } from '@airfield/domain/imports/rules';
import {
  dateOrderSchema,
  decimalSeparatorSchema,
  importKindSchema,
  importOptionsSchema,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
  type RowResult,
} from '@airfield/domain/imports/schemas';
import { Argument, InvalidArgumentError, Option, type Command } from 'commander';
import { compact } from 'es-toolkit/array';
import { runImport } from '../features/imports/runImport.ts';
import { parseOptions } from './parseOptions.ts';
import { withAirport } from './withDatabase.ts';

interface CommandOptions extends Omit<ImportOptions, 'columns'> {
  icao: string;
  column?: ImportOptions['columns'];
  dryRun?: boolean;
}

function collectColumn(argument: string, columns: ImportOptions['columns']): ImportOptions['columns'] {
  const [, field, header] = /^(\w+)=(.*)$/.exec(argument) ?? [];
  if (!field) throw new InvalidArgumentError('expected <field>=<header>');
  return { ...columns, [field]: header || null };
}

function formatRow(report: ImportReport, { rowNumber, name, outcome, reason = '' }: RowResult): string {
  const subject = compact([formatRowNumber(report, rowNumber), name]).join(', ');
  return `${subject}: ${OUTCOME_LABELS[outcome]}. ${reason}`.trim();
}

function describeBlockedImport(report: ImportReport, options: ImportOptions): string {
  const headers = report.fileColumns.map((column) => column.header).join(', ');
  return compact([
    ...report.rows.filter((row) => row.outcome === 'refused').map((row) => formatRow(report, row)),
    ...listMissingColumns(report.columnMatches).map(
      ({ field, label }) =>
        `No column matches ${label}; pass --column ${field}=<header> with one of: ${headers}`,
    ),
    report.ambiguousDate && !options.dateOrder && 'Pass --date-order month_first or day_first.',
    report.ambiguousNumber && !options.decimalSeparator && 'Pass --decimal-separator point or comma.',
    `${compact(['Nothing was imported', formatOutcomeCounts(report)]).join(': ')}.`,
  ]).join('\n');
}

function printPreview(report: ImportReport): void {
  for (const { field, header } of report.columnMatches) console.log(`Column ${field}=${header ?? ''}`);
  for (const row of report.rows) console.log(formatRow(report, row));
}

async function importFile(kind: ImportKind, filePath: string, commandOptions: CommandOptions): Promise<void> {
  const { icao, column: columns, dryRun: isPreview = false } = commandOptions;
  const options = parseOptions(importOptionsSchema, { ...commandOptions, columns });
  const report = await withAirport(icao, (context) =>
    runImport(context, { kind, filePath, fileName: filePath, options, isPreview }),
  );
  if (isImportBlocked(report)) throw new Error(describeBlockedImport(report, options));

  if (isPreview) printPreview(report);
  const verb = isPreview ? 'Would import' : 'Imported';
  console.log(`${verb} ${formatRecordCount(kind, countChanges(report))}: ${formatOutcomeCounts(report)}.`);
  for (const { name, assetCount } of report.layers)
    console.log(`  ${name}: ${formatRecordCount(kind, assetCount)}`);
  for (const note of report.notes) console.log(`  ${note}`);
}

export function registerImportCommands(program: Command): void {
  program
    .command('import')
    .description('import a file; importing it again updates its records')
    .addArgument(new Argument('<kind>').choices(importKindSchema.options))
    .argument('<file>')
    .requiredOption('--icao <code>')
    .option('--dry-run', 'print the matched columns and the outcome of each row, and write nothing')
    .option('--column <field=header>', 'match a field to a column, or to none; repeatable', collectColumn)
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2026').choices(dateOrderSchema.options))
    .addOption(
      new Option('--decimal-separator <name>', 'how to read 1,250').choices(decimalSeparatorSchema.options),
    )
    .option('--attribution <text>', "for assets, the credit to show on the map, in place of the file's")
    .action(importFile);
}
