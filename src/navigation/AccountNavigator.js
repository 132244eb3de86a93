import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { TakeBackButton } from '../components/account/TakeBackButton';
import { useSyncOnForeground } from '../components/hooks/useSyncOnForeground';
import { withLoadedWork } from '../components/layout/withLoadedWork';
import { colors } from '../components/ui/theme';
import { AccountContext, useAuditView } from '../contexts/account-context';
import { AuditDetailScreen } from '../screens/main/AuditDetailScreen';
import { ItemListScreen } from '../screens/main/ItemListScreen';
import { ItemScreen } from '../screens/main/ItemScreen';
import { ReportScreen } from '../screens/main/ReportScreen';
import { ReviewScreen } from '../screens/main/ReviewScreen';
import { ScannerScreen } from '../screens/main/ScannerScreen';
import { renderScreenFrame, SHARED_SCREEN_OPTIONS } from './navigator-options';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};

function ClientName({ route }) {
  return useAuditView(route.params.auditId)?.audit.clientName;
}

const STACK_OPTIONS = { ...SHARED_SCREEN_OPTIONS, Subtitle: ClientName };

// All that a customer can reach during a self-audit. Item and Scanner alternate
// for every unit, so they open without a transition.
const WALK_SCREENS = [
  {
    name: 'ItemList',
    component: withLoadedWork(ItemListScreen),
    options: { title: 'Items', Action: TakeBackButton },
  },
  {
    name: 'Item',
    component: withLoadedWork(ItemScreen),
    options: { title: 'Item', animation: 'none' },
  },
  {
    name: 'Scanner',
    component: withLoadedWork(ScannerScreen),
    options: { title: 'Scan', animation: 'none' },
  },
  // The back swipe would take strokes away from the signature pads.
  {
    name: 'Review',
    component: withLoadedWork(ReviewScreen),
    options: { title: 'Review and sign', gestureEnabled: false },
  },
];

const ALL_SCREENS = [
  {
    name: 'Tabs',
    component: TabNavigator,
    options: { headerShown: false },
    layout: ({ children }) => children,
  },
  {
    name: 'AuditDetail',
    component: AuditDetailScreen,
    options: { title: 'Audit', Subtitle: null },
  },
  ...WALK_SCREENS,
  {
    name: 'Report',
    component: withLoadedWork(ReportScreen),
    options: { title: 'Report' },
  },
];

/** Opens inside an audit after a hand-over, a take-back or an interrupted photo. */
function buildInitialState({ handover, returnedAuditId }, interruptedCapture) {
  const auditId =
    handover?.auditId ?? interruptedCapture?.auditId ?? returnedAuditId;
  const routes = handover ? [] : [{ name: 'Tabs' }];
  if (auditId) routes.push({ name: 'ItemList', params: { auditId } });
  if (interruptedCapture?.auditId === auditId) {
    routes.push({
      name: 'Item',
      params: { ...interruptedCapture, origin: 'list' },
    });
  }
  return { routes };
}

export function AccountNavigator({ account }) {
  const handoverState = useStore(account.handoverStore);
  const isCustomerMode = handoverState.handover !== null;
  useSyncOnForeground(account);
  return (
    <AccountContext value={account}>
      <NavigationContainer
        key={isCustomerMode ? 'customer' : 'auditor'}
        theme={THEME}
        documentTitle={{ enabled: false }}
        initialState={buildInitialState(
          handoverState,
          account.interruptedCapture,
        )}
      >
        <Stack.Navigator
          screenOptions={STACK_OPTIONS}
          screenLayout={renderScreenFrame}
        >
          {(isCustomerMode ? WALK_SCREENS : ALL_SCREENS).map(screen => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>
  );
}
