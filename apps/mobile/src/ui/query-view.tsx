import type { ReactNode } from 'react';
import { getErrorText, type ErrorTexts } from '../data/error-text.ts';
import type { Query } from '../data/queries.ts';
import { useIsOnline } from '../device/hooks.ts';
import { ErrorBanner, OfflineBanner } from './banner.tsx';
import { ErrorState } from './empty-state.tsx';
import { ListSkeleton } from './skeleton.tsx';

interface StaleNoticeProps {
  query: Query<unknown>;
  /** For a screen whose `SubmitFooter` already has an offline banner. */
  isOfflineBannerHidden?: boolean;
}

/** Says why content that is on screen may be out of date: the phone is offline, or a refresh failed. */
export function StaleNotice({ query, isOfflineBannerHidden }: StaleNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  if (query.data === undefined) return null;
  if (!isOnline) return isOfflineBannerHidden ? null : <OfflineBanner />;
  if (!query.error) return null;
  return <ErrorBanner message={getErrorText(query.error)} actions={[{ label: 'Retry', onPress: query.refresh }]} />;
}

interface QueryPlaceholderProps {
  query: Query<unknown>;
  skeleton?: ReactNode;
  errorTexts?: ErrorTexts;
}

/** What a query without data shows: its error, or `skeleton`. */
export function QueryPlaceholder({ query, skeleton = <ListSkeleton />, errorTexts }: QueryPlaceholderProps): ReactNode {
  return query.error ? <ErrorState error={query.error} errorTexts={errorTexts} onRetry={query.refresh} /> : skeleton;
}

interface QueryViewProps<Data> extends QueryPlaceholderProps, StaleNoticeProps {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error, offline and loaded states of `query`. */
export function QueryView<Data>({ isOfflineBannerHidden, children, ...props }: QueryViewProps<Data>): ReactNode {
  const { query } = props;
  if (query.data === undefined) return <QueryPlaceholder {...props} />;
  return (
    <>
      <StaleNotice query={query} isOfflineBannerHidden={isOfflineBannerHidden} />
      {children(query.data)}
    </>
  );
}
