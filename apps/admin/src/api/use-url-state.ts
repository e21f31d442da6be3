import { useLocation, useSearchParams } from 'react-router';
import type { z } from 'zod';

/** Parameters that refer to rows of the current result, which a changed filter makes meaningless. */
const RESULT_PARAMETERS = ['cursor', 'open'];

interface UrlFilters<Filters> {
  filters: Filters;
  /** An undefined or empty value removes its filter. */
  setFilters: (changes: Partial<Filters>) => void;
  clearFilters: () => void;
}

/** Keeps a table's filters in the query string. An invalid query string gives the defaults of `schema`. */
export function useUrlFilters<Filters extends object>(schema: z.ZodType<Filters>): UrlFilters<Filters> {
  const [searchParams, setSearchParams] = useSearchParams();

  function setFilters(changes: Partial<Filters>): void {
    // Read from the location, because a debounced call may come from an earlier render.
    const nextParams = new URLSearchParams(window.location.search);
    for (const name of RESULT_PARAMETERS) nextParams.delete(name);
    for (const [name, value] of Object.entries(changes)) {
      if (typeof value === 'string' && value !== '') nextParams.set(name, value);
      else nextParams.delete(name);
    }
    setSearchParams(nextParams, { replace: true });
  }

  return {
    filters: schema.safeParse(Object.fromEntries(searchParams)).data ?? schema.parse({}),
    setFilters,
    clearFilters: () => setSearchParams({}, { replace: true }),
  };
}

interface DrawerState {
  openId: string | null;
  getDrawerLink: (id: string) => string;
  closeDrawer: () => void;
}

/** Keeps the id of the row whose drawer is open in the query string. */
export function useDrawerState(): DrawerState {
  const [searchParams, setSearchParams] = useSearchParams();
  const { state } = useLocation();
  const otherParams = [...searchParams].filter(([name]) => name !== 'open');
  return {
    openId: searchParams.get('open'),
    getDrawerLink: (id) => `?${new URLSearchParams([...otherParams, ['open', id]]).toString()}`,
    closeDrawer: () => setSearchParams(otherParams, { state, preventScrollReset: true }),
  };
}
