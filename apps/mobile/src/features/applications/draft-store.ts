import type { Application, ApplicationDetails, Evidence } from '@halal/contracts/applications';
import type { BusinessProfile } from '@halal/contracts/businesses';
import type { PayoutDetails } from '@halal/contracts/payout-details';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createOncePerOwner, useUserScope, type UserScope } from '../../data/scope.ts';
import { NO_CERTIFICATE } from '../listings/fields/certificate-fields.tsx';
import { DEFAULT_HOURS } from '../listings/fields/hours-fields.tsx';
import { EMPTY_PAYOUT_DETAILS } from '../listings/fields/payout-fields.tsx';
import { toHalalClaim } from '../listings/summaries.ts';

export const STEP_NAMES = ['name', 'location', 'hours', 'contact', 'halal', 'evidence', 'payout'] as const;
export type StepName = (typeof STEP_NAMES)[number];

/** What has been entered so far, valid or not. */
export type DraftValues = Partial<ApplicationDetails & Evidence>;

export interface ApplicationDraft {
  claimedBusinessId: string | null;
  /** The application that this draft corrects. */
  rejectedApplication: Pick<Application, 'id' | 'reviewerNote'> | null;
  values: DraftValues;
  /** The steps that the applicant has confirmed, since prefilled values are valid before they were seen. */
  confirmedSteps: StepName[];
}

export interface DraftState {
  draft: ApplicationDraft | null;
  /** Held in memory only. */
  payoutDetails: PayoutDetails;
}

const NO_EVIDENCE: Evidence = { ownershipEvidence: [], halalEvidence: [] };

export const getDraftStore = createOncePerOwner((scope: UserScope) =>
  createStore(
    persist((): DraftState => ({ draft: null, payoutDetails: EMPTY_PAYOUT_DETAILS }), {
      name: 'application-draft',
      storage: createJSONStorage(() => scope.storage),
      partialize: ({ draft }) => ({ draft }),
    }),
  ),
);

export function useDraftState(): DraftState {
  return useStore(getDraftStore(useUserScope()));
}

/** Null discards the draft. */
export function replaceDraft(scope: UserScope, draft: ApplicationDraft | null): void {
  getDraftStore(scope).setState({ draft, payoutDetails: EMPTY_PAYOUT_DETAILS });
}

export function updateDraftValues(scope: UserScope, values: DraftValues): void {
  getDraftStore(scope).setState(({ draft }) => ({
    draft: draft && { ...draft, values: { ...draft.values, ...values } },
  }));
}

export function confirmStep(scope: UserScope, step: StepName): void {
  getDraftStore(scope).setState(({ draft }) => ({
    draft: draft && { ...draft, confirmedSteps: [...new Set([...draft.confirmedSteps, step])] },
  }));
}

export function createNewBusinessDraft(name: string): ApplicationDraft {
  const values: DraftValues = {
    name,
    cuisines: [],
    address: '',
    phone: '',
    website: null,
    hours: DEFAULT_HOURS,
    isMuslimOwned: false,
    menuScope: null,
    servesAlcohol: null,
    isHandSlaughtered: null,
    hasPrayerSpace: null,
    ...NO_CERTIFICATE,
    ...NO_EVIDENCE,
  };
  return { claimedBusinessId: null, rejectedApplication: null, values, confirmedSteps: [] };
}

export function createClaimDraft(business: BusinessProfile): ApplicationDraft {
  const { name, category, cuisines, lat, lng, website } = business;
  const values: DraftValues = {
    name,
    category,
    cuisines,
    lat,
    lng,
    website,
    address: business.address ?? '',
    phone: business.phone ?? '',
    hours: business.hours ?? DEFAULT_HOURS,
    ...toHalalClaim(business),
    ...NO_EVIDENCE,
  };
  return { claimedBusinessId: business.id, rejectedApplication: null, values, confirmedSteps: [] };
}

/** The server has erased the payout details, and after a withdrawal the evidence, so only those steps are left. */
export function createResubmissionDraft(application: Application): ApplicationDraft {
  const { id, reviewerNote, details, ownershipEvidence, halalEvidence } = application;
  return {
    claimedBusinessId: application.isClaim ? application.businessId : null,
    rejectedApplication: { id, reviewerNote },
    values: { ...details, ownershipEvidence, halalEvidence },
    confirmedSteps: STEP_NAMES.filter((step) => step !== 'payout'),
  };
}
