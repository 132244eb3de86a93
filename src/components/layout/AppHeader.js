import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from '../ui/common-styles';
import { IconButton } from '../ui/IconButton';
import { ArrowLeftIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { colors, spacing } from '../ui/theme';

/** `options.Subtitle` and `options.Action` are components that get the route. */
export function AppHeader({ navigation, route, options, back }) {
  const { title, Subtitle, Action } = options;
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[commonStyles.contentColumn, styles.row]}>
        {back && (
          <IconButton
            testID={isFocused ? 'back' : undefined}
            icon={ArrowLeftIcon}
            label="Back"
            color={colors.text}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[commonStyles.fill, !back && styles.leadingTitle]}>
          <Text variant={back ? 'heading' : 'title'} role="heading">
            {title}
          </Text>
          {Subtitle && (
            <Text variant="caption" numberOfLines={1}>
              <Subtitle route={route} />
            </Text>
          )}
        </View>
        {Action && <Action route={route} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.tiny,
  },
  leadingTitle: { paddingStart: spacing.medium },
});
