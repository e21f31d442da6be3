import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { SCREEN_PADDING, useColors } from './theme.ts';
import { useRefreshControl } from './use-refresh-control.tsx';

const FOCUSED_FIELD_MARGIN = 48;

/** True inside the tab navigator, whose bar covers the bottom safe area and replaces the back button. */
export const TabScreenContext = createContext(false);

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(TabScreenContext) ? 0 : bottom;
}

/** A deep link opens a screen with nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenFrameProps {
  title?: string;
  /** A small line above the title of a tab. */
  overline?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Replaces the back button's action. Null hides the button. */
  onBack?: (() => void) | null;
  children: ReactNode;
}

/** The background and header of a screen whose content scrolls by itself, such as a `PagedList`. */
export function ScreenFrame({ title, overline, actions, onBack = goBack, children }: ScreenFrameProps): ReactNode {
  const isTab = use(TabScreenContext);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { backgroundColor: useColors().background, paddingTop: top }]}>
      <Row gap={12} style={styles.header}>
        {!isTab && onBack && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />}
        <Column isFlexible>
          {overline !== undefined && (
            <Text variant="caption" color="textMuted">
              {overline}
            </Text>
          )}
          {title !== undefined && (
            <Text variant={isTab ? 'title' : 'section'} role="heading" numberOfLines={2}>
              {title}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </View>
  );
}

interface ScreenBodyProps {
  /** Pinned above the safe area and the keyboard: the primary button and its error. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Scrolling content that keeps the focused field and `footer` above the keyboard. Children are 16 points apart. */
export function ScreenBody({ footer, onRefresh, children }: ScreenBodyProps): ReactNode {
  const { background, border } = useColors();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The footer has an edge only when content scrolls beneath it.
  const borderColor = Math.round(contentHeight - viewportHeight) > 0 ? border : background;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, { paddingBottom: SCREEN_PADDING + (footer ? 0 : bottomInset) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: background, borderColor, paddingBottom: bottomInset + 12 }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** A `ScreenFrame` around a `ScreenBody`: the usual screen. */
export function Screen({ footer, onRefresh, children, ...frameProps }: ScreenFrameProps & ScreenBodyProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScreenBody footer={footer} onRefresh={onRefresh}>
        {children}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { minHeight: 60, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  footer: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 12, borderTopWidth: 1 },
});
