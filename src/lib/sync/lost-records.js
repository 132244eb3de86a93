import { listAnswerEntries } from '../audit/answer-pages';

/**
 * A planner who resets or re-imports an audit can remove acknowledged records,
 * or let another run overwrite them. If so, this makes them all pending again.
 */
export async function requeueLostRecords({ server, getWorkStore }, run) {
  const { answerPages, resetAcknowledgements } = getWorkStore(
    run.auditId,
  ).getState();
  const sentCount = listAnswerEntries(answerPages).filter(
    ({ answer }) => answer.syncedRevision > 0,
  ).length;
  if (sentCount === 0 || (await server.countAnswers(run)) >= sentCount) return;

  const fileRecords = await Promise.all(
    ['attachments', 'reports'].map(name =>
      server.fetchRecords(run.auditId, name),
    ),
  );
  // The rules refuse a resent record that lacks a remoteKey the server has.
  resetAcknowledgements(
    new Map(fileRecords.flat().map(({ id, remoteKey }) => [id, remoteKey])),
  );
}
