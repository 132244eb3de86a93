import {
  EMPTY_ANSWER,
  getAnswer,
  getPageIndex,
} from '../../audit/answer-pages';
import {
  MAX_PRINTED_NAME_LENGTH,
  MAX_SIGNATURE_PATH_LENGTH,
} from '../../audit/limits';
import { canFinish } from '../../audit/progress';
import { isSignatureComplete, SIGNER_ROLES } from '../../audit/signature';
import { truncateText } from '../../audit/text';
import { AppError } from '../../errors';
import { buildUnavailableStamp } from '../geo-capture';
import { assertEditable } from './assert-editable';

export function createSigningSlice({
  account,
  auditId,
  get,
  getView,
  updateLocalAudit,
  storeAnswers,
}) {
  function updateSignatures(roles, fields) {
    const view = getView();
    assertEditable(view);
    const signatures = { ...view.localAudit.signatures };
    for (const role of roles)
      signatures[role] = { ...signatures[role], ...fields };
    updateLocalAudit({ signatures });
  }

  /** Records blank items as blank, so a later repair cannot alter signed content. */
  function storeBlankAnswers(corruptPageIndexes) {
    const { checklist, answerPages, getNextRevision } = get();
    const answer = {
      ...EMPTY_ANSWER,
      revision: getNextRevision(),
      updatedAt: Date.now(),
    };
    const blankItemIndexes = [...checklist.items.keys()].filter(
      itemIndex =>
        corruptPageIndexes.includes(getPageIndex(itemIndex)) &&
        getAnswer(answerPages, itemIndex) === EMPTY_ANSWER,
    );
    storeAnswers(blankItemIndexes.map(itemIndex => ({ itemIndex, answer })));
  }

  function assertReadyToSign(view) {
    assertEditable(view);
    const { progress, pendingEvidenceKind } = get();
    const areSignaturesComplete = Object.values(
      view.localAudit.signatures,
    ).every(isSignatureComplete);
    if (!canFinish(progress) || !areSignaturesComplete || pendingEvidenceKind) {
      throw new AppError(
        'not_ready_to_sign',
        `Audit ${auditId} has incomplete answers, evidence or signatures`,
      );
    }
  }

  return {
    setPrintedName(role, name) {
      updateSignatures([role], {
        printedName: truncateText(name, MAX_PRINTED_NAME_LENGTH),
      });
    },

    addStroke(role, strokePath) {
      const pathData =
        getView().localAudit.signatures[role].pathData + strokePath;
      if (pathData.length > MAX_SIGNATURE_PATH_LENGTH) {
        throw new AppError(
          'signature_too_long',
          `pathData length ${pathData.length} exceeds ${MAX_SIGNATURE_PATH_LENGTH}`,
        );
      }
      updateSignatures([role], { pathData, signedAt: Date.now() });
    },

    /** Keeps the printed names. */
    clearSignatures(roles = SIGNER_ROLES) {
      updateSignatures(roles, { pathData: '', signedAt: null });
    },

    /** Locks the audit at once, and resolves when the report attempt has ended. */
    signAudit(signStamp) {
      const view = getView();
      if (!view.localAudit.signedAt) {
        assertReadyToSign(view);
        storeBlankAnswers(view.localAudit.corruptPageIndexes);
        updateLocalAudit({
          audit: view.audit,
          signedAt: Date.now(),
          signStamp,
          startStamp:
            view.localAudit.startStamp ??
            buildUnavailableStamp(account.services, 'start'),
        });
      }
      return get().createReport();
    },
  };
}
