import { getAnswer, listAttachments } from '../audit/answer-pages';
import { formatBytes, formatCount } from '../audit/format';
import { getChoice, getItemState } from '../audit/item-state';
import { markup } from './markup';

const MAX_LINE_COUNT = 20;

/** Keeps the text's direction and, unless they could overflow a page, its lines. */
export function renderText(text) {
  const lines = text.trim().split(/\s*\n\s*/);
  const separator = lines.length > MAX_LINE_COUNT ? ' / ' : '\n';
  return markup`<div class="text" dir="auto">${lines.join(separator)}</div>`;
}

function renderEvidence(answer, thumbnails) {
  const photos = listAttachments(answer, 'photo');
  const shownPhotos = photos.filter(photo => thumbnails.has(photo.id));
  const omittedCount = photos.length - shownPhotos.length;
  return [
    answer.comment !== '' && renderText(answer.comment),
    shownPhotos.map(
      photo =>
        markup`<img class="photo" alt="Photo" src="data:image/jpeg;base64,${thumbnails.get(photo.id)}">`,
    ),
    omittedCount > 0 &&
      markup`<div class="note">${formatCount(omittedCount, 'photo')} kept with the audit, not shown here</div>`,
    listAttachments(answer, 'file').map(
      file =>
        markup`<div class="note">Attached file: <bdi>${file.name}</bdi> (${formatBytes(file.sizeBytes)})</div>`,
    ),
  ];
}

function renderClassification(item, answer) {
  const choice = getChoice(item, answer);
  if (!choice)
    return markup`<span class="note">Not answered${!item.mandatory && ' (optional)'}</span>`;
  return [
    renderText(choice.label),
    getItemState(item, answer) === 'needs_evidence' &&
      markup`<div class="warning">Needs evidence</div>`,
    answer.answeredBy === 'customer' &&
      markup`<div class="note">Answered by the customer</div>`,
  ];
}

/** Evidence gets a row of full width, where the longest comment fits a page. */
function renderItemRows({ item, itemIndex, answer, hasRefColumn, thumbnails }) {
  const hasEvidence =
    answer.comment.trim() !== '' || answer.attachments.length > 0;
  return [
    markup`<tr class="${hasEvidence && 'continued'}">
<td class="end note">${itemIndex + 1}</td>
<td>${renderText(item.title)}</td>
${hasRefColumn && markup`<td class="note">${item.ref}</td>`}
<td>${renderClassification(item, answer)}</td>
</tr>`,
    hasEvidence &&
      markup`<tr class="evidence"><td></td><td colspan="${hasRefColumn ? 3 : 2}">${renderEvidence(answer, thumbnails)}</td></tr>`,
  ];
}

export function renderItemTable({
  checklist: { items },
  answerPages,
  thumbnails,
}) {
  const hasRefColumn = items.some(item => item.ref);
  const rows = items.map((item, itemIndex) => {
    const answer = getAnswer(answerPages, itemIndex);
    const startsSection =
      items[itemIndex - 1]?.sectionIndex !== item.sectionIndex;
    return [
      startsSection &&
        markup`<tr class="section"><td colspan="${hasRefColumn ? 4 : 3}">${renderText(item.section)}</td></tr>`,
      renderItemRows({ item, itemIndex, answer, hasRefColumn, thumbnails }),
    ];
  });
  return markup`<table>
<thead><tr>
<th class="end" style="width:7.5%">No.</th>
<th>Item, comment and evidence</th>
${hasRefColumn && markup`<th style="width:23%">Reference</th>`}
<th style="width:${hasRefColumn ? 28 : 40}%">Classification</th>
</tr></thead>
<tbody>${rows}</tbody>
</table>`;
}
