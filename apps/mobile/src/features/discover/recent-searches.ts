import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createOncePerOwner, type UserScope } from '../../data/scope.ts';

const MAX_RECENT_COUNT = 8;

interface RecentSearchesState {
  texts: string[];
  addText: (text: string) => void;
  clearTexts: () => void;
}

/** Kept on the phone only, per user. */
export const getRecentSearchesStore = createOncePerOwner((scope: UserScope) =>
  createStore(
    persist<RecentSearchesState>(
      (set) => ({
        texts: [],
        addText: (text) =>
          set(({ texts }) => ({
            texts: [text, ...texts.filter((other) => other.toLowerCase() !== text.toLowerCase())].slice(
              0,
              MAX_RECENT_COUNT,
            ),
          })),
        clearTexts: () => set({ texts: [] }),
      }),
      { name: 'recent-searches', storage: createJSONStorage(() => scope.cacheStorage) },
    ),
  ),
);
