import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CENTRED, COLUMN, CORNER, SPACE } from '../theme';
import { themedStyles, usePalette } from '../theme/usePalette';
import Tile from './Tile';
import Words from './Words';

export default function EntryPage({ icon, title, lead, children }) {
  const styles = useStyles();
  const { entryPage } = usePalette();

  return (
    <LinearGradient role="main" colors={entryPage} style={styles.fill}>
      <View style={styles.glow} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
          <SafeAreaView style={styles.column}>
            <View style={styles.heading}>
              <Tile icon={icon} size={72} />
              <Words kind="entryTitle" centred maxFontSizeMultiplier={1.3}>
                {title}
              </Words>
              <Words colour="supporting" centred>
                {lead}
              </Words>
            </View>
            {children}
          </SafeAreaView>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1, overflow: 'hidden' },
  glow: {
    position: 'absolute',
    top: -40,
    right: -40,
    width: 200,
    height: 200,
    borderRadius: CORNER.round,
    backgroundColor: palette.glow,
    filter: 'blur(40px)',
    boxShadow: `0 0 80px 80px ${palette.glow}`,
  },
  scroll: { flexGrow: 1, justifyContent: 'center', padding: SPACE.lg },
  column: { ...COLUMN, maxWidth: 420, gap: SPACE.lg },
  heading: { ...CENTRED, gap: SPACE.md },
}));
