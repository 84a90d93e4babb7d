import { View } from 'react-native';
import Chips from '../components/Chips';
import EmptyState from '../components/EmptyState';
import Loaded from '../components/Loaded';
import LoanCard from '../components/LoanCard';
import Page from '../components/Page';
import { PageList } from '../components/PageBody';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { useLoansQuery } from '../store/server';
import { COLUMN, SPACE } from '../theme';
import { byUrgency, needsAttention } from '../utils/loanSteps';

const SIDES = {
  incoming: { role: 'lender', icon: 'mail-open', leadsTo: 'Scan' },
  outgoing: { role: 'borrower', icon: 'paper-plane', leadsTo: 'Map' },
};

export default function RequestsScreen({ navigation, route }) {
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
    <Page
      title={say('requests.title')}
      query={query}
      action={{ icon: 'refresh', name: say('common.refresh'), onPress: query.refetch }}
    >
      <View style={[COLUMN, { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md }]}>
        <Chips
          segments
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
            data={loansOn(side).sort(byUrgency)}
            renderItem={({ item: loan }) => (
              <LoanCard
                loan={loan}
                onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
              />
            )}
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
