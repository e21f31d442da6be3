import { SECOND_MS, type Clock } from '@halal/domain/time';
import type { Charge } from '@halal/server/infrastructure/payment-provider';

const PROCESSOR_REF_PREFIX = 'ch_';
const SLOW_CONFIRMATION_DELAY_MS = 45 * SECOND_MS;

/** The last two digits of an amount select its result. Any other amount succeeds. */
const AMOUNT_SUFFIXES = { declined: 13, slow: 31, checkout: 77 };

export interface StoredCharge extends Omit<Charge, 'checkoutUrl'> {
  createdAt: Date;
  expiresAt: Date;
}

type NewCharge = Pick<StoredCharge, 'reference' | 'amountMinor' | 'currency' | 'expiresAt'>;

export interface ChargeStoreOptions {
  clock: Clock;
  onStatusChange: (charge: StoredCharge) => Promise<void>;
  /** Supplies a charge that is not in memory: one from the demo data, or from before a restart. */
  restoreCharge?: (reference: string) => Promise<StoredCharge | undefined>;
}

export interface ChargeStore {
  /** Returns the charge with `reference`, after inserting it as pending if there is none. */
  insertCharge: (newCharge: NewCharge) => StoredCharge;
  findCharge: (reference: string) => Promise<StoredCharge | undefined>;
  listCharges: () => StoredCharge[];
  setStatus: (charge: StoredCharge, status: Charge['status']) => Promise<void>;
  /** Gives a pending charge the result that its amount and the time call for. */
  processCharge: (charge: StoredCharge) => Promise<void>;
}

export function buildProcessorRef(reference: string): string {
  return PROCESSOR_REF_PREFIX + reference;
}

export function getReference(processorRef: string): string {
  return processorRef.slice(PROCESSOR_REF_PREFIX.length);
}

export function isCheckoutNeeded(charge: StoredCharge): boolean {
  return charge.status === 'pending' && charge.amountMinor % 100 === AMOUNT_SUFFIXES.checkout;
}

function decideStatus(charge: StoredCharge, now: Date): Charge['status'] {
  if (now >= charge.expiresAt) return 'expired';
  switch (charge.amountMinor % 100) {
    case AMOUNT_SUFFIXES.declined:
      return 'declined';
    case AMOUNT_SUFFIXES.slow:
      return now.getTime() - charge.createdAt.getTime() >= SLOW_CONFIRMATION_DELAY_MS ? 'succeeded' : 'pending';
    case AMOUNT_SUFFIXES.checkout:
      return 'pending';
    default:
      return 'succeeded';
  }
}

export function createChargeStore({ clock, onStatusChange, restoreCharge }: ChargeStoreOptions): ChargeStore {
  const chargesByReference = new Map<string, StoredCharge>();

  function addIfAbsent(charge: StoredCharge): StoredCharge {
    const storedCharge = chargesByReference.get(charge.reference) ?? charge;
    chargesByReference.set(charge.reference, storedCharge);
    return storedCharge;
  }

  async function setStatus(charge: StoredCharge, status: Charge['status']): Promise<void> {
    if (charge.status === status) return;
    charge.status = status;
    await onStatusChange(charge);
  }

  return {
    setStatus,
    listCharges: () => [...chargesByReference.values()],
    insertCharge(newCharge) {
      const processorRef = buildProcessorRef(newCharge.reference);
      return addIfAbsent({ ...newCharge, processorRef, status: 'pending', createdAt: clock.now() });
    },
    async findCharge(reference) {
      const charge = chargesByReference.get(reference) ?? (await restoreCharge?.(reference));
      return charge && addIfAbsent(charge);
    },
    async processCharge(charge) {
      if (charge.status === 'pending') await setStatus(charge, decideStatus(charge, clock.now()));
    },
  };
}
