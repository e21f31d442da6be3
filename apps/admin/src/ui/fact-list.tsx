import type { ReactNode } from 'react';
import classes from './fact-list.module.css';

export function FactList({ children }: { children: ReactNode }): ReactNode {
  return <dl className={classes.list}>{children}</dl>;
}

/** Renders nothing when the value is unknown. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  if (!children && children !== 0) return null;
  return (
    <div className={classes.fact}>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}
