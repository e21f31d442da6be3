import { createBrowserRouter } from 'react-router';
import { ApplicationPage } from './features/applications/application-page.tsx';
import { ApplicationsPage } from './features/applications/applications-page.tsx';
import { AuditPage } from './features/audit/audit-page.tsx';
import { EditBusinessPage, NewBusinessPage } from './features/businesses/business-form-pages.tsx';
import { BusinessPage } from './features/businesses/business-page.tsx';
import { BusinessesPage } from './features/businesses/businesses-page.tsx';
import { CausesPage } from './features/causes/causes-page.tsx';
import { CuratedListsPage } from './features/curated-lists/curated-lists-page.tsx';
import { FeedbackPage } from './features/feedback/feedback-page.tsx';
import { ImportPage } from './features/imports/import-page.tsx';
import { ImportsPage } from './features/imports/imports-page.tsx';
import { ListingChangePage } from './features/listings/listing-change-page.tsx';
import { ListingChangesPage } from './features/listings/listing-changes-page.tsx';
import { OverviewPage } from './features/overview/overview-page.tsx';
import { AcceptRecommendationPage } from './features/recommendations/accept-recommendation-page.tsx';
import { RecommendationPage } from './features/recommendations/recommendation-page.tsx';
import { RecommendationsPage } from './features/recommendations/recommendations-page.tsx';
import { FeePage } from './features/settlements/fee-page.tsx';
import { SettlementPage } from './features/settlements/settlement-page.tsx';
import { SettlementsPage } from './features/settlements/settlements-page.tsx';
import { TransactionsPage } from './features/transactions/transactions-page.tsx';
import { CrashPage, NotFoundPage } from './shell/error-pages.tsx';
import { Root } from './shell/root.tsx';

const pageRoutes = [
  { index: true, Component: OverviewPage },
  { path: 'applications', Component: ApplicationsPage },
  { path: 'applications/:id', Component: ApplicationPage },
  { path: 'listing-changes', Component: ListingChangesPage },
  { path: 'listing-changes/:id', Component: ListingChangePage },
  { path: 'recommendations', Component: RecommendationsPage },
  { path: 'recommendations/:id', Component: RecommendationPage },
  { path: 'recommendations/:id/accept', Component: AcceptRecommendationPage },
  { path: 'feedback', Component: FeedbackPage },
  { path: 'businesses', Component: BusinessesPage },
  { path: 'businesses/new', Component: NewBusinessPage },
  { path: 'businesses/:id', Component: BusinessPage },
  { path: 'businesses/:id/edit', Component: EditBusinessPage },
  { path: 'curated-lists/:id?', Component: CuratedListsPage },
  { path: 'imports', Component: ImportsPage },
  { path: 'imports/:id', Component: ImportPage },
  { path: 'transactions', Component: TransactionsPage },
  { path: 'settlements', Component: SettlementsPage },
  { path: 'settlements/:id', Component: SettlementPage },
  { path: 'fee', Component: FeePage },
  { path: 'causes', Component: CausesPage },
  { path: 'audit', Component: AuditPage },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [{ Component: Root, ErrorBoundary: CrashPage, children: [{ ErrorBoundary: CrashPage, children: pageRoutes }] }],
  { basename: '/admin' },
);
