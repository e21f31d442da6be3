import { mkdtemp, readFile, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { importOptionsSchema, MAX_IMPORT_BYTES, type ImportOptions } from '@halal/contracts/admin-imports';
import { CATEGORIES } from '@halal/contracts/businesses';
import { HALAL_STATUSES } from '@halal/domain/halal-status';
import { systemClock } from '@halal/domain/time';
import { importFile, type ImportReport } from '../features/imports/import-file.ts';
import { ImportFileError } from '../features/imports/reading/source-file.ts';
import { REPORT_HEADER, toReportRow } from '../features/imports/report.ts';
import { BYTE_ORDER_MARK, formatCsvRows } from '../infrastructure/csv.ts';
import { StartupError } from '../infrastructure/startup-error.ts';
import { runCommand } from './run-command.ts';

const MAX_PRINTED_ROW_COUNT = 20;
const PROGRESS_STEP_COUNT = 10;

const USAGE = `Usage: npm run import:businesses -- FILE [options]
  --dry-run              report the outcomes and change nothing
  --source NAME          the scope of the file's ids (default: the file name)
  --category VALUE       default for new listings: ${CATEGORIES.join(', ')}
  --halal-status VALUE   default for new listings: ${HALAL_STATUSES.join(', ')}
  --certifier NAME       default for new certified listings
  --report FILE          where to write the per-row report (default: a temporary file)`;

const FLAGS = {
  'dry-run': { type: 'boolean', default: false },
  source: { type: 'string' },
  category: { type: 'string' },
  'halal-status': { type: 'string' },
  certifier: { type: 'string' },
  report: { type: 'string' },
} as const;

interface CommandArguments {
  filePath: string;
  reportPath: string | undefined;
  isDryRun: boolean;
  options: ImportOptions;
}

/** npm runs scripts in the project's root; INIT_CWD is where the operator typed the command. */
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

function parseArguments(): CommandArguments {
  try {
    const { values, positionals } = parseArgs({ options: FLAGS, allowPositionals: true });
    const [filePath] = positionals;
    if (!filePath || positionals.length > 1) throw new Error(`Expected 1 FILE, received ${positionals.length}.`);

    const { data: options, error } = importOptionsSchema.safeParse(
      { ...values, halalStatus: values['halal-status'] },
      { reportInput: true },
    );
    if (!options) {
      throw new Error(
        error.issues.map((issue) => `${issue.path.join()}=${JSON.stringify(issue.input)} is invalid.`).join(' '),
      );
    }
    const reportPath = values.report && resolvePath(values.report);
    return { filePath: resolvePath(filePath), reportPath, isDryRun: values['dry-run'], options };
  } catch (error) {
    throw new StartupError(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  }
}

async function readImportFile(filePath: string): Promise<Buffer> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_IMPORT_BYTES) throw new RangeError(`${size} bytes exceed the limit of ${MAX_IMPORT_BYTES / 1e6} MB`);
    return await readFile(filePath);
  } catch (error) {
    throw new StartupError(`Cannot read FILE=${filePath} (${String(error)}).`);
  }
}

/** Creates the file before the import, so that a wrong path does not lose the report of a finished import. */
async function createReportFile(requestedPath: string | undefined, filePath: string): Promise<string> {
  if (requestedPath === filePath) throw new StartupError(`--report=${requestedPath} would overwrite FILE.`);
  const reportPath = requestedPath || path.join(await mkdtemp(path.join(tmpdir(), 'halal-import-')), 'report.csv');
  await writeFile(reportPath, '').catch((error: unknown) => {
    throw new StartupError(`Cannot write --report=${reportPath} (${String(error)}).`);
  });
  return reportPath;
}

function createProgressPrinter(): (processedRowCount: number, rowCount: number) => void {
  let printedStep = 0;
  return (processedRowCount, rowCount) => {
    const step = Math.floor((PROGRESS_STEP_COUNT * processedRowCount) / rowCount);
    if (step > printedStep) console.error(`Processed ${processedRowCount} of ${rowCount} rows`);
    printedStep = step;
  };
}

function printReport({ summary, results }: ImportReport): void {
  const rejectedResults = results.filter(({ outcome }) => outcome === 'rejected');
  const otherNotableResults = results.filter(
    ({ outcome, reason }) => outcome === 'duplicate' || (outcome !== 'rejected' && reason.includes('; ')),
  );
  const notableResults = [...rejectedResults, ...otherNotableResults];
  for (const { rowNumber, name, outcome, reason } of notableResults.slice(0, MAX_PRINTED_ROW_COUNT)) {
    console.log(`Row ${rowNumber} ${JSON.stringify(name)} ${outcome}: ${reason}`);
  }
  if (notableResults.length > MAX_PRINTED_ROW_COUNT) {
    console.log(`… and ${notableResults.length - MAX_PRINTED_ROW_COUNT} more in the report`);
  }

  const counts = Object.entries(summary.outcomeCounts).map(([outcome, count]) => `${count} ${outcome}`);
  console.log(`${results.length} rows: ${counts.join(', ')}`);
  console.log(`Rows whose hours cannot be represented: ${summary.unknownHoursCount}`);
  if (summary.ignoredColumns.length > 0) console.log(`Ignored columns: ${summary.ignoredColumns.join(', ')}`);
}

await runCommand(async (database) => {
  const { filePath, reportPath: requestedReportPath, isDryRun, options } = parseArguments();
  const content = await readImportFile(filePath);
  const reportPath = await createReportFile(requestedReportPath, filePath);

  const report = await importFile(database, {
    fileName: path.basename(filePath),
    content,
    options,
    isDryRun,
    now: systemClock.now(),
    onProgress: createProgressPrinter(),
  }).catch((error: unknown) => {
    throw error instanceof ImportFileError ? new StartupError(`Cannot import ${filePath}: ${error.message}`) : error;
  });

  await writeFile(reportPath, BYTE_ORDER_MARK + formatCsvRows([REPORT_HEADER, ...report.results.map(toReportRow)]));
  printReport(report);
  console.log(`Report: ${reportPath}`);
  if (isDryRun) console.log('Dry run: nothing was changed.');
});
