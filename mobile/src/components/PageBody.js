import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { FlatList, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../theme';
import { usePalette } from '../theme/usePalette';

/** Keeps content clear of the tab bar and home bar, and lets a pull reload `query`. */
function useScrolling(query, gap) {
  const { accent } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const clearance = useContext(BottomTabBarHeightContext) ?? bottom;
  const [isPulled, setIsPulled] = useState(false);

  async function reload() {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { gap, paddingBottom: clearance + SPACE.lg }],
    refreshControl: query && (
      <RefreshControl refreshing={isPulled} onRefresh={reload} tintColor={accent} />
    ),
  };
}

export function PageScroll({ query, children }) {
  return <ScrollView {...useScrolling(query, SPACE.lg)}>{children}</ScrollView>;
}

/** A scrolling page whose main action stays in view at the bottom, above the keyboard. */
export function PageWithAction({ query, action, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <PageScroll query={query}>{children}</PageScroll>
      <View style={[styles.action, { paddingBottom: bottom + SPACE.md }]}>{action}</View>
    </>
  );
}

export function PageList({ query, ...list }) {
  return <FlatList {...useScrolling(query, SPACE.sm)} {...list} />;
}

const styles = StyleSheet.create({
  content: { ...COLUMN, flexGrow: 1, paddingHorizontal: SPACE.lg },
  action: { ...COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
