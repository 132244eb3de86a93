import { CircleCheckIcon, CircleIcon, TriangleAlertIcon } from '../ui/icons';

export const ITEM_STATES = {
  unanswered: { label: 'Unanswered', icon: CircleIcon, tone: 'neutral' },
  needs_evidence: {
    label: 'Needs evidence',
    icon: TriangleAlertIcon,
    tone: 'warning',
  },
  answered: { label: 'Answered', icon: CircleCheckIcon, tone: 'success' },
};
