import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext } from 'react';
import { View } from 'react-native';
import Control from '../components/Control';
import Icon from '../components/Icon';
import Tile from '../components/Tile';
import Words from '../components/Words';
import { say } from '../i18n';
import { useLoansQuery } from '../store/server';
import { CENTRED, COLUMN, CORNER, SPACE } from '../theme';
import { themedStyles, usePalette } from '../theme/usePalette';
import { needsAttention } from '../utils/loanSteps';

const ICONS = { Map: 'map', MyShelf: 'library', Requests: 'swap-horizontal', Family: 'people' };

function TabButton({ route, isChosen, count, onPress }) {
  const styles = useStyles();
  const label = say(`tab.${route}`);
  const ink = { colour: 'supporting', tone: isChosen && 'accent' };

  return (
    <Control
      role="tab"
      name={count ? say('tab.waiting', { label, count }) : label}
      aria-selected={isChosen}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.tab}
      onPress={onPress}
    >
      {route === 'Scan' ? (
        <Tile icon="barcode-outline" size={58} round />
      ) : (
        <View style={[styles.icon, isChosen && styles.chosen]}>
          <Icon name={isChosen ? ICONS[route] : `${ICONS[route]}-outline`} size={22} {...ink} />
        </View>
      )}
      {/* Five larger labels cannot fit. As in its own tab bars, iOS magnifies one that is held. */}
      <Words kind="badge" allowFontScaling={false} {...ink}>
        {label}
      </Words>
      {count > 0 && (
        <View style={styles.count}>
          <Words kind="badge" colour="onAction" allowFontScaling={false}>
            {count}
          </Words>
        </View>
      )}
    </Control>
  );
}

export default function FloatingTabs({ state, navigation, insets }) {
  const styles = useStyles();
  const { scheme } = usePalette();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const waiting = useLoansQuery().data?.loans.filter(needsAttention).length;

  return (
    <View
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACE.lg) }]}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.tabs}>
        <View style={styles.bar}>
          <BlurView tint={scheme} intensity={20} style={styles.blur} />
        </View>
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            route={name}
            isChosen={index === state.index}
            count={name === 'Requests' && waiting}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'box-none',
  },
  tabs: {
    ...COLUMN,
    maxWidth: 528,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACE.xs,
  },
  // The bar starts below the top of the round button, which stands proud of it.
  bar: {
    position: 'absolute',
    inset: 0,
    top: 18,
    borderRadius: CORNER.sheet,
    borderWidth: 1,
    borderColor: palette.chosen,
    overflow: 'hidden',
    backgroundColor: palette.bar,
  },
  blur: { flex: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingBottom: SPACE.sm },
  icon: { ...CENTRED, width: 48, height: 30, borderRadius: CORNER.round },
  chosen: { backgroundColor: palette.chosen },
  count: {
    ...CENTRED,
    position: 'absolute',
    top: -4,
    right: '16%',
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.round,
    backgroundColor: palette.danger,
  },
}));
