import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenFrame } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { GuestState } from '../auth/guest-state.tsx';
import { useCurrentUser } from '../auth/session.ts';
import type { ListName } from './lists.ts';
import { SavedList } from './saved-list.tsx';

const LIST_CHOICES: { label: string; value: ListName }[] = [
  { label: 'Favorites', value: 'favorites' },
  { label: 'Visited', value: 'visited' },
  { label: 'Reacted', value: 'reacted' },
];

export function SavedScreen(): ReactNode {
  const user = useCurrentUser();
  const [listName, setListName] = useState<ListName>('favorites');

  if (!user) {
    return (
      <Screen title="Saved">
        <GuestState
          icon={Bookmark}
          title="Keep your places together"
          message="Sign in to save favorites, track your visits and find them on all your devices."
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame title="Saved">
      <View style={styles.tabs}>
        <SegmentedControl choices={LIST_CHOICES} value={listName} onChange={setListName} />
      </View>
      <SavedList key={listName} listName={listName} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 } });
