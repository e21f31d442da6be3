import { ApiError } from '@halal/contracts/client';
import { useRef } from 'react';
import { useServices } from '../device/services.ts';

type SendWithKey = <Result>(sendRequest: (idempotencyKey: string) => Promise<Result>) => Promise<Result>;

/** Gives all submissions of one form the same key, so that a retry after a lost response creates nothing more. */
export function useIdempotencyKey(): SendWithKey {
  const { createUuid } = useServices();
  const keyRef = useRef<string>(null);

  return async (sendRequest) => {
    keyRef.current ??= createUuid();
    try {
      return await sendRequest(keyRef.current);
    } catch (error) {
      // The form was edited after a request that did arrive. The user is told, and may then send it as a new one.
      if (error instanceof ApiError && error.code === 'idempotency_key_reused') keyRef.current = null;
      throw error;
    }
  };
}
