import { useSavedPlace } from './hooks.ts';

export function useIsSaved(businessId: string): boolean {
  return useSavedPlace(businessId) !== undefined;
}
