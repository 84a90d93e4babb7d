import { CENTRED } from '../theme';
import Control from './Control';
import Icon from './Icon';

export default function IconButton({ icon, ...control }) {
  return (
    <Control style={CENTRED} {...control}>
      <Icon name={icon} size={24} />
    </Control>
  );
}
