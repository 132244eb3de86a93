import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView, View } from 'react-native';
import { SaveFailureBanner } from '../sync/SaveFailureBanner';
import { commonStyles } from '../ui/common-styles';
import { ErrorBoundary } from './ErrorBoundary';

/**
 * Wraps every signed-in screen. Android draws edge to edge, so it needs the
 * keyboard padding as iOS does.
 */
export function ScreenFrame({ navigation, children }) {
  const headerHeight = useHeaderHeight();
  return (
    // The native stack lays the header out as a sibling of the screen. Without
    // this parent, the keyboard padding would count the header twice.
    <View style={[commonStyles.fill, commonStyles.contentColumn]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={commonStyles.fill}
      >
        <SaveFailureBanner />
        <ErrorBoundary
          onReset={() => navigation.canGoBack() && navigation.goBack()}
        >
          {children}
        </ErrorBoundary>
      </KeyboardAvoidingView>
    </View>
  );
}
