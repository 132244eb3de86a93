import { createAuditApi } from './audit-api';
import { createRecordApi } from './record-api';
import { bindRequestsToUser } from './request';
import { createTemplateApi } from './template-api';

/** Every Firestore call of one account. None runs under another user's session. */
export function createServerApi({ auth, firestore }, uid, onSessionLost) {
  const context = {
    firestore,
    uid,
    sendUserRequest: bindRequestsToUser(auth, uid, onSessionLost),
  };
  return {
    ...createAuditApi(context),
    ...createTemplateApi(context),
    ...createRecordApi(context),
  };
}
