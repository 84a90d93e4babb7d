import { useState } from 'react';
import { readCoordinates } from '@books/rules/coordinates';
import { say } from '../i18n';
import { useSearchPlacesMutation } from '../store/server';
import { joinFacts } from '../utils/format';
import Button from './Button';
import Card from './Card';
import Field from './Field';
import ListRow from './ListRow';
import Tile from './Tile';

// A mistyped pair may still be the doorstep, so it is not sent as a search.
const LOOKS_LIKE_COORDINATES = /\d[.,°]\s?\d/;

export default function PlaceSearch({ onPlace }) {
  const [searchPlaces, { data, error, isLoading, reset }] = useSearchPlacesMutation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);
  const isEmpty = data?.places.length === 0;

  function edit(typed) {
    setText(typed);
    setProblem(null);
    const point = readCoordinates(typed);
    if (point) onPlace(point);
  }

  function search() {
    if (readCoordinates(text)) return edit(text);
    return LOOKS_LIKE_COORDINATES.test(text)
      ? setProblem(say('home.badCoordinates'))
      : searchPlaces({ query: text });
  }

  function choose(place) {
    reset();
    setText(place.name);
    onPlace(place);
  }

  return (
    <>
      <Field
        label={say('home.search')}
        hint={say('home.searchHint')}
        problem={problem ?? error?.message ?? (isEmpty ? say('home.noPlaces') : undefined)}
        value={text}
        onChangeText={edit}
        onSubmitEditing={search}
        enterKeyHint="search"
      />
      <Button
        kind="outline"
        icon="search"
        label={say('home.searchButton')}
        busy={isLoading}
        onPress={search}
      />
      {data && !isEmpty && (
        <Card>
          {data.places.map((place, index) => (
            <ListRow
              key={index}
              picture={<Tile icon="location" tone="accent" />}
              title={place.name}
              lines={[joinFacts(place.region, place.country)]}
              onPress={() => choose(place)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
