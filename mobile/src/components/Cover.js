import { StyleSheet } from 'react-native';
import { CENTRED } from '../theme';
import { usePalette } from '../theme/usePalette';
import Gradient from './Gradient';
import Icon from './Icon';
import Words from './Words';

const ICONS = {
  pictureBook: 'color-palette',
  comic: 'flash',
  manga: 'sparkles',
  novel: 'book',
  other: 'library',
};

const initialOf = (title) => [...title.replace(/^(the|an?) /i, '')][0].toUpperCase();

/** Drawn from the title and the category's colour. A large one has room for the whole title. */
export default function Cover({ book: { title, category }, large }) {
  const { covers, hairline } = usePalette();
  return (
    <Gradient
      aria-hidden
      colours={covers[category]}
      style={[styles.cover, large ? styles.large : styles.small, { borderColor: hairline }]}
    >
      <Words
        kind="strong"
        colour="onAction"
        centred
        allowFontScaling={false}
        numberOfLines={5}
        style={!large && styles.initial}
      >
        {large ? title : initialOf(title)}
      </Words>
      <Icon name={ICONS[category]} size={large ? 28 : 14} colour="onAction" />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { ...CENTRED, borderRadius: 6 },
  small: { width: 48, height: 66, gap: 2, borderLeftWidth: 4 },
  large: { alignSelf: 'center', width: 132, height: 182, gap: 12, padding: 10, borderLeftWidth: 8 },
  initial: { fontSize: 22, lineHeight: 26, fontWeight: '800' },
});
