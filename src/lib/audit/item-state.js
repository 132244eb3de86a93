import { listAttachments } from './answer-pages';
import { MIN_REQUIRED_COMMENT_LENGTH } from './limits';

export function getChoice(item, answer) {
  return item.choices[answer.choiceIndex] ?? null;
}

function countMissingCharacters(comment) {
  const characterCount = Array.from(comment.trim()).length;
  return Math.max(0, MIN_REQUIRED_COMMENT_LENGTH - characterCount);
}

export function getMissingEvidence(item, answer) {
  const choice = getChoice(item, answer);
  return {
    needsPhoto:
      Boolean(choice?.requiresPhoto) &&
      listAttachments(answer, 'photo').length === 0,
    missingCharacterCount: choice?.requiresComment
      ? countMissingCharacters(answer.comment)
      : 0,
  };
}

/** Returns 'unanswered', 'needs_evidence' or 'answered'. */
export function getItemState(item, answer) {
  if (answer.choiceIndex === null) return 'unanswered';
  const { needsPhoto, missingCharacterCount } = getMissingEvidence(
    item,
    answer,
  );
  return needsPhoto || missingCharacterCount > 0
    ? 'needs_evidence'
    : 'answered';
}
