import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Chips from '../components/Chips';
import Group from '../components/Group';
import GrownUpsOnly from '../components/GrownUpsOnly';
import LeavingButtons from '../components/LeavingButtons';
import LendingSettings from '../components/LendingSettings';
import ListRow from '../components/ListRow';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import { PageScroll } from '../components/PageBody';
import PinSetup from '../components/PinSetup';
import Tile from '../components/Tile';
import { openPortal } from '../device/portal';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { APPEARANCES, chooseAppearance } from '../store/appearance';
import { useSettingsQuery } from '../store/server';
import { choicesOf } from '../utils/format';

function AccountSettings({ onChangeHome }) {
  const hasHome = useSelector((state) => state.session.family?.homeSet);
  const hasPin = useSelector((state) => state.parentPin.kind === 'pin');
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  const row = (name, icon, text = `${name}Text`) => ({
    picture: <Tile icon={icon} tone="accent" />,
    title: say(`settings.${name}`),
    lines: [say(`settings.${text}`)],
  });

  return (
    <Group label={say('settings.account')}>
      {hasHome && <ListRow {...row('home', 'home')} onPress={onChangeHome} />}
      <ListRow
        {...row('pin', 'lock-closed', hasPin ? 'pinOn' : 'pinOff')}
        onPress={() => setIsChoosingPin(true)}
      />
      <ListRow {...row('portal', 'key')} onPress={() => openPortal()} />
      <ListRow {...row('privacy', 'shield-checkmark')} onPress={() => openPortal('/privacy')} />
      {isChoosingPin && <PinSetup onClose={() => setIsChoosingPin(false)} />}
    </Group>
  );
}

/** The Settings screen. */
export default function PreferencesScreen({ navigation }) {
  const dispatch = useDispatch();
  const query = useFresh(useSettingsQuery());
  const appearance = useSelector((state) => state.appearance);

  return (
    <Page title={say('settings.title')} query={query}>
      <GrownUpsOnly>
        <PageScroll>
          <Loaded query={query}>{(settings) => <LendingSettings settings={settings} />}</Loaded>
          <Group label={say('settings.appearance')}>
            <Chips
              name={say('settings.appearance')}
              choices={choicesOf('appearance', APPEARANCES)}
              value={appearance}
              onChange={(choice) => dispatch(chooseAppearance(choice))}
            />
          </Group>
          <AccountSettings onChangeHome={() => navigation.navigate('ChangeHome')} />
          <LeavingButtons />
        </PageScroll>
      </GrownUpsOnly>
    </Page>
  );
}
