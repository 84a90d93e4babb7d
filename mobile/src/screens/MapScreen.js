import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RANGE_METRES } from '@books/rules/distance';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import FilterBar from '../components/FilterBar';
import ListRow from '../components/ListRow';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import { PageList, PageScroll } from '../components/PageBody';
import Tile from '../components/Tile';
import AreaMap, { canDrawMap } from '../device/AreaMap';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { useMapQuery } from '../store/server';
import { CORNER } from '../theme';
import { joinFacts, showDistance } from '../utils/format';

const summaryOf = (pin) =>
  joinFacts(say('map.books', { count: pin.count }), showDistance(pin.distanceMetres));

function AsMap({ centre, pins, empty, onOpen }) {
  const range = useMemo(() => ({ centre, metres: RANGE_METRES }), [centre]);
  const view = useMemo(() => ({ centre, metresAcross: RANGE_METRES * 2.25 }), [centre]);
  const markers = useMemo(
    () =>
      pins.map((pin) => ({
        id: pin.familyId,
        lat: pin.lat,
        lng: pin.lng,
        badge: pin.count,
        name: `${pin.displayName}, ${summaryOf(pin)}`,
      })),
    [pins],
  );

  return (
    <PageScroll>
      <View style={styles.map}>
        <AreaMap
          name={say('map.name')}
          view={view}
          range={range}
          pins={markers}
          onPinPress={onOpen}
        />
      </View>
      {pins.length === 0 && (
        <Card>
          <ListRow
            picture={<Tile icon="people" tone="accent" size={48} round />}
            title={say(empty)}
            lines={[say(`${empty}Text`)]}
          />
        </Card>
      )}
    </PageScroll>
  );
}

function AsList({ query, pins, empty, onOpen }) {
  return (
    <PageList
      query={query}
      data={pins}
      keyExtractor={(pin) => pin.familyId}
      ListEmptyComponent={
        <EmptyState icon="people" title={say(empty)} text={say(`${empty}Text`)} />
      }
      renderItem={({ item: pin }) => (
        <Card>
          <ListRow
            picture={<Tile icon="home" tone="accent" />}
            title={pin.displayName}
            lines={[summaryOf(pin)]}
            onPress={() => onOpen(pin.familyId)}
          />
        </Card>
      )}
    />
  );
}

export default function MapScreen({ navigation }) {
  const [filter, setFilter] = useState({});
  const search = new URLSearchParams(filter).toString();
  const query = useFresh(useMapQuery(search || undefined));
  const empty = search ? 'filter.noFamilies' : 'map.empty';
  const [isList, setIsList] = useState(!canDrawMap());
  const Neighbours = isList ? AsList : AsMap;
  const switchView = canDrawMap() && {
    icon: isList ? 'map-outline' : 'list',
    name: say(isList ? 'map.asMap' : 'map.asList'),
    onPress: () => setIsList(!isList),
  };

  return (
    <Page
      title={say('map.title')}
      subtitle={
        query.data &&
        say(search ? 'filter.families' : 'map.families', { count: query.data.pins.length })
      }
      action={switchView}
      query={query}
    >
      <FilterBar filter={filter} onChange={setFilter} />
      <Loaded query={query}>
        {(map) => (
          <Neighbours
            {...map}
            empty={empty}
            query={query}
            onOpen={(familyId) => navigation.navigate('BookList', { familyId, ...filter })}
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 200, borderRadius: CORNER.dialog, overflow: 'hidden' },
});
