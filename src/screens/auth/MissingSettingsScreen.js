import { FullScreenMessage } from '../../components/layout/FullScreenMessage';
import { commonStyles } from '../../components/ui/common-styles';
import { Text } from '../../components/ui/Text';

export function MissingSettingsScreen({ names }) {
  return (
    <FullScreenMessage
      title="Stockwalk is not set up"
      message="This build was made without its Firebase settings. Set these variables and build it again:"
    >
      {names.map(name => (
        <Text
          key={name}
          variant="label"
          selectable
          style={commonStyles.centeredText}
        >
          {name}
        </Text>
      ))}
    </FullScreenMessage>
  );
}
