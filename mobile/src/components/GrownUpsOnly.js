import { useSelector } from 'react-redux';
import { useGrownUp } from '../context/grownUp';
import { say } from '../i18n';
import { isGrownUpPresent } from '../store/parentPin';
import EmptyState from './EmptyState';

export default function GrownUpsOnly({ children }) {
  const isGrownUp = useGrownUp();
  if (useSelector(isGrownUpPresent)) return children;
  return (
    <EmptyState
      icon="lock-closed"
      title={say('pin.gate')}
      text={say('pin.gateText')}
      action={{ label: say('pin.enter'), onPress: isGrownUp }}
    />
  );
}
