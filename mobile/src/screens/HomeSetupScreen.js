import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { blockAround } from '@books/rules/grid';
import Button from '../components/Button';
import Notice from '../components/Notice';
import Page from '../components/Page';
import { PageWithAction } from '../components/PageBody';
import PlaceSearch from '../components/PlaceSearch';
import { announceSuccess } from '../components/Toasts';
import Words from '../components/Words';
import { useGrownUp } from '../context/grownUp';
import AreaMap, { canDrawMap } from '../device/AreaMap';
import { locateMe } from '../device/location';
import { say } from '../i18n';
import { useFamilyQuery, useSaveHomeMutation } from '../store/server';
import { CORNER } from '../theme';

const WHOLE_WORLD = { centre: { lat: 20, lng: 0 }, metresAcross: 12_000_000 };
const STREET_METRES = 300;
const DISTRICT_METRES = 1000;

const viewOfPin = (family) =>
  family?.homeSet
    ? { centre: { lat: family.publicLat, lng: family.publicLng }, metresAcross: DISTRICT_METRES }
    : WHOLE_WORLD;

/** Sets the first home, and from Settings changes it. */
export default function HomeSetupScreen({ navigation }) {
  const isGrownUp = useGrownUp();
  const family = useFamilyQuery().data;
  const hasHome = useSelector((state) => state.session.family?.homeSet);
  const [isChange] = useState(hasHome);
  const [saveHome, saving] = useSaveHomeMutation();
  const [block, setBlock] = useState(null);
  const [view, setView] = useState(() => viewOfPin(family));
  const [locating, setLocating] = useState({ isBusy: !isChange });
  const [problem, setProblem] = useState(null);
  const placedByHand = useRef(false);

  // Only the block is kept, so the doorstep itself is never shown, stored or sent.
  const place = useCallback((point, metresAcross) => {
    const around = blockAround(point);
    setBlock({ ...around, name: say('home.pin') });
    setProblem(null);
    if (metresAcross) setView({ centre: around.centre, metresAcross });
  }, []);

  const locate = useCallback(
    () =>
      locateMe().then((result) => {
        setLocating({ problem: result.problem });
        // A slow fix must not move a pin that the parent has placed meanwhile.
        if (result.point && !placedByHand.current) place(result.point, STREET_METRES);
      }),
    [place],
  );

  useEffect(() => {
    if (!isChange) locate();
  }, [isChange, locate]);

  function locateAgain() {
    placedByHand.current = false;
    setLocating({ isBusy: true });
    locate();
  }

  function pick(point, metresAcross) {
    placedByHand.current = true;
    place(point, metresAcross);
  }

  async function save() {
    if (!block) return setProblem(say('home.noPin'));
    if (!(await isGrownUp())) return;
    const { error } = await saveHome(block.centre);
    if (error || !isChange) return;
    announceSuccess(say('home.changed'));
    navigation.goBack();
  }

  const toSettings = {
    icon: 'settings-outline',
    name: say('settings.title'),
    onPress: () => navigation.navigate('Settings'),
  };

  return (
    <Page title={say('home.title')} action={!isChange && toSettings}>
      <PageWithAction
        action={
          <>
            <Notice text={problem ?? saving.error?.message} />
            <Button label={say('home.save')} busy={saving.isLoading} onPress={save} />
          </>
        }
      >
        <Words colour="supporting">{say(isChange ? 'home.changeLead' : 'home.lead')}</Words>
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
        <PlaceSearch onPlace={(point) => pick(point, DISTRICT_METRES)} />
      </PageWithAction>
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 240, borderRadius: CORNER.dialog, overflow: 'hidden' },
});
