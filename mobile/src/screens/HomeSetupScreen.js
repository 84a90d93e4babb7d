import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readCoordinates } from '@books/rules/coordinates';
import { blockAround } from '@books/rules/grid';
import Button from '../components/Button';
import Field from '../components/Field';
import Notice from '../components/Notice';
import Page from '../components/Page';
import { PageWithAction } from '../components/PageBody';
import Words from '../components/Words';
import AreaMap, { canDrawMap } from '../device/AreaMap';
import { locateMe } from '../device/location';
import { say } from '../i18n';
import { useFamilyQuery, useSaveHomeMutation } from '../store/server';
import { CORNER } from '../theme';

const WHOLE_WORLD = { centre: { lat: 20, lng: 0 }, metresAcross: 12_000_000 };
const STREET_METRES = 300;

export default function HomeSetupScreen({ navigation }) {
  // Another of the family's phones may have set the home meanwhile.
  useFamilyQuery();
  const [saveHome, saving] = useSaveHomeMutation();
  const [block, setBlock] = useState(null);
  const [view, setView] = useState(WHOLE_WORLD);
  const [locating, setLocating] = useState({ isBusy: true });
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);
  const placedByHand = useRef(false);

  // Only the block is kept, so the doorstep itself is never shown, stored or sent.
  const place = useCallback((point, { showIt }) => {
    const around = blockAround(point);
    setBlock({ ...around, name: say('home.pin') });
    setProblem(null);
    if (showIt) setView({ centre: around.centre, metresAcross: STREET_METRES });
  }, []);

  const locate = useCallback(
    () =>
      locateMe().then((result) => {
        setLocating({ problem: result.problem });
        // A slow fix must not move a pin that the parent has placed meanwhile.
        if (result.point && !placedByHand.current) place(result.point, { showIt: true });
      }),
    [place],
  );

  useEffect(() => {
    locate();
  }, [locate]);

  function locateAgain() {
    placedByHand.current = false;
    setTyped('');
    setLocating({ isBusy: true });
    locate();
  }

  function pick(point, text = '') {
    placedByHand.current = true;
    setTyped(text);
    if (point) place(point, { showIt: Boolean(text) });
  }

  function save() {
    if (typed.trim() && !readCoordinates(typed)) return setProblem(say('home.badCoordinates'));
    if (!block) return setProblem(say('home.noPin'));
    return saveHome(block.centre);
  }

  return (
    <Page
      title={say('home.title')}
      action={{
        icon: 'settings-outline',
        name: say('settings.title'),
        onPress: () => navigation.navigate('Settings'),
      }}
    >
      <PageWithAction
        action={
          <>
            <Notice text={problem ?? saving.error?.message} />
            <Button label={say('home.save')} busy={saving.isLoading} onPress={save} />
          </>
        }
      >
        <Words colour="supporting">{say('home.lead')}</Words>
        {canDrawMap() && (
          <View style={styles.map}>
            <AreaMap name={say('home.map')} view={view} spot={block} onPick={pick} />
          </View>
        )}
        {block && <Notice tone="success" icon="shield-checkmark" text={say('home.placed')} />}
        {!block && locating.problem && <Notice tone="warning" text={say(locating.problem)} />}
        <Button
          kind="outline"
          icon="locate"
          label={say('home.locate')}
          busy={locating.isBusy}
          onPress={locateAgain}
        />
        <Field
          label={say('home.coordinates')}
          hint={say('home.coordinatesHint')}

          value={typed}
          onChangeText={(text) => pick(readCoordinates(text), text)}
          keyboardType="numbers-and-punctuation"
        />
      </PageWithAction>
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 240, borderRadius: CORNER.dialog, overflow: 'hidden' },
});
