export function useIsSaved(_businessId: string): boolean {
  return false;
}
