import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import EntryPage from '../components/EntryPage';
import PinSetup from '../components/PinSetup';
import { setupFault } from '../device/server';
import { say } from '../i18n';
import BookDetailScreen from '../screens/BookDetailScreen';
import BookFormScreen from '../screens/BookFormScreen';
import BookListScreen from '../screens/BookListScreen';
import EditBookScreen from '../screens/EditBookScreen';
import HomeSetupScreen from '../screens/HomeSetupScreen';
import KeyEntryScreen from '../screens/KeyEntryScreen';
import LoanDetailScreen from '../screens/LoanDetailScreen';
import LoanScanScreen from '../screens/LoanScanScreen';
import PreferencesScreen from '../screens/PreferencesScreen';
import { usePalette } from '../theme/usePalette';
import HomeTabs from './HomeTabs';

const Screens = createNativeStackNavigator();

/** The screens that exist at each stage. The first is where the stage opens. */
const STAGES = {
  signedOut: { KeyEntry: KeyEntryScreen },
  settingUp: { HomeSetup: HomeSetupScreen, Settings: PreferencesScreen },
  atHome: {
    Tabs: HomeTabs,
    ChangeHome: HomeSetupScreen,
    BookList: BookListScreen,
    BookDetail: BookDetailScreen,
    BookForm: BookFormScreen,
    EditBook: EditBookScreen,
    LoanDetail: LoanDetailScreen,
    LoanScan: LoanScanScreen,
    Settings: PreferencesScreen,
  },
};

/** Addresses on the web, so that Back and Reload work. Phones take no links. */
const LINKING = {
  enabled: Platform.OS === 'web',
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      KeyEntry: 'key',
      HomeSetup: 'home',
      Tabs: {
        screens: {
          Map: 'map',
          MyShelf: 'shelf',
          Scan: 'scan',
          Requests: 'requests',
          Family: 'family',
        },
      },
      BookList: 'neighbours/:familyId',
      BookDetail: 'neighbours/:familyId/:bookId',
      ChangeHome: 'move',
      BookForm: 'add',
      EditBook: 'books/:bookId',
      LoanDetail: 'loans/:loanId',
      LoanScan: 'loans/:loanId/scan',
      Settings: 'settings',
    },
  },
};

function stageOf(family) {
  if (!family) return 'signedOut';
  return family.homeSet ? 'atHome' : 'settingUp';
}

function navigationLook({ scheme, page }) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: page } };
}

export default function AppNavigation() {
  const palette = usePalette();
  const { isKnown, family } = useSelector((state) => state.session);
  const pinKind = useSelector((state) => state.parentPin.kind);
  const stage = stageOf(family);
  const fault = setupFault();

  if (fault) return <EntryPage icon="construct" title={say('setup.title')} lead={say(fault)} />;
  if (!isKnown) return null;

  return (
    <NavigationContainer
      theme={navigationLook(palette)}
      linking={LINKING}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <Screens.Navigator screenOptions={{ headerShown: false }}>
        <Screens.Group navigationKey={`${stage} ${family?.id}`}>
          {Object.entries(STAGES[stage]).map(([name, component]) => (
            <Screens.Screen key={name} name={name} component={component} />
          ))}
        </Screens.Group>
      </Screens.Navigator>
      {stage === 'atHome' && pinKind === 'unset' && <PinSetup />}
    </NavigationContainer>
  );
}
