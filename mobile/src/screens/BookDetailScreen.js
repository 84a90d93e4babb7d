import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { refusalToBorrow } from '@books/rules/loans';
import { REFUSALS } from '@books/rules/refusals';
import { statusPillFor } from '../components/BookRow';
import Button from '../components/Button';
import Card from '../components/Card';
import ChildPicker, { soleChildId } from '../components/ChildPicker';
import Cover from '../components/Cover';
import EmptyState from '../components/EmptyState';
import ListRow from '../components/ListRow';
import Loaded from '../components/Loaded';
import Notice from '../components/Notice';
import Page from '../components/Page';
import { PageWithAction } from '../components/PageBody';
import Pill from '../components/Pill';
import Tile from '../components/Tile';
import Words from '../components/Words';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { askToBorrow } from '../store/outbox';
import { useFamilyQuery, useLoansQuery, useNeighbourShelfQuery } from '../store/server';
import { CENTRED, SPACE } from '../theme';
import { joinFacts, showDistance, showSeries } from '../utils/format';

function About({ book, family }) {
  const facts = [
    book.authors.join(', '),
    showSeries(book),
    joinFacts(say(`category.${book.category}`), book.isbn && say('book.isbn', book)),
  ];
  const terms = joinFacts(
    showDistance(family.distanceMetres),
    say('book.loanLength', { days: family.loanDays }),
  );

  return (
    <>
      <View style={styles.about}>
        <Cover book={book} large />
        <Words kind="heading" centred style={styles.title}>
          {book.title}
        </Words>
        <Words colour="supporting" centred>
          {facts.filter(Boolean).join('\n')}
        </Words>
        <Pill {...statusPillFor(book)} />
      </View>
      <Card>
        <ListRow
          picture={<Tile icon="home" tone="accent" />}
          title={family.displayName}
          lines={[terms]}
        />
      </Card>
    </>
  );
}

function Borrow({ book, query, onAsked, children }) {
  const family = useFamilyQuery().data;
  const loans = useLoansQuery().data?.loans ?? [];
  const dispatch = useDispatch();
  const unsent = useSelector((state) => state.outbox.waiting).map(({ loanId, data }) => ({
    ...data,
    state: loanId ? null : 'draft',
  }));
  const [asking, setAsking] = useState({});
  const [picked, setPicked] = useState('');
  const borrowerChildId = picked || soleChildId(family);

  const refusal = refusalToBorrow(
    book,
    [...loans, ...unsent].filter((loan) => loan.borrowerChildId === borrowerChildId),
  );
  const whyNot = REFUSALS[refusal]?.sentence ?? (!borrowerChildId && say('borrow.chooseChild'));

  async function ask() {
    setAsking({ isBusy: true });
    const outcome = await dispatch(askToBorrow(book, borrowerChildId));
    setAsking(outcome);
    if (!outcome.refusal) onAsked();
  }

  return (
    <PageWithAction
      query={query}
      action={
        <>
          <Notice text={!whyNot && asking.refusal} />
          <Button
            label={say('borrow.request')}
            disabled={Boolean(whyNot)}
            busy={asking.isBusy}
            onPress={ask}
          />
          <Words kind="small" colour="supporting" centred>
            {(!asking.isBusy && whyNot) || say('borrow.grownUpFirst')}
          </Words>
        </>
      }
    >
      {children}
      <ChildPicker label={say('borrow.who')} value={borrowerChildId} onChange={setPicked} />
    </PageWithAction>
  );
}

export default function BookDetailScreen({ navigation, route }) {
  const query = useFresh(useNeighbourShelfQuery(route.params.familyId));
  const book = query.currentData?.books.find(({ id }) => id === route.params.bookId);
  const showRequests = () =>
    navigation.popTo('Tabs', { screen: 'Requests', params: { side: 'outgoing' } });

  return (
    <Page title={say('book.title')} query={query}>
      <Loaded query={query}>
        {({ family }) =>
          book ? (
            <Borrow book={book} query={query} onAsked={showRequests}>
              <About book={book} family={family} />
            </Borrow>
          ) : (
            <EmptyState icon="book" title={say('book.gone')} text={say('book.goneText')} />
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  about: { ...CENTRED, gap: SPACE.sm },
  title: { marginTop: SPACE.sm, maxWidth: '100%' },
});
