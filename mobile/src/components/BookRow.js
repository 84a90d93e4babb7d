import { say } from '../i18n';
import { SPACE } from '../theme';
import { showDistance, showSeries } from '../utils/format';
import Card from './Card';
import Cover from './Cover';
import ListRow from './ListRow';

const TONES = { available: 'success', reserved: 'warning', onLoan: 'accent', hidden: 'plain' };

export function statusPillFor(book) {
  const status = book.reserved ? 'reserved' : book.status;
  return { tone: TONES[status], label: say(`status.${status}`) };
}

export default function BookRow({ book, onPress }) {
  const distance = book.distanceMetres !== undefined && showDistance(book.distanceMetres);
  return (
    <Card style={{ padding: SPACE.md }}>
      <ListRow
        picture={<Cover book={book} />}
        title={book.title}
        lines={[book.authors.join(', '), showSeries(book), distance]}
        pill={statusPillFor(book)}
        onPress={onPress}
      />
    </Card>
  );
}
