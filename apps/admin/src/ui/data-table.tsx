import { Box, Group, Skeleton, Table, Text, VisuallyHidden } from '@mantine/core';
import type { Key, ReactNode } from 'react';
import { Link, useLocation } from 'react-router';
import type { PagedQuery } from '../api/use-paged-query.ts';
import classes from './data-table.module.css';
import { Card } from './page.tsx';
import { Pager } from './pager.tsx';
import { NoMatches, QueryView } from './states.tsx';

const SKELETON_ROW_IDS = ['1', '2', '3', '4', '5', '6', '7', '8'];

export interface Column<Row> {
  header: string;
  render: (row: Row) => ReactNode;
  /** `compact` does not wrap. `numeric` also aligns to the end, and so does `actions`, whose header is hidden. */
  kind?: 'compact' | 'numeric' | 'actions';
}

const CELL_CLASSES = { compact: classes.compact, numeric: classes.numeric, actions: classes.numeric };

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Makes the whole row a link, named by its first cell. */
  getRowLink?: (row: Row) => string;
  isDense?: boolean;
}

export function DataTable<Row extends { id: Key }>({
  label,
  columns,
  rows,
  getRowLink,
  isDense,
}: DataTableProps<Row>): ReactNode {
  const { state } = useLocation();

  function renderCell(row: Row, column: Column<Row>): ReactNode {
    const link = column === columns[0] && getRowLink?.(row);
    if (!link) return column.render(row);
    // A link to a drawer keeps the scroll position and the paging history of the table beneath it.
    const drawerProps = link.startsWith('?') && { state, preventScrollReset: true };
    return (
      <Link to={link} className={classes.rowLink} {...drawerProps}>
        {column.render(row)}
      </Link>
    );
  }

  return (
    <div className={classes.scrollArea}>
      <Table aria-label={label} className={classes.table} borderColor="var(--color-border)" horizontalSpacing="sm">
        <Table.Thead>
          <Table.Tr h={38}>
            {columns.map(({ header, kind }) => (
              <Table.Th key={header} scope="col" className={kind && CELL_CLASSES[kind]}>
                {kind === 'actions' ? <VisuallyHidden>{header}</VisuallyHidden> : header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.id} className={classes.row} data-dense={isDense}>
              {columns.map((column) => (
                <Table.Td
                  key={column.header}
                  className={column.kind && CELL_CLASSES[column.kind]}
                  data-label={column.kind === 'actions' ? undefined : column.header}
                >
                  {renderCell(row, column)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}

function TableSkeleton<Row>({ label, columns, isDense }: Omit<DataTableProps<Row>, 'rows'>): ReactNode {
  const skeletonColumns = columns.map((column, index) => ({
    ...column,
    render: () => <Skeleton h={12} w={index === 0 ? 220 : 80} display="inline-block" />,
  }));
  return (
    <DataTable
      label={label}
      columns={skeletonColumns}
      rows={SKELETON_ROW_IDS.map((id) => ({ id }))}
      isDense={isDense}
    />
  );
}

interface PagedTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  list: PagedQuery<Row>;
  emptyState: ReactNode;
  /** Set while a filter is active. An empty result then offers to clear it, instead of showing `emptyState`. */
  onClearFilters?: () => void;
  title?: string;
  toolbar?: ReactNode;
}

/** A card with a server-paged table, in its loading, empty, error or loaded state. */
export function PagedTable<Row extends { id: Key }>({
  list,
  emptyState,
  onClearFilters,
  title,
  toolbar,
  ...tableProps
}: PagedTableProps<Row>): ReactNode {
  const emptyResult = onClearFilters ? <NoMatches onClear={onClearFilters} /> : emptyState;
  return (
    <Card title={title} isFlush>
      {toolbar && (
        <Group className={classes.toolbar} px="lg" py="sm" gap="sm">
          {toolbar}
        </Group>
      )}
      <QueryView query={list.query} skeleton={<TableSkeleton {...tableProps} />}>
        {({ items }) => (items.length > 0 ? <DataTable rows={items} {...tableProps} /> : emptyResult)}
      </QueryView>
      <Pager list={list} />
    </Card>
  );
}

interface TitleCellProps {
  title: ReactNode;
  caption?: ReactNode;
  captionLineCount?: number;
  leading?: ReactNode;
}

export function TitleCell({ title, caption, captionLineCount = 1, leading }: TitleCellProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      {leading}
      <Box miw={150} maw={400} style={{ overflowWrap: 'anywhere' }}>
        <Text fw={600} lineClamp={2}>
          {title}
        </Text>
        {caption && (
          <Text size="xs" c="dimmed" lineClamp={captionLineCount}>
            {caption}
          </Text>
        )}
      </Box>
    </Group>
  );
}
