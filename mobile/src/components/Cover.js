import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../device/server';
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

/** Drawn from the title and category. The catalogue's picture, if it loads, lies on top. */
export default function Cover({ book: { title, category, coverUrl }, large }) {
  const { covers, hairline } = usePalette();
  return (
    <Gradient
      aria-hidden
      colours={covers[category]}
      style={[
        styles.cover,
        large ? styles.large : styles.small,
        !coverUrl && { borderLeftWidth: large ? 8 : 4, borderColor: hairline },
      ]}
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
      {coverUrl && (
        <Image
          source={serverUrl() + coverUrl}
          recyclingKey={coverUrl}
          alt=""
          style={styles.picture}
        />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { ...CENTRED, borderRadius: 6, overflow: 'hidden' },
  picture: { position: 'absolute', inset: 0 },
  small: { width: 48, height: 66, gap: 2 },
  large: { alignSelf: 'center', width: 132, height: 182, gap: 12, padding: 10 },
  initial: { fontSize: 22, lineHeight: 26, fontWeight: '800' },
});
