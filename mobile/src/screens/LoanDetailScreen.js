import Group from '../components/Group';
import Loaded from '../components/Loaded';
import LoanCard from '../components/LoanCard';
import LoanHistory from '../components/LoanHistory';
import Page from '../components/Page';
import { PageScroll } from '../components/PageBody';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { useLoanQuery } from '../store/server';

export default function LoanDetailScreen({ route }) {
  const query = useFresh(useLoanQuery(route.params.loanId));

  return (
    <Page
      title={say('loan.title')}
      query={query}
      action={{ icon: 'refresh', name: say('common.refresh'), onPress: query.refetch }}
    >
      <Loaded query={query}>
        {(loan) => (
          <PageScroll query={query}>
            <LoanCard loan={loan} />
            <Group label={say('history.title')}>
              <LoanHistory loan={loan} />
            </Group>
          </PageScroll>
        )}
      </Loaded>
    </Page>
  );
}
