import { AUDIT_TYPE_LABELS, formatNumber } from '../../lib/audit/format';
import {
  BanIcon,
  CheckIcon,
  CircleAlertIcon,
  CircleCheckIcon,
  CloudCheckIcon,
  DownloadIcon,
  InboxIcon,
  PenLineIcon,
  PlayIcon,
  SmartphoneIcon,
  TriangleAlertIcon,
  UserRoundIcon,
  VideoIcon,
  WarehouseIcon,
  XIcon,
} from '../ui/icons';

export const TYPE_BADGES = {
  onsite: { label: AUDIT_TYPE_LABELS.onsite, icon: WarehouseIcon },
  remote: { label: AUDIT_TYPE_LABELS.remote, icon: VideoIcon },
  self: { label: AUDIT_TYPE_LABELS.self, icon: UserRoundIcon },
};

export const STATUS_BADGES = {
  assigned: { label: 'Assigned', icon: InboxIcon, tone: 'warning' },
  accepted: { label: 'Accepted', icon: CheckIcon, tone: 'info' },
  in_progress: { label: 'In progress', icon: PlayIcon, tone: 'primary' },
  signed: { label: 'Signed', icon: PenLineIcon, tone: 'success' },
  synced: { label: 'Synced', icon: CloudCheckIcon, tone: 'success' },
  declined: { label: 'Declined', icon: XIcon, tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: BanIcon, tone: 'error' },
  withdrawn: { label: 'Withdrawn', icon: BanIcon, tone: 'error' },
  invalid: { label: 'Cannot be read', icon: CircleAlertIcon, tone: 'error' },
};

export function describeDownloadProgress({ receivedCount, itemCount }) {
  return itemCount === null
    ? 'Downloading…'
    : `Downloading ${formatNumber(receivedCount)} of ${formatNumber(itemCount)} items`;
}

export function describeInvalidField({ invalidField }) {
  return `The field “${invalidField}” is missing or cannot be read. Ask your planner to correct it.`;
}

/** Returns null where the download state no longer matters. */
export function getDownloadBadge(view, download, isUrgent) {
  if (!view.isOpen || view.isStarted) return null;
  if (download && !download.error) {
    return {
      label: describeDownloadProgress(download),
      icon: DownloadIcon,
      tone: 'info',
    };
  }
  if (view.status === 'in_progress')
    return { label: 'On another phone', icon: SmartphoneIcon };
  if (view.downloadState === 'ready')
    return { label: 'Downloaded', icon: CircleCheckIcon, tone: 'success' };
  if (download)
    return { label: 'Download failed', icon: CircleAlertIcon, tone: 'error' };
  const label =
    view.downloadState === 'outdated'
      ? 'Needs a new download'
      : 'Not downloaded';
  return isUrgent
    ? {
        label: `Due: ${label.toLowerCase()}`,
        icon: TriangleAlertIcon,
        tone: 'error',
      }
    : { label, icon: DownloadIcon };
}
