import pTimeout from 'p-timeout';
import { runWithErrorCode } from '../../errors';
import { buildReportFileName } from '../../report/file-name';
import { buildReportHtml } from '../../report/report-html';
import { REPORT_PAGE } from '../../report/report-style';
import { buildSignedContent } from '../../report/signed-content';
import { loadThumbnails } from '../../report/thumbnails';

// The platform's printer can hang when memory runs out.
const PRINT_TIMEOUT_MS = 180000;

export function createReportSlice({
  account,
  auditId,
  snapshotId,
  set,
  get,
  getView,
  updateLocalAudit,
}) {
  const { storage } = account;
  const { crypto, files, printer, sharing } = account.services;

  /** A null `sha256` prints an unsigned draft. Resolves with the local path. */
  async function printReport(reportId, sha256) {
    const { checklist, answerPages } = get();
    const { audit, localAudit } = getView();
    const thumbnails = await loadThumbnails(answerPages, files.readBase64);
    const html = buildReportHtml({
      audit,
      localAudit,
      checklist,
      answerPages,
      thumbnails,
      sha256,
    });
    const pdfUri = await pTimeout(printer.printToFile(html, REPORT_PAGE), {
      milliseconds: PRINT_TIMEOUT_MS,
    });
    const localPath = storage.paths.getReportPath(
      snapshotId,
      reportId,
      buildReportFileName(audit, localAudit),
    );
    await files.moveIn(pdfUri, localPath);
    return localPath;
  }

  async function buildReport() {
    await get().load();
    // The locked audit is stored before a PDF can claim that it was signed.
    await storage.flush();
    const id = crypto.createUuid();
    const sha256 = await get().hashSignedContent();
    const localPath = await printReport(id, sha256);
    const bytes = await files.readBytes(localPath);
    return {
      id,
      localPath,
      sha256,
      fileSha256: await crypto.hashBytes(bytes),
      sizeBytes: bytes.length,
      createdAt: Date.now(),
      remoteKey: null,
      isRecordSent: false,
    };
  }

  async function sharePdf(localPath) {
    await runWithErrorCode('share_failed', async () =>
      sharing.sharePdf(await files.getUri(localPath)),
    );
  }

  return {
    isCreatingReport: false,
    reportError: null,

    hashSignedContent() {
      const { checklist, answerPages } = get();
      return crypto.hashText(
        buildSignedContent({
          localAudit: getView().localAudit,
          checklist,
          answerPages,
        }),
      );
    },

    /** Never rejects, and never replaces a finished report. */
    async createReport() {
      if (get().isCreatingReport || getView().localAudit.report) return;
      set({ isCreatingReport: true, reportError: null });
      try {
        updateLocalAudit({
          report: await runWithErrorCode('print_failed', buildReport),
        });
      } catch (reportError) {
        set({ reportError });
      }
      set({ isCreatingReport: false });
      account.uploader.uploadNow(auditId);
    },

    async shareReport() {
      // A report that is not stored yet would be printed again after a crash.
      await storage.flush();
      await sharePdf(getView().localAudit.report.localPath);
    },

    async shareDraft() {
      await get().load();
      await sharePdf(
        await runWithErrorCode('print_failed', () =>
          printReport('draft', null),
        ),
      );
    },
  };
}
