import { useMemo } from 'react';
import BookRow from '../components/BookRow';
import EmptyState from '../components/EmptyState';
import { GroupLabel } from '../components/Group';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import { PageList } from '../components/PageBody';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { useFamilyQuery, useShelfQuery } from '../store/server';

const STATUSES = ['onLoan', 'available', 'hidden'];

/** One flat list, by child and then by status, with a label before each group. */
const rowsFor = (children, books) =>
  children.flatMap((child) =>
    STATUSES.flatMap((status) => {
      const group = books.filter(
        (book) => book.ownerChildId === child.id && book.status === status,
      );
      const label = say('shelf.group', {
        child: child.nickname,
        status: say(`status.${status}`),
        count: group.length,
      });
      return group.length ? [{ id: `${child.id} ${status}`, label }, ...group] : [];
    }),
  );

export default function MyShelfScreen({ navigation }) {
  const query = useFresh(useShelfQuery());
  const family = useFresh(useFamilyQuery());
  const rows = useMemo(
    () => rowsFor(family.data?.children ?? [], query.data?.books ?? []),
    [family.data, query.data],
  );
  const drawRow = ({ item }) =>
    item.label ? (
      <GroupLabel>{item.label}</GroupLabel>
    ) : (
      <BookRow book={item} onPress={() => navigation.navigate('EditBook', { bookId: item.id })} />
    );
  const onPress = () => navigation.navigate('Scan');

  return (
    <Page
      title={say('shelf.title')}
      action={{ icon: 'add', name: say('shelf.add'), onPress }}
      query={query}
    >
      <Loaded query={family.data ? query : family}>
        {() => (
          <PageList
            query={query}
            data={rows}
            renderItem={drawRow}
            ListEmptyComponent={
              <EmptyState
                icon="library"
                title={say('shelf.empty')}
                text={say('shelf.emptyText')}
                action={{ label: say('shelf.scanFirst'), icon: 'barcode-outline', onPress }}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
