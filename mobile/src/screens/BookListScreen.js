import BookRow from '../components/BookRow';
import EmptyState from '../components/EmptyState';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import { PageList } from '../components/PageBody';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { useNeighbourShelfQuery } from '../store/server';

export default function BookListScreen({ navigation, route }) {
  const { familyId } = route.params;
  const query = useFresh(useNeighbourShelfQuery(familyId));
  const family = query.currentData?.family;

  return (
    <Page
      title={family?.displayName ?? say('bookList.title')}
      subtitle={family && say('book.loanLength', { days: family.loanDays })}
      query={query}
    >
      <Loaded query={query}>
        {({ books }) => (
          <PageList
            query={query}
            data={books}
            ListEmptyComponent={
              <EmptyState
                icon="library"
                title={say('bookList.empty')}
                text={say('bookList.emptyText')}
              />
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
