import { getAnswer } from './answer-pages';
import { getChoice, getItemState } from './item-state';

function addToCounts(progress, item, answer, increment) {
  const itemState = getItemState(item, answer);
  progress.stateCounts[itemState] += increment;
  if (itemState === 'unanswered') {
    if (item.mandatory) progress.mandatoryUnansweredCount += increment;
    return;
  }
  if (itemState === 'answered') {
    progress.sectionAnsweredCounts[item.sectionIndex] += increment;
  }
  const { label } = getChoice(item, answer);
  const labelCount = (progress.labelCounts.get(label) ?? 0) + increment;
  if (labelCount === 0) progress.labelCounts.delete(label);
  else progress.labelCounts.set(label, labelCount);
}

/** Counts every item. Runs once, when an audit is opened. */
export function countProgress(checklist, answerPages) {
  const progress = {
    stateCounts: { unanswered: 0, needs_evidence: 0, answered: 0 },
    mandatoryUnansweredCount: 0,
    sectionAnsweredCounts: checklist.sections.map(() => 0),
    labelCounts: new Map(),
  };
  checklist.items.forEach((item, itemIndex) =>
    addToCounts(progress, item, getAnswer(answerPages, itemIndex), 1),
  );
  return progress;
}

/** Applies one edit to the counts without visiting the other items. */
export function updateProgress(progress, item, previousAnswer, answer) {
  const isUnchanged =
    previousAnswer.choiceIndex === answer.choiceIndex &&
    getItemState(item, previousAnswer) === getItemState(item, answer);
  if (isUnchanged) return progress;

  const updatedProgress = {
    ...progress,
    stateCounts: { ...progress.stateCounts },
    sectionAnsweredCounts: progress.sectionAnsweredCounts.slice(),
    labelCounts: new Map(progress.labelCounts),
  };
  addToCounts(updatedProgress, item, answer, 1);
  addToCounts(updatedProgress, item, previousAnswer, -1);
  return updatedProgress;
}

export function countBlockingItems(progress) {
  return (
    progress.mandatoryUnansweredCount + progress.stateCounts.needs_evidence
  );
}

export function canFinish(progress) {
  return countBlockingItems(progress) === 0;
}
