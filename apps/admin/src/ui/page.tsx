import { Anchor, Box, Group, Stack, Text, Title, type GroupProps } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './page.module.css';

export interface PageProps {
  title: string;
  description?: ReactNode;
  badge?: ReactNode;
  parent?: { label: string; to: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, badge, parent, actions, children }: PageProps): ReactNode {
  return (
    <Stack gap="lg">
      <title>{`${title} · Halal Directory`}</title>
      <div>
        {parent && (
          <Anchor component={Link} to={parent.to} display="inline-flex" mb={8} style={{ alignItems: 'center' }}>
            <ChevronLeft size={16} />
            {parent.label}
          </Anchor>
        )}
        <Group justify="space-between" align="flex-start">
          <Box flex="1 1 320px" miw={0}>
            <div className={classes.heading}>
              <Title dir="auto">{title}</Title> {badge}
            </div>
            {description && (
              <Text c="dimmed" mt={4}>
                {description}
              </Text>
            )}
          </Box>
          {actions && <Group gap="xs">{actions}</Group>}
        </Group>
      </div>
      {children}
    </Stack>
  );
}

interface CardProps {
  title?: string;
  description?: string;
  actions?: ReactNode;
  /** For content that runs to the card's edges, such as a table. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({ title, description, actions, isFlush = false, children }: CardProps): ReactNode {
  return (
    <section className={classes.card} aria-label={title}>
      {title && (
        <Group justify="space-between" align="flex-start" gap="xs" px="lg" pt={14} pb={isFlush ? 'sm' : 0}>
          <Box flex="1 1 140px" miw={0} py={4}>
            <Title order={2}>{title}</Title>
            {description && <Text c="dimmed">{description}</Text>}
          </Box>
          {actions}
        </Group>
      )}
      <Box
        className={isFlush ? classes.flushBody : undefined}
        p={isFlush ? 0 : 'lg'}
        pt={title && !isFlush ? 'sm' : undefined}
      >
        {children}
      </Box>
    </section>
  );
}

interface ColumnsProps {
  main: ReactNode;
  side: ReactNode;
  /** Without it, `main` is the wider column. */
  isEven?: boolean;
}

/** Two columns of cards, which stack on a small screen. */
export function Columns({ main, side, isEven }: ColumnsProps): ReactNode {
  return (
    <div className={classes.columns} data-even={isEven}>
      <Stack gap="lg">{main}</Stack>
      <Stack gap="lg">{side}</Stack>
    </div>
  );
}

/** One of the stacked rows of a flush card. */
export function CardRow(props: GroupProps): ReactNode {
  return <Group className={classes.row} justify="space-between" wrap="nowrap" gap="sm" {...props} />;
}
