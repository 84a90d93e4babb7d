import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RANGE_METRES } from '@books/rules/distance';
import AreaMap, { canDrawMap } from '../device/AreaMap';
import { say } from '../i18n';
import { CORNER } from '../theme';
import Words from './Words';

const STREET_METRES = 500;

/** A meeting place. To pick one, give `onPick` and the point to look `around`. */
export default function SpotMap({ point, around, onPick }) {
  const { lat, lng } = around ?? point;
  const metresAcross = around ? RANGE_METRES : STREET_METRES;
  const view = useMemo(() => ({ centre: { lat, lng }, metresAcross }), [lat, lng, metresAcross]);
  const spot = useMemo(() => point && { centre: point, name: say('meeting.place') }, [point]);

  return (
    <>
      {canDrawMap() && (
        <View style={[styles.map, { height: onPick ? 280 : 160 }]}>
          <AreaMap name={say('meeting.map')} view={view} spot={spot} onPick={onPick} />
        </View>
      )}
      {point && (
        <Words selectable kind="small" colour="supporting">
          {`${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`}
        </Words>
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: CORNER.control, overflow: 'hidden' } });
