import { createStore } from 'zustand/vanilla';
import { replaceEntry } from '../replace-entry';

const RETRY_DELAYS_MS = [30 * 1000, 2 * 60 * 1000, 10 * 60 * 1000];

/**
 * Runs jobs, each with its own backoff, so one failure holds up no other job.
 *
 * `jobStore` holds `{ [auditId]: { [jobId]: job } }`. A job's `state` is
 * 'running', 'failed' (in backoff) or 'due'. A job that succeeds is dropped.
 * `onReady(auditId)` is called whenever more of that audit's jobs may start.
 */
export function createJobRunner(onReady) {
  const jobStore = createStore(() => ({}));
  let isStopped = false;

  const getJob = (auditId, jobId) => jobStore.getState()[auditId]?.[jobId];

  function setJob(auditId, jobId, job) {
    const jobs = jobStore.getState()[auditId] ?? {};
    clearTimeout(jobs[jobId]?.retryTimer);
    jobStore.setState({
      [auditId]: replaceEntry(jobs, jobId, job),
    });
  }

  function markDue(auditId, jobId) {
    setJob(auditId, jobId, {
      state: 'due',
      failureCount: getJob(auditId, jobId).failureCount,
    });
  }

  function recordFailure(auditId, jobId, error) {
    const { failureCount, isRetryRequested } = getJob(auditId, jobId);
    // The attempt began before the reconnect, so it says nothing about it.
    if (isRetryRequested) return markDue(auditId, jobId);

    const delayMs = RETRY_DELAYS_MS[failureCount];
    const retryJob = () => {
      markDue(auditId, jobId);
      onReady(auditId);
    };
    setJob(auditId, jobId, {
      state: 'failed',
      error,
      failureCount: failureCount + 1,
      nextAttemptAt: delayMs ? Date.now() + delayMs : null,
      retryTimer: delayMs ? setTimeout(retryJob, delayMs) : undefined,
    });
  }

  function forEachJob(visitJob) {
    for (const [auditId, jobs] of Object.entries(jobStore.getState())) {
      for (const [jobId, job] of Object.entries(jobs))
        visitJob(auditId, jobId, job);
    }
  }

  return {
    jobStore,

    /** Does nothing while the job is running or in backoff. */
    async runJob(auditId, jobId, operation) {
      const { state, failureCount } = getJob(auditId, jobId) ?? {
        state: 'due',
        failureCount: 0,
      };
      if (isStopped || state !== 'due') return;
      setJob(auditId, jobId, { state: 'running', failureCount });
      try {
        await operation();
        setJob(auditId, jobId, null);
      } catch (error) {
        if (!isStopped) recordFailure(auditId, jobId, error);
      }
      if (!isStopped) onReady(auditId);
    },

    endAllBackoffs() {
      forEachJob((auditId, jobId, job) => {
        if (job.state === 'running')
          setJob(auditId, jobId, { ...job, isRetryRequested: true });
        else markDue(auditId, jobId);
      });
    },

    stop() {
      isStopped = true;
      forEachJob((auditId, jobId) => setJob(auditId, jobId, null));
    },
  };
}
