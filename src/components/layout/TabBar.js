import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../ui/Text';
import { colors, radii, sizes } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function TabBar({ state, descriptors, navigation }) {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, Icon } = descriptors[route.key].options;
        const isActive = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            <View
              collapsable={false}
              style={[styles.disc, isActive && styles.activeDisc]}
            >
              <Icon
                size={20}
                color={isActive ? colors.onPrimary : colors.secondaryText}
              />
            </View>
            <Text variant="badge" tone={isActive ? 'primary' : 'neutral'}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flex: 1,
    maxWidth: sizes.maxContentWidth / 2,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  disc: { padding: 6, borderRadius: radii.pill },
  activeDisc: { backgroundColor: colors.primary },
});
