import { ActivityIndicator, View } from 'react-native';
import { formatDistance, formatGeoStamp } from '../../lib/audit/format';
import { getOffSiteDistance } from '../../lib/audit/geo';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { commonStyles } from '../ui/common-styles';
import { MapPinIcon, MapPinOffIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { colors } from '../ui/theme';

export function LocationCard({ audit, signStamp }) {
  const distanceM = getOffSiteDistance(audit, signStamp);
  const isUnavailable = signStamp?.source === 'unavailable';
  const Icon = isUnavailable ? MapPinOffIcon : MapPinIcon;
  return (
    <Card title="Location">
      <View style={commonStyles.row}>
        {signStamp ? (
          <Icon size={20} color={colors.primary} />
        ) : (
          <ActivityIndicator color={colors.primary} aria-hidden />
        )}
        <Text style={commonStyles.fill}>
          {signStamp ? formatGeoStamp(signStamp) : 'Finding your location…'}
        </Text>
      </View>
      {isUnavailable && (
        <Text variant="caption">
          You can still sign. The report will say that there was no location.
        </Text>
      )}
      {distanceM !== null && (
        <Banner
          title={`You are ${formatDistance(distanceM)} from the site`}
          message="You can still sign. The report will show the distance."
        />
      )}
    </Card>
  );
}
