import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardScroll } from '../../hooks/useKeyboardScroll';
import { createStyleHook } from '../../theme/createStyleHook';

interface ScreenProps {
  header?: ReactNode;
  /** The main actions, which stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps a screen's parts clear of the system bars and the keyboard. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safePadding = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safePadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {header}
        <View style={styles.body}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The padded, scrolling content of a `Screen`. */
export function ScrollContent({
  ref,
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const keyboardProps = useKeyboardScroll(scrollRef);
  useImperativeHandle(ref, () => scrollRef.current!);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      {...keyboardProps}
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const useStyles = createStyleHook(({ colors, spacing, borderWidths }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
  },
}));
