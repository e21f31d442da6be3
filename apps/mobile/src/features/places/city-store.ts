import type { City } from '@halal/contracts/places';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createOncePerOwner } from '../../data/scope.ts';
import type { Services } from '../../device/services.ts';

/** The city that the user picked in place of a position. */
export const getCityStore = createOncePerOwner((services: Services) =>
  createStore(
    persist((): { city: City | null } => ({ city: null }), {
      name: 'city',
      storage: createJSONStorage(() => services.storage),
    }),
  ),
);
