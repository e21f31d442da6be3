import { MAX_SEARCH_LENGTH } from '@halal/contracts/discover';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useUserScope } from '../../data/scope.ts';
import { IconButton, TextButton } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { goBack, ScreenBody } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useMemberGate } from '../auth/session.ts';
import { FilterChipBar } from './filter-chips.tsx';
import { DirectoryRow, DirectorySkeleton } from './lists/directory-row.tsx';
import type { Origin } from './origin.ts';
import { useFeed, useSearchResults } from './queries.ts';
import { getRecentSearchesStore } from './recent-searches.ts';
import { useDiscoverState, useFilterCount } from './store.ts';
import { WithOrigin } from './with-origin.tsx';

function RecentSearches({ onPick }: { onPick: (text: string) => void }): ReactNode {
  const { texts, clearTexts } = useStore(getRecentSearchesStore(useUserScope()));
  return (
    <ScreenBody>
      {texts.length === 0 ? (
        <Column>
          <EmptyState
            icon={Search}
            title="Search by name"
            message="Restaurants, butchers, boutiques and more. Spelling doesn't have to be exact."
          />
        </Column>
      ) : (
        <>
          <SectionHeader title="Recent">
            <TextButton label="Clear" accessibilityLabel="Clear recent searches" onPress={clearTexts} />
          </SectionHeader>
          <RowGroup>
            {texts.map((text) => (
              <ListRow key={text} icon={Clock} title={text} onPress={() => onPick(text)} />
            ))}
          </RowGroup>
        </>
      )}
    </ScreenBody>
  );
}

function NoMatches({ text }: { text: string }): ReactNode {
  const hasFilters = useFilterCount() > 0;
  const clearFilters = useDiscoverState((state) => state.clearFilters);
  const runAsMember = useMemberGate();
  const recommend = {
    label: 'Recommend a business',
    onPress: () => runAsMember(() => router.push({ pathname: '/recommend', params: { name: text } })),
  };
  return (
    <EmptyState
      icon={SearchX}
      title={`No results for “${text}”`}
      message={
        hasFilters ? 'Your filters may be hiding it.' : 'Try a shorter name, or tell us about a place we are missing.'
      }
      action={hasFilters ? { label: 'Clear filters', onPress: clearFilters } : recommend}
    />
  );
}

function SearchResults({ origin, text }: { origin: Origin; text: string }): ReactNode {
  const results = useSearchResults(origin, text);
  const addText = useStore(getRecentSearchesStore(useUserScope()), (state) => state.addText);
  const handleOpen = useCallback(() => {
    Keyboard.dismiss();
    addText(text);
  }, [addText, text]);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.results}>
      <PagedList
        query={results}
        getKey={(business) => business.id}
        renderItem={(business) => (
          <DirectoryRow business={business} note={business.address ?? undefined} onOpen={handleOpen} />
        )}
        skeleton={<DirectorySkeleton />}
        empty={results.isLoading ? <DirectorySkeleton /> : <NoMatches text={text} />}
      />
    </KeyboardAvoidingView>
  );
}

function SearchContent({ origin }: { origin: Origin }): ReactNode {
  const { top } = useSafeAreaInsets();
  const cuisines = useFeed(origin).data?.cuisines ?? [];
  const addText = useStore(getRecentSearchesStore(useUserScope()), (state) => state.addText);
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());

  function handleSubmit(): void {
    if (text.trim() !== '') addText(text.trim());
  }

  return (
    <Column gap={6} isFlexible style={{ paddingTop: top + 8 }}>
      <Row gap={10} style={styles.header}>
        <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={goBack} />
        <Column isFlexible>
          <SearchField
            placeholder="Search by name"
            value={text}
            onChange={setText}
            onSubmit={handleSubmit}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus
          />
        </Column>
      </Row>
      <FilterChipBar cuisines={cuisines} />
      {searchText === '' ? <RecentSearches onPick={setText} /> : <SearchResults origin={origin} text={searchText} />}
    </Column>
  );
}

export function SearchScreen(): ReactNode {
  return <WithOrigin>{(origin) => <SearchContent origin={origin} />}</WithOrigin>;
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SCREEN_PADDING }, results: { flex: 1 } });
