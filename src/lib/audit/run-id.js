/**
 * A run is one phone's pass through an audit. A run that continues another
 * keeps its first segment, so it restores the records of its own predecessors
 * and never those of an attempt that the planner reset.
 */

export function getOriginRunId(runId) {
  return runId.split('.')[0];
}

export function deriveRunId(previousRunId, uuid) {
  return previousRunId ? `${getOriginRunId(previousRunId)}.${uuid}` : uuid;
}
