import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { say } from '../i18n';
import { COLUMN, ROW, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import { ConflictBanner, ConnectionBanner, OverdueBanner } from './Banners';
import IconButton from './IconButton';
import Words from './Words';

/** A screen's frame. `query` is what it shows, so that the banner can say when that is out of date. */
export default function Page({ title, subtitle, action, query, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <View style={styles.header}>
        {!isTab && navigation.canGoBack() && (
          <IconButton
            icon="arrow-back"
            name={say('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.titles}>
          <Words kind="title">{title}</Words>
          {subtitle && <Words colour="supporting">{subtitle}</Words>}
        </View>
        {action && <IconButton {...action} />}
      </View>
      <ConnectionBanner query={query} />
      {isTab && <OverdueBanner />}
      <ConflictBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { ...ROW, ...COLUMN, minHeight: 64, padding: SPACE.sm },
  titles: { flex: 1, paddingHorizontal: SPACE.sm },
}));
