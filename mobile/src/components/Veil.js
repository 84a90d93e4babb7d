import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { themedStyles } from '../theme/usePalette';

/** The dark layer under a sheet or dialog. Its content scrolls clear of the keyboard. */
export default function Veil({ name, onClose = () => {}, animationType, style, children }) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      animationType={animationType}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.veil}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, style]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  veil: { flex: 1, backgroundColor: palette.veil },
  content: { flexGrow: 1 },
}));
