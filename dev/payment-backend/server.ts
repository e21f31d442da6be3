import { SECOND_MS } from '@halal/domain/time';
import { startHttpListener } from '@halal/server/infrastructure/http-listener';
import type { Charge } from '@halal/server/infrastructure/payment-provider';
import express from 'express';
import { createApiRouter } from './api-routes.ts';
import { NORMAL_BEHAVIOR, type Behavior } from './behavior.ts';
import { createCallbackSender, type CallbackSender } from './callback-sender.ts';
import { createChargeStore, isCheckoutNeeded, type ChargeStoreOptions, type StoredCharge } from './charge-store.ts';
import { createCheckoutRouter } from './checkout-routes.ts';

const LOOPBACK_HOST = '127.0.0.1';
const BACKGROUND_INTERVAL_MS = SECOND_MS;

export interface PaymentBackendOptions extends Omit<ChargeStoreOptions, 'onStatusChange'> {
  port: number;
  /** The address at which a phone reaches the checkout page. Without it, the fake listens on loopback only. */
  lanAddress?: string;
  getCallbackUrl: () => string;
}

export interface FakePaymentBackend extends Pick<CallbackSender, 'postCallback' | 'takeHeldCallbacks'> {
  url: string;
  /** Omitted fields are normal. A function is called anew for each request and each callback. */
  setBehavior: (behavior: Partial<Behavior> | (() => Partial<Behavior>)) => void;
  /** Changes a charge from the backend's side, as a chargeback or a late success does, and reports it. */
  setChargeStatus: (reference: string, status: Charge['status']) => Promise<void>;
  listCharges: () => Charge[];
  /** Confirms and expires the charges that are due, and redelivers callbacks. */
  runBackgroundTasks: () => Promise<void>;
  /** Calls `runBackgroundTasks` every second until `close`. The timer would race a test that moves the clock. */
  startBackgroundTimer: () => void;
  close: () => Promise<void>;
}

/** Starts a stand-in for the team's payment backend, which moves no money. */
export async function startPaymentBackend(options: PaymentBackendOptions): Promise<FakePaymentBackend> {
  let getBehaviorOverrides = (): Partial<Behavior> => ({});
  const getBehavior = (): Behavior => ({ ...NORMAL_BEHAVIOR, ...getBehaviorOverrides() });
  const sender = createCallbackSender(options.getCallbackUrl);
  const store = createChargeStore({
    ...options,
    onStatusChange: (charge) => sender.dispatchCallback(toCharge(charge), getBehavior().callbacks),
  });

  function toCharge(charge: StoredCharge): Charge {
    const { reference, processorRef, status, amountMinor, currency } = charge;
    const checkoutUrl = `http://${options.lanAddress ?? LOOPBACK_HOST}:${listener.port}/checkout/${processorRef}`;
    return { reference, processorRef, status, amountMinor, currency, ...(isCheckoutNeeded(charge) && { checkoutUrl }) };
  }

  // Runs are chained, so that awaiting one also awaits the deliveries that an earlier one started.
  let lastBackgroundRun = Promise.resolve();
  function runBackgroundTasks(): Promise<void> {
    lastBackgroundRun = lastBackgroundRun.then(async () => {
      for (const charge of store.listCharges()) await store.processCharge(charge);
      await sender.redeliverCallbacks();
    });
    return lastBackgroundRun;
  }

  const app = express()
    .use(createApiRouter({ store, toCharge, getResponseMode: () => getBehavior().responses }))
    .use(createCheckoutRouter(store));
  const listener = await startHttpListener(app, options.port, options.lanAddress ? undefined : LOOPBACK_HOST);
  let timer: NodeJS.Timeout | undefined;

  return {
    url: `http://${LOOPBACK_HOST}:${listener.port}`,
    postCallback: sender.postCallback,
    takeHeldCallbacks: sender.takeHeldCallbacks,
    runBackgroundTasks,
    startBackgroundTimer() {
      timer = setInterval(runBackgroundTasks, BACKGROUND_INTERVAL_MS);
    },
    listCharges: () => store.listCharges().map(toCharge),
    setBehavior(behavior) {
      getBehaviorOverrides = typeof behavior === 'function' ? behavior : () => behavior;
    },
    async setChargeStatus(reference, status) {
      const charge = await store.findCharge(reference);
      if (!charge) throw new Error(`The fake payment backend has no charge with reference=${reference}`);
      await store.setStatus(charge, status);
    },
    async close() {
      clearInterval(timer);
      await lastBackgroundRun;
      await listener.close();
    },
  };
}
