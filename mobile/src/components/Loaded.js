import { ActivityIndicator, StyleSheet } from 'react-native';
import { say } from '../i18n';
import { SPACE } from '../theme';
import { usePalette } from '../theme/usePalette';
import EmptyState from './EmptyState';

export function Spinner({ name = say('common.loading') }) {
  const { accent } = usePalette();
  return <ActivityIndicator size="large" color={accent} aria-label={name} style={styles.spinner} />;
}

/** Calls `children` with a query's data, and until then shows that it is loading or has failed. */
export default function Loaded({ query: { currentData, error, isFetching, refetch }, children }) {
  if (currentData && error?.code !== 'notFound') return children(currentData);
  if (!error || isFetching) return <Spinner />;

  return (
    <EmptyState
      icon={error.code === 'unreachable' ? 'cloud-offline' : 'alert-circle'}
      tone="warning"
      title={say('problem.notLoaded')}
      text={error.message}
      action={{ label: say('common.retry'), onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xxl } });
