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

export function renderItemTable({ checklist, answerPages, thumbnails }) {
  const rows = checklist.items.map((item, itemIndex) => {
    const answer = getAnswer(answerPages, itemIndex);
    const startsSection =
      checklist.items[itemIndex - 1]?.sectionIndex !== item.sectionIndex;
    return [
      startsSection &&
        markup`<tr class="section"><td colspan="4">${renderText(item.section)}</td></tr>`,
      markup`<tr>
<td class="end note">${itemIndex + 1}</td>
<td>${renderText(item.title)}${item.ref && markup`<div class="note">${item.ref}</div>`}</td>
<td>${renderClassification(item, answer)}</td>
<td>${renderEvidence(answer, thumbnails)}</td>
</tr>`,
    ];
  });
  return markup`<table>
<colgroup><col style="width:7.5%"><col style="width:30%"><col style="width:21.5%"><col></colgroup>
<thead><tr><th class="end">No.</th><th>Item</th><th>Classification</th><th>Comment and evidence</th></tr></thead>
<tbody>${rows}</tbody>
</table>`;
}
