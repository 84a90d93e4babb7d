import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button';
import Chips from '../components/Chips';
import Group from '../components/Group';
import ListRow from '../components/ListRow';
import Page from '../components/Page';
import { PageScroll } from '../components/PageBody';
import Tile from '../components/Tile';
import { announceProblem } from '../components/Toasts';
import { useConfirm } from '../context/confirm';
import { openPortal } from '../device/portal';
import { say } from '../i18n';
import { APPEARANCES, chooseAppearance } from '../store/appearance';
import { signOut } from '../store/session';
import { choicesOf } from '../utils/format';

/** The Settings screen. */
export default function PreferencesScreen() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const appearance = useSelector((state) => state.appearance);
  const [isLeaving, setIsLeaving] = useState(false);

  async function leave() {
    const wording = {
      title: say('signOut.title'),
      consequence: say('signOut.text'),
      yes: say('signOut.yes'),
      no: say('signOut.no'),
    };
    if (!(await confirm(wording))) return;
    setIsLeaving(true);
    await dispatch(signOut()).catch((error) => announceProblem(error.message));
    setIsLeaving(false);
  }

  return (
    <Page title={say('settings.title')}>
      <PageScroll>
        <Group label={say('settings.appearance')}>
          <Chips
            name={say('settings.appearance')}
            choices={choicesOf('appearance', APPEARANCES)}
            value={appearance}
            onChange={(choice) => dispatch(chooseAppearance(choice))}
          />
        </Group>
        <Group label={say('settings.account')}>
          <ListRow
            picture={<Tile icon="key" tone="accent" />}
            title={say('settings.portal')}
            lines={[say('settings.portalText')]}
            onPress={() => openPortal()}
          />
          <ListRow
            picture={<Tile icon="shield-checkmark" tone="success" />}
            title={say('settings.privacy')}
            lines={[say('settings.privacyText')]}
            onPress={() => openPortal('/privacy')}
          />
        </Group>
        <Button
          kind="outline"
          icon="log-out-outline"
          label={say('settings.signOut')}
          busy={isLeaving}
          onPress={leave}
        />
      </PageScroll>
    </Page>
  );
}
