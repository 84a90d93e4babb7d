import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useGrownUp } from '../context/grownUp';
import { say } from '../i18n';
import { useFamilyQuery } from '../store/server';
import Button from './Button';
import ChildSheet from './ChildSheet';
import Chips from './Chips';
import Labelled from './Labelled';

/** The child to start with: the only one, if there is just one. */
export const soleChildId = (family) => (family?.children.length === 1 ? family.children[0].id : '');

export default function ChildPicker({ label, value, onChange, problem }) {
  const { data, error } = useFamilyQuery();
  const isGrownUp = useGrownUp();
  const [isAdding, setIsAdding] = useState(false);
  const choices = data?.children.map((child) => ({ value: child.id, label: child.nickname })) ?? [];

  return (
    <Labelled label={label} problem={data ? problem : error?.message}>
      {choices.length > 0 && (
        <Chips name={label} choices={choices} value={value} onChange={onChange} />
      )}
      <Button
        kind="quiet"
        icon="add-circle-outline"
        label={say('child.add')}
        style={styles.add}
        onPress={async () => setIsAdding(await isGrownUp())}
      />
      {isAdding && <ChildSheet onAdded={onChange} onClose={() => setIsAdding(false)} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
