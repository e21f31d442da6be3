import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { FLOATING_SHADOW } from '../../ui/theme.ts';
import { useDiscoverState } from './store.ts';

export function ViewSwitch({ target }: { target: 'map' | 'list' }): ReactNode {
  const setView = useDiscoverState((state) => state.setView);
  const isMap = target === 'map';
  return (
    <Button
      label={isMap ? 'Map' : 'List'}
      icon={isMap ? MapIcon : List}
      variant="inverse"
      isCompact
      onPress={() => setView(target)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { boxShadow: FLOATING_SHADOW } });
