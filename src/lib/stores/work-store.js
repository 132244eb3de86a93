import { createStore } from 'zustand/vanilla';
import {
  findLastEdit,
  getPageIndex,
  replaceAnswers,
} from '../audit/answer-pages';
import { countProgress } from '../audit/progress';
import { createAcknowledgementSlice } from './work/acknowledgement-slice';
import { createAnswerSlice } from './work/answer-slice';
import { createEvidenceSlice } from './work/evidence-slice';
import { createReportSlice } from './work/report-slice';
import { createSigningSlice } from './work/signing-slice';

/** One downloaded audit's items and answers, and every action on them. */
export function createWorkStore(account, auditId, snapshotId) {
  const { storage, localAuditStore } = account;
  const getView = () => account.getAuditView(auditId);
  const updateLocalAudit = fields =>
    localAuditStore.getState().updateLocalAudit(auditId, fields);
  let activeLoad = null;

  return createStore((set, get) => {
    /** Queues the pages of `entries`, and sets them together with `otherState`. */
    function storeAnswers(entries, otherState) {
      const answerPages = replaceAnswers(get().answerPages, entries);
      const pageIndexes = new Set(
        entries.map(({ itemIndex }) => getPageIndex(itemIndex)),
      );
      for (const pageIndex of pageIndexes) {
        storage.queueAnswerPage(snapshotId, pageIndex, answerPages[pageIndex]);
      }
      set({ answerPages, ...otherState });
    }

    function recountAnswers({ checklist, answerPages }) {
      return {
        progress: countProgress(checklist, answerPages),
        lastEdit: findLastEdit(answerPages),
      };
    }

    /** Leaves the repair to the uploader, and drops the quarantined originals. */
    function flagCorruptPages(pageIndexes) {
      const { localAudit, isEditable } = getView();
      if (isEditable) get().clearSignatures();
      updateLocalAudit({
        corruptPageIndexes: [
          ...new Set([...localAudit.corruptPageIndexes, ...pageIndexes]),
        ],
      });
      for (const pageIndex of pageIndexes)
        storage.queueAnswerPage(snapshotId, pageIndex, null);
    }

    async function loadFromStorage() {
      try {
        const { corruptPageIndexes, ...work } =
          await storage.loadWork(snapshotId);
        if (corruptPageIndexes.length > 0) flagCorruptPages(corruptPageIndexes);
        set({ loadStatus: 'ready', ...work, ...recountAnswers(work) });
      } catch {
        activeLoad = null;
        set({ loadStatus: 'failed' });
      }
    }

    const sliceContext = {
      account,
      auditId,
      snapshotId,
      set,
      get,
      getView,
      updateLocalAudit,
      storeAnswers,
    };

    return {
      loadStatus: 'loading',
      checklist: null,
      answerPages: null,
      progress: null,
      lastEdit: null,

      /** Reads the audit once, or again after a failure. Never rejects. */
      load() {
        activeLoad ??= loadFromStorage();
        return activeLoad;
      },

      replaceRepairedAnswers(entries) {
        if (entries.length > 0 && getView().isEditable) get().clearSignatures();
        storeAnswers(entries);
        set(recountAnswers(get()));
        updateLocalAudit({ corruptPageIndexes: [] });
      },

      ...createAnswerSlice(sliceContext),
      ...createEvidenceSlice(sliceContext),
      ...createSigningSlice(sliceContext),
      ...createReportSlice(sliceContext),
      ...createAcknowledgementSlice(sliceContext),
    };
  });
}
