import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { say } from '../i18n';
import { dismissConflict } from '../store/outbox';
import { useLoansQuery } from '../store/server';
import { COLUMN, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import Button from './Button';
import Control from './Control';
import Notice from './Notice';
import Words from './Words';

export function ConnectionBanner({ query }) {
  const styles = useStyles();
  const isOnline = useSelector((state) => state.server.config.online);
  const isStale = query?.currentData && query.error && query.error.code !== 'notFound';
  if (isOnline && !isStale) return null;

  return (
    <Words role="status" kind="badge" tone="warning" centred style={[styles.strip, styles.warning]}>
      {say(isOnline ? 'banner.stale' : 'banner.offline')}
    </Words>
  );
}

export function OverdueBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const overdue = useLoansQuery().data?.loans.filter((loan) => loan.overdue) ?? [];
  if (!overdue.length) return null;

  const [{ id: loanId, title }] = overdue;
  return (
    <Control
      namedByItsText
      style={[styles.strip, styles.error]}
      onPress={() => navigation.navigate('LoanDetail', { loanId })}
    >
      <Words kind="badge" tone="error" centred numberOfLines={2}>
        {say('banner.overdue', { count: overdue.length, title })}
      </Words>
    </Control>
  );
}

/** Stays until it is read, since the family believed that the action had worked. */
export function ConflictBanner() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const conflict = useSelector((state) => state.outbox.conflicts[0]);
  if (!conflict) return null;

  return (
    <View style={styles.conflict}>
      <Notice text={say('outbox.conflict', conflict)}>
        <Button
          kind="quiet"
          label={say('outbox.dismiss')}
          onPress={() => dispatch(dismissConflict(conflict.key))}
        />
      </Notice>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { padding: SPACE.sm, marginBottom: SPACE.sm },
  warning: { backgroundColor: palette.tones.warning.tint },
  error: { backgroundColor: palette.tones.error.tint },
  conflict: { ...COLUMN, paddingHorizontal: SPACE.lg, marginBottom: SPACE.sm },
}));
