import { Platform, StyleSheet } from 'react-native';
import { useAccount } from '../../contexts/account-context';
import { hasSiteCoordinates } from '../../lib/audit/geo';
import { buildMapUrl, splitLinks } from '../../lib/audit/links';
import { showErrorToast } from '../layout/ToastHost';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { NavigationIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { SitePin } from './SitePin';

function MeetingInfo({ text, onOpenUrl }) {
  return (
    <Fact label="Meeting">
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            tone="primary"
            style={styles.link}
            onPress={() => onOpenUrl(part.text)}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Fact>
  );
}

export function VenueCard({ audit }) {
  const { linking } = useAccount().services;
  const openUrl = url =>
    linking.openURL(url).catch(() => showErrorToast({ code: 'link_failed' }));
  const isRemote = audit.type === 'remote';
  const mapUrl = isRemote ? null : buildMapUrl(audit, Platform.OS);
  return (
    <Card title="Where">
      {isRemote && (
        <MeetingInfo
          text={audit.remoteInfo ?? 'No meeting details yet'}
          onOpenUrl={openUrl}
        />
      )}
      {(!isRemote || audit.siteAddress) && (
        <Fact label="Address">{audit.siteAddress ?? 'No site address'}</Fact>
      )}
      {audit.type === 'onsite' && hasSiteCoordinates(audit) && (
        <SitePin lat={audit.siteLat} lng={audit.siteLng} />
      )}
      {mapUrl && (
        <Button
          variant="secondary"
          icon={NavigationIcon}
          label="Open in maps"
          onPress={() => openUrl(mapUrl)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
