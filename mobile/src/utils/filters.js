import { foldText } from '@books/rules/text';
import { say } from '../i18n';
import { joinFacts } from './format';

/** Only the parts in use, so that no filter is always the same empty object. */
export const activeFilter = ({ category, series } = {}) => ({
  ...(category && { category }),
  ...(series?.trim() && { series: series.trim() }),
});

export const describeFilter = ({ category, series }) =>
  joinFacts(category && say(`category.${category}`), series && `“${series}”`);

/** A shelf is filtered on the phone, so that it works with no signal. */
export const booksMatching = (books, { category, series }) =>
  books.filter(
    (book) =>
      (!category || book.category === category) &&
      (!series || foldText(book.series ?? '').includes(foldText(series))),
  );
