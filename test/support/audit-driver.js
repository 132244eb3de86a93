import { getAnswer } from '../../src/lib/audit/answer-pages';
import { SIGNER_ROLES } from '../../src/lib/audit/signature';
import { captureGeoStamp } from '../../src/lib/stores/geo-capture';
import { summarizeUpload } from '../../src/lib/sync/upload-summary';
import { PRESENT } from './templates';
import { waitUntil } from './wait-until';

/** Works on one audit through the store actions that the screens call. */
export class AuditDriver {
  constructor(phone, auditId) {
    Object.assign(this, { phone, auditId });
  }

  get view() {
    return this.phone.account.getAuditView(this.auditId);
  }

  get work() {
    return this.phone.account.getWorkStore(this.auditId).getState();
  }

  get uploadSummary() {
    const { uploader, connectionStore, mediaStore } = this.phone.account;
    return summarizeUpload({
      view: this.view,
      answerPages: this.work.answerPages,
      jobs: uploader.jobStore.getState()[this.auditId],
      connection: connectionStore.getState(),
      mediaStore,
    });
  }

  getAnswer = itemIndex => getAnswer(this.work.answerPages, itemIndex);
  download = () =>
    this.phone.account.downloadStore.getState().downloadAudit(this.auditId);
  waitUntilSaved = () => this.phone.account.storage.flush();
  waitForUploadState = state =>
    waitUntil(() => this.uploadSummary.state === state);

  async start() {
    this.phone.account.localAuditStore.getState().startAudit(this.auditId);
    await this.work.load();
  }

  async continueOnThisPhone() {
    await this.phone.account.downloadStore
      .getState()
      .continueOnThisPhone(this.auditId);
    await this.work.load();
  }

  async restartApp() {
    await this.phone.restart();
    await this.work.load();
  }

  async syncUntil(state) {
    await this.phone.sync();
    await this.waitForUploadState(state);
  }

  answerAll() {
    for (const itemIndex of this.work.checklist.items.keys())
      this.work.selectChoice(itemIndex, PRESENT);
  }

  attachFile(itemIndex, name, content) {
    this.phone.devices.picker.pickFile = async () => ({
      name,
      uri: this.phone.disk.addCacheFile(content),
    });
    return this.work.attachFile(itemIndex);
  }

  drawSignatures() {
    for (const role of SIGNER_ROLES) {
      this.work.setPrintedName(role, `The ${role}`);
      this.work.addStroke(role, 'M1 1L90 40');
    }
  }

  async sign() {
    this.drawSignatures();
    await this.work.signAudit(
      await captureGeoStamp(this.phone.devices, 'sign'),
    );
  }
}
