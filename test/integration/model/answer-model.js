/**
 * The answers that the auditor gave, kept independently of the stores. For each
 * item it lists the states since "Saved" last showed, oldest first: after a
 * kill, the phone must hold one of them.
 */
export class AnswerModel {
  /** False between a restart and the comparison with the phone. */
  isVerified = true;

  constructor(driver) {
    this.driver = driver;
    this.histories = driver.work.checklist.items.map(() => [
      { choiceIndex: null, comment: '', attachmentIds: [] },
    ]);
    this.watchSaveStatus();
  }

  get expectedAnswers() {
    return this.histories.map(history => history.at(-1));
  }

  readPhoneAnswer(itemIndex) {
    const { choiceIndex, comment, attachments } =
      this.driver.getAnswer(itemIndex);
    return {
      choiceIndex,
      comment,
      attachmentIds: attachments.map(({ id }) => id).sort(),
    };
  }

  watchSaveStatus() {
    const { account, appProcess } = this.driver.phone;
    account.storage.saveStatusStore.subscribe(({ status }) => {
      if (status === 'saved' && appProcess.isAlive)
        this.histories = this.expectedAnswers.map(answer => [answer]);
    });
  }

  recordEdit(itemIndex, fields) {
    this.histories[itemIndex].push({
      ...this.expectedAnswers[itemIndex],
      ...fields,
    });
  }

  selectChoice(itemIndex, choiceIndex) {
    this.driver.work.selectChoice(itemIndex, choiceIndex);
    this.recordEdit(itemIndex, { choiceIndex });
  }

  clearChoice(itemIndex) {
    this.driver.work.clearChoice(itemIndex);
    this.recordEdit(itemIndex, { choiceIndex: null });
  }

  setComment(itemIndex, comment) {
    this.driver.work.setComment(itemIndex, comment);
    this.recordEdit(itemIndex, { comment });
  }

  async addAttachment(itemIndex, attach) {
    const previousIds = this.expectedAnswers[itemIndex].attachmentIds;
    await attach();
    const addedId = this.driver.getAnswer(itemIndex).attachments.at(-1).id;
    this.recordEdit(itemIndex, {
      attachmentIds: [...previousIds, addedId].sort(),
    });
  }

  async removeAttachment(itemIndex) {
    const [attachment] = this.driver.getAnswer(itemIndex).attachments;
    if (!attachment || !this.driver.view.isEditable) return;
    const attachmentIds = this.expectedAnswers[itemIndex].attachmentIds.filter(
      id => id !== attachment.id,
    );
    this.recordEdit(itemIndex, { attachmentIds });
    await this.driver.work.removeAttachment(itemIndex, attachment);
  }

  async restartAndVerify() {
    this.isVerified = false;
    await this.driver.restartApp();
    this.histories = this.histories.map((history, itemIndex) => {
      const phoneAnswer = this.readPhoneAnswer(itemIndex);
      expect(history).toContainEqual(phoneAnswer);
      return [phoneAnswer];
    });
    this.watchSaveStatus();
    this.isVerified = true;
  }
}
