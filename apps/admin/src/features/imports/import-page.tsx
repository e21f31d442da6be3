import {
  confirmImport,
  downloadImportReport,
  getImport,
  IMPORT_OUTCOMES,
  type BusinessImport,
  type ImportOptions,
  type ImportSummary,
} from '@halal/contracts/admin-imports';
import { Button, Progress, SimpleGrid, Text } from '@mantine/core';
import { Download, FileX } from 'lucide-react';
import type { ReactNode } from 'react';
import { saveFile } from '../../api/download.ts';
import { useAction } from '../../api/use-action.ts';
import { useRouteRecord } from '../../api/use-query.ts';
import { openConfirmation } from '../../ui/dialogs.tsx';
import { Figure } from '../../ui/figure.tsx';
import { formatCount, formatDateTime, formatNumber } from '../../ui/format.ts';
import { Card, Page } from '../../ui/page.tsx';
import { EmptyState, RecordView } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { CATEGORY_STYLES, HALAL_STATUS_LABELS } from '../businesses/labels.ts';
import { ImportResults } from './import-results.tsx';
import { IMPORT_POLL_INTERVAL_MS, IMPORT_STATUS_STYLES, isImportRunning, OUTCOME_STYLES } from './labels.ts';
import { openUploadDialog } from './upload-form.tsx';

const PARENT_PAGE = { label: 'Imports', to: '/imports' };

interface ImportProps {
  businessImport: BusinessImport;
}

/** Returns the defaults that were chosen on upload, or `''` without any. */
function describeDefaults({ category, halalStatus, certifier }: ImportOptions): string {
  const defaults = [
    category && CATEGORY_STYLES[category].label,
    halalStatus && HALAL_STATUS_LABELS[halalStatus],
    certifier && `certifier ${certifier}`,
  ].filter(Boolean);
  return defaults.length > 0 ? `Defaults for new listings: ${defaults.join(', ')}.` : '';
}

function ProgressCard({ businessImport: { status, rowCount, processedRowCount } }: ImportProps): ReactNode {
  return (
    <Card
      title={status === 'checking' ? 'Checking the file' : 'Importing'}
      description="This carries on if you leave the page."
    >
      <Progress
        aria-label="Progress"
        size="lg"
        radius="xl"
        value={rowCount ? (100 * processedRowCount) / rowCount : 0}
      />
      <Text c="dimmed" mt="xs">
        {rowCount === null
          ? 'Reading the file…'
          : `${formatNumber(processedRowCount)} of ${formatCount(rowCount, 'row')}`}
      </Text>
    </Card>
  );
}

function SummaryCard({ summary, isDryRun }: { summary: ImportSummary; isDryRun: boolean }): ReactNode {
  const { outcomeCounts, unknownHoursCount, ignoredColumns } = summary;
  return (
    <Card
      title={isDryRun ? 'Dry run' : 'Result'}
      description={isDryRun ? 'What importing would do. Nothing has changed yet.' : undefined}
    >
      <SimpleGrid cols={{ base: 3, sm: IMPORT_OUTCOMES.length }}>
        {IMPORT_OUTCOMES.map((outcome) => (
          <Figure key={outcome} label={OUTCOME_STYLES[outcome].label} value={formatNumber(outcomeCounts[outcome])} />
        ))}
      </SimpleGrid>
      {unknownHoursCount > 0 && (
        <Text c="dimmed" mt="xs">
          The opening hours of {formatCount(unknownHoursCount, 'row')} couldn't be read, and are left unknown.
        </Text>
      )}
      {ignoredColumns.length > 0 && (
        <Text c="dimmed" mt="xs">
          Columns that weren't used: {ignoredColumns.join(', ')}
        </Text>
      )}
    </Card>
  );
}

function ImportActions({
  businessImport: { id, fileName, status, options },
  summary,
}: ImportProps & { summary: ImportSummary }): ReactNode {
  const runner = useAction();
  const { created, updated } = summary.outcomeCounts;

  const downloadReport = (): Promise<boolean> =>
    runner.run(async (client) => saveFile(await downloadImportReport(client, id), `${fileName}.import-report.csv`));
  const openImportConfirmation = (): void =>
    openConfirmation({
      title: 'Import this file?',
      message: `This adds ${formatCount(created, 'listing')} and updates ${formatNumber(updated)}. Members see them at once, and it can't be undone. ${describeDefaults(options)}`,
      confirmLabel: 'Import',
      successMessage: 'Import started.',
      action: (client) => confirmImport(client, id),
    });

  return (
    <>
      <Button
        variant="default"
        leftSection={<Download size={16} />}
        loading={runner.isRunning}
        onClick={downloadReport}
      >
        Download report
      </Button>
      {status === 'checked' && <Button onClick={openImportConfirmation}>Import</Button>}
    </>
  );
}

function ImportView({ businessImport }: ImportProps): ReactNode {
  const { fileName, status, options, createdAt, failureReason } = businessImport;
  const summary = status === 'checked' || status === 'imported' ? businessImport.summary : null;
  return (
    <Page
      title={fileName}
      description={`Uploaded ${formatDateTime(createdAt)}. ${describeDefaults(options)}`}
      parent={PARENT_PAGE}
      badge={<StatusBadge {...IMPORT_STATUS_STYLES[status]} />}
      actions={summary && <ImportActions businessImport={businessImport} summary={summary} />}
    >
      {isImportRunning(businessImport) && <ProgressCard businessImport={businessImport} />}
      {status === 'failed' && (
        <Card>
          <EmptyState
            icon={FileX}
            tone="danger"
            title="This file couldn't be imported"
            description={failureReason ?? 'Upload it again.'}
            action={
              <Button variant="default" onClick={openUploadDialog}>
                Upload another file
              </Button>
            }
          />
        </Card>
      )}
      {summary && <SummaryCard summary={summary} isDryRun={status === 'checked'} />}
      {summary && <ImportResults businessImport={businessImport} />}
    </Page>
  );
}

export function ImportPage(): ReactNode {
  const query = useRouteRecord('import', getImport, {
    refreshInterval: (latest) => (latest && isImportRunning(latest) ? IMPORT_POLL_INTERVAL_MS : 0),
  });
  return (
    <RecordView query={query} title="Import" parent={PARENT_PAGE}>
      {(businessImport) => <ImportView businessImport={businessImport} />}
    </RecordView>
  );
}
