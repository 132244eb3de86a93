import { AppHeader } from '../components/layout/AppHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export const SHARED_SCREEN_OPTIONS = {
  header: props => <AppHeader {...props} />,
};

export function renderScreenFrame({ navigation, children }) {
  return <ScreenFrame navigation={navigation}>{children}</ScreenFrame>;
}
