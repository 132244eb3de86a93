import { useDeferredValue, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAccount } from '../../contexts/account-context';
import { useWork } from '../../contexts/work-context';
import { getAnswer } from '../../lib/audit/answer-pages';
import { getMissingEvidence } from '../../lib/audit/item-state';
import { EvidenceSection } from '../evidence/EvidenceSection';
import { useEvidenceActions } from '../evidence/useEvidenceActions';
import { useGuardedEdit } from '../hooks/useGuardedEdit';
import { AnswerActions } from './AnswerActions';
import { ChoiceList } from './ChoiceList';
import { CommentField } from './CommentField';
import { MissingEvidence } from './MissingEvidence';

export function AnswerForm({
  view: { id: auditId, isEditable },
  item,
  itemIndex,
}) {
  const { haptics } = useAccount().services;
  const answer = useWork(state => getAnswer(state.answerPages, itemIndex));
  // Deferred, so the tapped choice is painted before the buttons under it.
  const canUndo = useDeferredValue(
    useWork(state => state.undoEntry?.itemIndex === itemIndex),
  );
  const canClear = useDeferredValue(answer.choiceIndex !== null);
  const commentRef = useRef(null);
  const runEdit = useGuardedEdit(auditId);
  const evidenceActions = useEvidenceActions(runEdit, itemIndex);

  const selectChoice = useLatestCallback(choiceIndex =>
    runEdit(work => {
      work.selectChoice(itemIndex, choiceIndex);
      haptics.playTick();
    }),
  );
  const clearChoice = useLatestCallback(() =>
    runEdit(work => work.clearChoice(itemIndex)),
  );
  const undoLastChange = useLatestCallback(() =>
    runEdit(work => work.undoLastChange(itemIndex)),
  );
  const setComment = useLatestCallback(text =>
    runEdit(work => work.setComment(itemIndex, text)),
  );

  return (
    <>
      <ChoiceList
        item={item}
        selectedIndex={answer.choiceIndex}
        disabled={!isEditable}
        onSelect={selectChoice}
        selectionFooter={
          isEditable && (
            <MissingEvidence
              {...getMissingEvidence(item, answer)}
              onAddPhoto={evidenceActions.onTakePhoto}
              onAddComment={() => commentRef.current.focus()}
            />
          )
        }
      />
      {isEditable && (
        <AnswerActions
          canClear={canClear}
          canUndo={canUndo}
          onClear={clearChoice}
          onUndo={undoLastChange}
        />
      )}
      {/* A new input per item: the keyboard's pending word must not carry over. */}
      <CommentField
        key={item.id}
        ref={commentRef}
        comment={answer.comment}
        isEditable={isEditable}
        onChangeText={setComment}
      />
      <EvidenceSection
        auditId={auditId}
        attachments={answer.attachments}
        isEditable={isEditable}
        {...evidenceActions}
      />
    </>
  );
}
