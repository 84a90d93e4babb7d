import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '@books/rules/inputs';
import { LIMITS } from '@books/rules/limits';
import { say } from '../i18n';
import { COLUMN, ROW, SPACE } from '../theme';
import { activeFilter, describeFilter } from '../utils/filters';
import { choicesOf } from '../utils/format';
import Button from './Button';
import Field from './Field';
import { Choice } from './formInputs';
import IconButton from './IconButton';
import Sheet from './Sheet';

function FilterSheet({ filter, onApply, onClose }) {
  const [category, setCategory] = useState(filter.category ?? '');
  const [series, setSeries] = useState(filter.series ?? '');
  const choices = [{ value: '', label: say('filter.any') }, ...choicesOf('category', CATEGORIES)];

  function apply() {
    onApply(activeFilter({ category, series }));
    onClose();
  }

  return (
    <Sheet title={say('filter.title')} onClose={onClose}>
      <Choice
        label={say('bookForm.category')}
        choices={choices}
        value={category}
        onChange={setCategory}
      />
      <Field
        label={say('bookForm.series')}
        hint={say('filter.seriesHint')}
        maxLength={LIMITS.series}
        value={series}
        onChangeText={setSeries}
        onSubmitEditing={apply}
      />
      <Button label={say('filter.apply')} onPress={apply} />
    </Sheet>
  );
}

export default function FilterBar({ filter, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const summary = describeFilter(filter);

  return (
    <View style={styles.bar}>
      <Button
        kind="outline"
        icon="funnel-outline"
        label={summary || say('filter.title')}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {Boolean(summary) && (
        <IconButton icon="close-circle" name={say('filter.clear')} onPress={() => onChange({})} />
      )}
      {isOpen && (
        <FilterSheet filter={filter} onApply={onChange} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...ROW, ...COLUMN, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  button: { flex: 1, minHeight: 44 },
});
