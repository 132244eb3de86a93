import {
  AUDIT_TYPE_LABELS,
  formatCount,
  formatDistance,
  formatGeoStamp,
  formatNumber,
  formatTimeWithOffset,
  SIGNER_LABELS,
} from '../audit/format';
import { getOffSiteDistance } from '../audit/geo';
import {
  buildSignatureSvg,
  SIGNER_ROLES,
  SIGNING_STATEMENT,
} from '../audit/signature';
import { describeEvidenceCounts, summarizeAnswers } from '../audit/summary';
import { markup } from './markup';
import { renderItemTable, renderText } from './report-items';
import { REPORT_CSS } from './report-style';

function renderFact(label, text) {
  return markup`<td><div class="note">${label}</div>${renderText(text)}</td>`;
}

function renderDetails({ audit, localAudit }) {
  const { startedAt, signedAt } = localAudit;
  const status = signedAt
    ? markup`<b>Signed</b>`
    : markup`<span class="warning">DRAFT, NOT SIGNED</span>`;
  return markup`<table class="band"><tbody><tr>
<td><h1>Stock audit report</h1></td><td class="end">${status}<div class="note">Made with Stockwalk</div></td>
</tr></tbody></table>
<table><tbody>
<tr>
${renderFact('Client', audit.clientName)}
${renderFact('Site', audit.siteAddress ?? 'No site address')}
${renderFact('Audit type', AUDIT_TYPE_LABELS[audit.type])}
</tr><tr>
${renderFact('Scheduled start', formatTimeWithOffset(audit.scheduledStart))}
${renderFact('Scheduled end', formatTimeWithOffset(audit.scheduledEnd))}
${renderFact('Template version', String(audit.templateVersion))}
</tr><tr>
${renderFact('Started', formatTimeWithOffset(startedAt))}
${renderFact('Signed', signedAt ? formatTimeWithOffset(signedAt) : 'Not signed')}
${renderFact('Audit reference', audit.id)}
</tr>
</tbody></table>`;
}

function renderCountCells({ label, count }) {
  return markup`<td>${renderText(label)}</td><td class="end">${formatNumber(count)}</td>`;
}

function renderSummary(summary) {
  return markup`<table>
<colgroup><col><col style="width:12%"></colgroup>
<thead><tr><th class="heading">Summary</th><th class="end">Items</th></tr></thead>
<tbody>
${summary.labelCounts.map(labelCount => markup`<tr>${renderCountCells(labelCount)}</tr>`)}
<tr><td colspan="2"><b>${formatCount(summary.itemCount, 'item')}</b>: ${describeEvidenceCounts(summary)}</td></tr>
</tbody></table>`;
}

function renderSectionSummary({ sections }) {
  const rows = sections.map(section =>
    section.labelCounts.map(
      labelCount =>
        markup`<tr><td>${renderText(section.name)}</td>${renderCountCells(labelCount)}</tr>`,
    ),
  );
  return markup`<table>
<colgroup><col style="width:37.5%"><col><col style="width:12%"></colgroup>
<thead><tr><th class="heading">By section</th><th>Classification</th><th class="end">Items</th></tr></thead>
<tbody>${rows}</tbody></table>`;
}

function renderLocations({ audit, localAudit }) {
  const describeStamp = stamp =>
    stamp
      ? `${formatGeoStamp(stamp)}\n${formatTimeWithOffset(stamp.takenAt)}`
      : 'Not recorded';
  const distanceM = getOffSiteDistance(audit, localAudit.signStamp);
  return markup`<table class="keep-together">
<thead><tr><th class="heading" colspan="2">${audit.type === 'remote' ? 'Location of the auditor' : 'Location'}</th></tr></thead>
<tbody><tr>
${renderFact('At start', describeStamp(localAudit.startStamp))}
${renderFact('At signing', describeStamp(localAudit.signStamp))}
</tr>
${distanceM !== null && markup`<tr><td class="warning" colspan="2">Signed ${formatDistance(distanceM)} from the site.</td></tr>`}
</tbody></table>`;
}

function renderSignature(role, { pathData, printedName, signedAt }) {
  const imageUri = `data:image/svg+xml,${encodeURIComponent(buildSignatureSvg(pathData))}`;
  return markup`<td><div class="note">${SIGNER_LABELS[role]}</div>
<img class="signature" alt="Signature" src="${imageUri}">
${renderText(printedName)}<div class="note">${formatTimeWithOffset(signedAt)}</div></td>`;
}

function renderSignatures({ localAudit, sha256 }) {
  return markup`<table class="keep-together">
<thead><tr><th class="heading" colspan="2">Signatures</th></tr></thead>
<tbody>
<tr><td colspan="2">${SIGNING_STATEMENT}</td></tr>
<tr>${SIGNER_ROLES.map(role => renderSignature(role, localAudit.signatures[role]))}</tr>
<tr><td colspan="2"><div class="note">SHA-256 of the signed content</div><div class="hash">${sha256}</div></td></tr>
</tbody></table>`;
}

/**
 * `report` holds `audit`, `localAudit`, `checklist`, `answerPages`,
 * `thumbnails` and `sha256`. An unsigned audit gives a draft.
 */
export function buildReportHtml(report) {
  const summary = summarizeAnswers(report);
  const body = [
    renderDetails(report),
    renderSummary(summary),
    summary.sections.length > 1 && renderSectionSummary(summary),
    renderItemTable(report),
    renderLocations(report),
    report.localAudit.signedAt && renderSignatures(report),
  ];
  const title = markup`<title>Stock audit report: ${report.audit.clientName}</title>`;
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">${title.html}
<style>${REPORT_CSS}</style></head><body>${markup`${body}`.html}</body></html>`;
}
