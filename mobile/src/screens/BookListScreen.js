import { useState } from 'react';
import BookRow from '../components/BookRow';
import EmptyState from '../components/EmptyState';
import FilterBar from '../components/FilterBar';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import { PageList } from '../components/PageBody';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { useNeighbourShelfQuery } from '../store/server';
import { activeFilter, booksMatching } from '../utils/filters';

export default function BookListScreen({ navigation, route }) {
  const { familyId } = route.params;
  const [filter, setFilter] = useState(() => activeFilter(route.params));
  const query = useFresh(useNeighbourShelfQuery(familyId));
  const family = query.currentData?.family;
  const empty = query.currentData?.books.length ? 'filter.noBooks' : 'bookList.empty';

  return (
    <Page
      title={family?.displayName ?? say('bookList.title')}
      subtitle={family && say('book.loanLength', { days: family.loanDays })}
      query={query}
    >
      <FilterBar filter={filter} onChange={setFilter} />
      <Loaded query={query}>
        {({ books }) => (
          <PageList
            query={query}
            data={booksMatching(books, filter)}
            ListEmptyComponent={
              <EmptyState icon="library" title={say(empty)} text={say(`${empty}Text`)} />
            }
            renderItem={({ item: book }) => (
              <BookRow
                book={book}
                onPress={() => navigation.navigate('BookDetail', { familyId, bookId: book.id })}
              />
            )}
          />
        )}
      </Loaded>
    </Page>
  );
}
