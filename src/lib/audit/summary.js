import { getAnswer, listAttachments } from './answer-pages';
import { formatNumber } from './format';
import { getChoice } from './item-state';

function summarizeEntries(entries) {
  const countsByLabel = new Map();
  let unansweredCount = 0;
  for (const { item, answer } of entries) {
    const choice = getChoice(item, answer);
    if (choice)
      countsByLabel.set(
        choice.label,
        (countsByLabel.get(choice.label) ?? 0) + 1,
      );
    else unansweredCount += 1;
  }
  const labelCounts = [...countsByLabel]
    .map(([label, count]) => ({ label, count }))
    .sort((left, right) => right.count - left.count);
  return unansweredCount > 0
    ? [...labelCounts, { label: 'Not answered', count: unansweredCount }]
    : labelCounts;
}

/** Counts per choice label, overall and per section, for Review and the report. */
export function summarizeAnswers({ checklist, answerPages }) {
  const entries = checklist.items.map((item, itemIndex) => ({
    item,
    answer: getAnswer(answerPages, itemIndex),
  }));
  const entriesBySection = checklist.sections.map(() => []);
  for (const entry of entries)
    entriesBySection[entry.item.sectionIndex].push(entry);
  const countItems = predicate =>
    entries.filter(({ answer }) => predicate(answer)).length;

  return {
    itemCount: entries.length,
    commentedItemCount: countItems(answer => answer.comment.trim() !== ''),
    photoItemCount: countItems(
      answer => listAttachments(answer, 'photo').length > 0,
    ),
    fileItemCount: countItems(
      answer => listAttachments(answer, 'file').length > 0,
    ),
    labelCounts: summarizeEntries(entries),
    sections: checklist.sections.map((section, sectionIndex) => ({
      ...section,
      labelCounts: summarizeEntries(entriesBySection[sectionIndex]),
    })),
  };
}

export function describeEvidenceCounts(summary) {
  return [
    `${formatNumber(summary.commentedItemCount)} with a comment`,
    `${formatNumber(summary.photoItemCount)} with photos`,
    `${formatNumber(summary.fileItemCount)} with files`,
  ].join(', ');
}
