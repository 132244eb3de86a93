import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView } from 'react-native';
import { SaveFailureBanner } from '../sync/SaveFailureBanner';
import { commonStyles } from '../ui/common-styles';
import { ErrorBoundary } from './ErrorBoundary';

/** Wraps every signed-in screen. */
export function ScreenFrame({ navigation, children }) {
  const headerHeight = useHeaderHeight();
  return (
    // Android draws edge to edge, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[commonStyles.fill, commonStyles.contentColumn]}
    >
      <SaveFailureBanner />
      <ErrorBoundary
        onReset={() => navigation.canGoBack() && navigation.goBack()}
      >
        {children}
      </ErrorBoundary>
    </KeyboardAvoidingView>
  );
}
