import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLUMN, CORNER, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import Notice from './Notice';

function ToastBody({ type, text1, isVisible }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Notice tone={type} text={isVisible && text1} />
    </View>
  );
}

const drawToast = (toast) => <ToastBody {...toast} />;
const KINDS = { success: drawToast, error: drawToast };

export const announceSuccess = (text1) =>
  Toast.show({ type: 'success', text1, visibilityTime: 3000 });
export const announceProblem = (text1) =>
  Toast.show({ type: 'error', text1, visibilityTime: 7000 });

export default function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={KINDS} topOffset={top + SPACE.sm} />;
}

const useStyles = themedStyles((palette) => ({
  toast: { ...COLUMN, width: '92%', borderRadius: CORNER.control, backgroundColor: palette.card },
}));
