import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../components/Card';
import Chips from '../components/Chips';
import Cover from '../components/Cover';
import EmptyState from '../components/EmptyState';
import ListRow from '../components/ListRow';
import Loaded from '../components/Loaded';
import LoanCard from '../components/LoanCard';
import Page from '../components/Page';
import { PageList } from '../components/PageBody';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { useLoansQuery } from '../store/server';
import { COLUMN, SPACE } from '../theme';
import { byUrgency, needsAttention, waitingPill } from '../utils/loanSteps';

const SIDES = {
  incoming: { role: 'lender', icon: 'mail-open', leadsTo: 'Scan' },
  outgoing: { role: 'borrower', icon: 'paper-plane', leadsTo: 'Map' },
};

function UnsentRequest({ request }) {
  return (
    <Card>
      <ListRow
        picture={<Cover book={request} />}
        title={request.title}
        lines={[say('outbox.saved')]}
        pill={waitingPill()}
      />
    </Card>
  );
}

export default function RequestsScreen({ navigation, route }) {
  const unsent = useSelector((state) => state.outbox.waiting).filter((action) => !action.loanId);
  const query = useFresh(useLoansQuery());
  const side = route.params?.side === 'outgoing' ? 'outgoing' : 'incoming';
  const loansOn = (name) =>
    query.data?.loans.filter((loan) => loan.role === SIDES[name].role) ?? [];

  const choices = Object.keys(SIDES).map((value) => {
    const count = loansOn(value).filter(needsAttention).length;
    const name = say(`requests.${value}`);
    return { value, label: count ? say('requests.withCount', { name, count }) : name };
  });

  return (
    <Page title={say('requests.title')} query={query}>
      <View style={[COLUMN, { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md }]}>
        <Chips
          kind="segments"
          name={say('requests.title')}
          choices={choices}
          value={side}
          onChange={(value) => navigation.setParams({ side: value })}
        />
      </View>
      <Loaded query={query}>
        {() => (
          <PageList
            query={query}
            data={[...(side === 'outgoing' ? unsent : []), ...loansOn(side).sort(byUrgency)]}
            renderItem={({ item }) =>
              item.id ? (
                <LoanCard
                  loan={item}
                  onPress={() => navigation.navigate('LoanDetail', { loanId: item.id })}
                />
              ) : (
                <UnsentRequest request={item} />
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon={SIDES[side].icon}
                title={say(`requests.${side}.empty`)}
                text={say(`requests.${side}.emptyText`)}
                action={{
                  label: say(`requests.${side}.emptyAction`),
                  onPress: () => navigation.navigate(SIDES[side].leadsTo),
                }}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
