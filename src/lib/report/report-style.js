/** A4, in points. */
export const REPORT_PAGE = { width: 595, height: 842, margin: 36 };

export const REPORT_CSS = `
@page { size: A4; margin: ${REPORT_PAGE.margin}pt; @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt sans-serif; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; padding: 0 1px; color: #0F172A; font: 10pt/1.35 Helvetica, Roboto, Arial, sans-serif; }
h1 { margin: 0; color: #5B45E0; font-size: 17pt; }
table { width: 100%; margin-bottom: 12pt; border-collapse: collapse; table-layout: fixed; }
thead { display: table-header-group; }
tr, .keep-together { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 3pt 6pt; border: 1px solid #CBD5E1; text-align: start; vertical-align: top; overflow-wrap: anywhere; }
th, .band td { background: #EEF2FF; }
.band td { padding: 10pt; border: 0; vertical-align: middle; }
.heading { color: #5B45E0; font-size: 11pt; }
.section, .continued { break-after: avoid; page-break-after: avoid; }
.section td { background: #F7F9FF; font-weight: bold; }
.continued td { border-bottom: 0; }
.evidence td { padding-top: 0; border-top: 0; color: #475569; }
.end { text-align: end; }
.text { white-space: pre-line; }
.note { color: #475569; font-size: 8.5pt; }
.warning { color: #92400E; font-weight: bold; }
.hash { font: 9pt/1.4 Menlo, Consolas, monospace; }
.photo { width: 88pt; height: 66pt; margin: 3pt 3pt 0 0; object-fit: contain; background: #F1F5F9; vertical-align: top; }
.signature { display: block; width: 180pt; height: 78pt; }
`;
