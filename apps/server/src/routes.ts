import type { Router } from 'express';
import { createAccountRouter } from './features/account/routes.ts';
import { createApplicationsAdminRouter } from './features/applications/admin-routes.ts';
import { createApplicationsRouter } from './features/applications/routes.ts';
import { createAuditAdminRouter } from './features/audit/admin-routes.ts';
import { createAuthRouter } from './features/auth/routes.ts';
import { createBusinessesAdminRouter } from './features/businesses/admin-routes.ts';
import { createCausesAdminRouter } from './features/causes/admin-routes.ts';
import { createCausesRouter } from './features/causes/routes.ts';
import { createCuratedListsAdminRouter } from './features/curated-lists/admin-routes.ts';
import { createDashboardRouter } from './features/dashboard/routes.ts';
import { createDealsAdminRouter } from './features/deals/admin-routes.ts';
import { createDealsRouter } from './features/deals/routes.ts';
import { createDiscoverRouter } from './features/discover/routes.ts';
import { createFeedbackAdminRouter } from './features/feedback/admin-routes.ts';
import { createFeedbackRouter } from './features/feedback/routes.ts';
import { createHealthRouter } from './features/health/routes.ts';
import { createImportsAdminRouter } from './features/imports/admin-routes.ts';
import { createListingsAdminRouter } from './features/listings/admin-routes.ts';
import { createListingsRouter } from './features/listings/routes.ts';
import { createMerchantCodesRouter } from './features/merchant-codes/routes.ts';
import { createNotificationsRouter } from './features/notifications/routes.ts';
import { createOverviewAdminRouter } from './features/overview/admin-routes.ts';
import { createPaymentsAdminRouter } from './features/payments/admin-routes.ts';
import { createPaymentsRouter } from './features/payments/routes.ts';
import { createPlacesRouter } from './features/places/routes.ts';
import { createRecommendationsAdminRouter } from './features/recommendations/admin-routes.ts';
import { createRecommendationsRouter } from './features/recommendations/routes.ts';
import { createRewardsRouter } from './features/rewards/routes.ts';
import { createSavedPlacesRouter } from './features/saved-places/routes.ts';
import { createSettlementsAdminRouter } from './features/settlements/admin-routes.ts';
import { createSettlementsRouter } from './features/settlements/routes.ts';
import { createUploadsRouter } from './features/uploads/routes.ts';
import type { Context } from './infrastructure/context.ts';

/** Routers declare full paths, so a search for a path finds its handler. */
export function createApiRouters(context: Context): Router[] {
  return [
    createDiscoverRouter(context),
    createAccountRouter(context),
    createApplicationsRouter(context),
    createAuthRouter(context),
    createCausesRouter(context),
    createDashboardRouter(context),
    createDealsRouter(context),
    createFeedbackRouter(context),
    createHealthRouter(context),
    createListingsRouter(context),
    createMerchantCodesRouter(context),
    createNotificationsRouter(context),
    createPaymentsRouter(context),
    createPlacesRouter(context),
    createRecommendationsRouter(context),
    createRewardsRouter(context),
    createSavedPlacesRouter(context),
    createSettlementsRouter(context),
    createUploadsRouter(context),
    createApplicationsAdminRouter(context),
    createAuditAdminRouter(context),
    createBusinessesAdminRouter(context),
    createCausesAdminRouter(context),
    createCuratedListsAdminRouter(context),
    createDealsAdminRouter(context),
    createFeedbackAdminRouter(context),
    createImportsAdminRouter(context),
    createListingsAdminRouter(context),
    createOverviewAdminRouter(context),
    createPaymentsAdminRouter(context),
    createRecommendationsAdminRouter(context),
    createSettlementsAdminRouter(context),
  ];
}
