import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../error-messages';
import { Banner } from '../ui/Banner';
import { CircleAlertIcon, CircleCheckIcon } from '../ui/icons';

const HEADER_CLEARANCE = 64;

const TOAST_ICONS = { success: CircleCheckIcon, error: CircleAlertIcon };

function renderToast({ type, text1, isVisible }) {
  return (
    isVisible && (
      <Banner
        tone={type}
        icon={TOAST_ICONS[type]}
        title={text1}
        style={styles.toast}
      />
    )
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function showSuccessToast(message) {
  Toast.show({ type: 'success', text1: message });
}

export function showErrorToast(error) {
  Toast.show({ type: 'error', text1: getErrorMessage(error) });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_CLEARANCE}
      visibilityTime={6000}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    boxShadow: '0 4px 12px rgba(15, 23, 42, 0.2)',
  },
});
