import { evidenceSchema } from '@halal/contracts/applications';
import {
  contactSchema,
  halalClaimSchema,
  hoursSchema,
  identitySchema,
  locationSchema,
} from '@halal/contracts/listings';
import { payoutDetailsSchema } from '@halal/contracts/payout-details';
import { MAX_EVIDENCE_COUNT } from '@halal/contracts/reviews';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { formatQuantity } from '../../ui/format.ts';
import type { IconSource } from '../../ui/icon.tsx';
import { ContactFields } from '../listings/fields/contact-fields.tsx';
import { FormUploadField } from '../listings/fields/form-upload-field.tsx';
import { HalalFields } from '../listings/fields/halal-fields.tsx';
import { HoursFields } from '../listings/fields/hours-fields.tsx';
import { IdentityFields } from '../listings/fields/identity-fields.tsx';
import { LocationFields } from '../listings/fields/location-fields.tsx';
import { PayoutFields } from '../listings/fields/payout-fields.tsx';
import { summarizeHours } from '../listings/hours/format-hours.ts';
import { SECTION_HEADINGS } from '../listings/sections.ts';
import { summarizeContact, summarizeHalalClaim, summarizeIdentity } from '../listings/summaries.ts';
import { STEP_NAMES, type DraftState, type DraftValues, type StepName } from './draft-store.ts';

export type StepValues = DraftValues & Partial<DraftState['payoutDetails']>;

export interface Step {
  title: string;
  icon: IconSource;
  question: string;
  explanation: string;
  /** Its keys are the fields that the step edits. */
  schema: z.ZodType<StepValues, StepValues> & { shape: object };
  renderFields: (values: StepValues) => ReactNode;
  summarize: (values: StepValues) => string;
}

function EvidenceFields(): ReactNode {
  return (
    <>
      <FormUploadField
        name="ownershipEvidence"
        purpose="evidence"
        maxCount={MAX_EVIDENCE_COUNT}
        label="Proof that you run it"
        hint="A company registration, license, lease or utility bill."
      />
      <FormUploadField
        name="halalEvidence"
        purpose="evidence"
        maxCount={MAX_EVIDENCE_COUNT}
        label="Halal evidence"
        hint="A certificate or a supplier's letter. You need one to show as certified."
        isOptional
      />
    </>
  );
}

export const STEPS: Record<StepName, Step> = {
  name: {
    ...SECTION_HEADINGS.name,
    question: 'Tell us about your business',
    explanation: 'This is how people find you.',
    schema: identitySchema,
    renderFields: () => <IdentityFields />,
    summarize: summarizeIdentity,
  },
  location: {
    ...SECTION_HEADINGS.location,
    question: 'Where are you?',
    explanation: 'Directions lead customers to the pin.',
    schema: locationSchema,
    renderFields: ({ category }) => <LocationFields category={category} />,
    summarize: ({ address = '' }) => address,
  },
  hours: {
    ...SECTION_HEADINGS.hours,
    question: 'When are you open?',
    explanation: 'You can change your hours at any time.',
    schema: hoursSchema,
    renderFields: () => <HoursFields />,
    summarize: ({ hours = null }) => summarizeHours(hours),
  },
  contact: {
    ...SECTION_HEADINGS.contact,
    question: 'How can people reach you?',
    explanation: 'Our team may call this number about your application.',
    schema: contactSchema,
    renderFields: () => <ContactFields />,
    summarize: summarizeContact,
  },
  halal: {
    ...SECTION_HEADINGS.halal,
    question: 'Your halal details',
    explanation: 'People rely on these, so please be exact.',
    schema: halalClaimSchema,
    renderFields: () => <HalalFields />,
    summarize: summarizeHalalClaim,
  },
  evidence: {
    title: 'Documents',
    icon: FileText,
    question: 'Add your documents',
    explanation: 'Only you and our review team can see them.',
    schema: evidenceSchema,
    renderFields: () => <EvidenceFields />,
    summarize: ({ ownershipEvidence = [], halalEvidence = [] }) =>
      formatQuantity(ownershipEvidence.length + halalEvidence.length, 'document'),
  },
  payout: {
    ...SECTION_HEADINGS.payout,
    question: 'Where should we pay you?',
    explanation: 'In-app payments are settled every week.',
    schema: payoutDetailsSchema,
    renderFields: () => <PayoutFields />,
    summarize: ({ accountHolder, accountNumber = '' }) =>
      `${accountHolder} •••• ${accountNumber.replace(/\W/g, '').slice(-4)}`,
  },
};

export function getStepValues({ draft, payoutDetails }: DraftState): StepValues {
  return { ...draft?.values, ...payoutDetails };
}

/** A step is complete once it was confirmed, and for as long as its values stay valid. */
export function listIncompleteSteps(state: DraftState): StepName[] {
  const values = getStepValues(state);
  return STEP_NAMES.filter(
    (name) => !state.draft?.confirmedSteps.includes(name) || !STEPS[name].schema.safeParse(values).success,
  );
}
