import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { matchesAllWords } from './text';

export const PLANNING_FILTERS = [
  'all',
  'assigned',
  'accepted',
  'in_progress',
  'done',
];

// Finished audits of past days come last, so they never push today down.
const GROUP_ORDER = [
  'active',
  'attention',
  'overdue',
  'invalid',
  'upcoming',
  'past',
];

function getFilter(view) {
  if (view.isOpen) return view.status;
  return view.status === 'invalid' ? null : 'done';
}

export function countByFilter(views) {
  const counts = Object.fromEntries(
    PLANNING_FILTERS.map(filter => [filter, 0]),
  );
  for (const view of views) {
    const filter = getFilter(view);
    if (filter) counts[filter] += 1;
  }
  return { ...counts, all: views.length };
}

export function filterAudits(views, filter) {
  return filter === 'all'
    ? views
    : views.filter(view => getFilter(view) === filter);
}

export function searchAudits(views, query) {
  if (query === '') return views;
  return views.filter(({ audit }) =>
    matchesAllWords(
      `${audit.clientName ?? ''} ${audit.siteAddress ?? ''}`,
      query,
    ),
  );
}

/** `today` is the start of the phone's local day, in epoch milliseconds. */
function getGroup(view, today) {
  if (view.status === 'invalid') return { kind: 'invalid' };
  if (view.conflict && view.isStarted) return { kind: 'attention' };
  if (view.status === 'in_progress') return { kind: 'active' };

  const { scheduledStart, scheduledEnd } = view.audit;
  const day = startOfDay(scheduledStart).getTime();
  const isOver = day < today && scheduledEnd <= today;
  if (isOver) return view.isOpen ? { kind: 'overdue' } : { kind: 'past', day };
  // An audit that spans days stays under Today until it ends.
  return { kind: 'upcoming', day: Math.max(day, today) };
}

function compareEntries(left, right) {
  const { kind } = left.group;
  if (kind !== right.group.kind) {
    return GROUP_ORDER.indexOf(kind) - GROUP_ORDER.indexOf(right.group.kind);
  }
  if (kind === 'invalid') return 0;
  const startDifference =
    left.view.audit.scheduledStart - right.view.audit.scheduledStart;
  if (kind === 'past') return -startDifference;
  const isSameDay = left.group.day === right.group.day;
  if (isSameDay && left.view.isOpen !== right.view.isOpen)
    return left.view.isOpen ? -1 : 1;
  return startDifference;
}

/** Returns list rows: `{ key, group }` for a header, `{ key, view }` for an audit. */
export function buildPlanningRows(views, today) {
  const entries = views
    .map(view => ({ view, group: getGroup(view, today) }))
    .sort(compareEntries);
  const rows = [];
  let currentGroupKey = null;
  for (const { view, group } of entries) {
    const groupKey = `${group.kind}/${group.day}`;
    if (groupKey !== currentGroupKey) rows.push({ key: groupKey, group });
    currentGroupKey = groupKey;
    rows.push({ key: view.id, view });
  }
  return rows;
}

function needsDownload(view) {
  return view.status === 'accepted' && view.downloadState !== 'ready';
}

/** True for an audit that is due by the end of tomorrow and not on the phone. */
export function isDownloadUrgent(view, today) {
  return (
    ['assigned', 'accepted'].includes(view.status) &&
    view.downloadState !== 'ready' &&
    view.audit.scheduledStart < addDays(today, 2).getTime()
  );
}

export function getReadiness(views) {
  const acceptedViews = views.filter(view => view.status === 'accepted');
  const missingAuditIds = acceptedViews
    .filter(needsDownload)
    .sort(
      (left, right) => left.audit.scheduledStart - right.audit.scheduledStart,
    )
    .map(view => view.id);
  return {
    acceptedCount: acceptedViews.length,
    readyCount: acceptedViews.length - missingAuditIds.length,
    missingAuditIds,
  };
}
