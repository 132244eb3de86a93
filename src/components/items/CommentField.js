import { memo } from 'react';
import { formatNumber } from '../../lib/audit/format';
import { MAX_COMMENT_LENGTH } from '../../lib/audit/limits';
import { TextField } from '../ui/TextField';

const FORMATTED_LIMIT = formatNumber(MAX_COMMENT_LENGTH);

export const CommentField = memo(function CommentField({
  ref,
  comment,
  isEditable,
  onChangeText,
}) {
  return (
    <TextField
      ref={ref}
      testID="comment"
      label="Comment"
      multiline
      value={comment}
      readOnly={!isEditable}
      maxLength={MAX_COMMENT_LENGTH}
      hint={`${formatNumber(comment.length)} / ${FORMATTED_LIMIT}`}
      error={
        isEditable &&
        comment.length >= MAX_COMMENT_LENGTH &&
        `Limit reached: text past ${FORMATTED_LIMIT} characters is not kept.`
      }
      onChangeText={onChangeText}
    />
  );
});
