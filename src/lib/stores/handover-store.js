import { createStore } from 'zustand/vanilla';
import { AppError } from '../errors';

const MAX_PIN_ATTEMPTS = 10;

/** While `handover` is set, a customer holds the phone and sees one audit only. */
export function createHandoverStore(
  { services, storage, connectionStore },
  storedHandover,
) {
  const { crypto } = services;
  const hashPin = (salt, pin) => crypto.hashText(`${salt}:${pin}`);

  return createStore((set, get) => {
    function setHandover(handover) {
      storage.queueHandover(handover);
      set({ handover });
    }

    function endHandover() {
      set({ returnedAuditId: get().handover.auditId });
      setHandover(null);
    }

    return {
      handover: storedHandover,
      /** The audit that the auditor last took back, to be opened for review. */
      returnedAuditId: null,

      async handToCustomer(auditId, pin) {
        const salt = crypto.createUuid();
        const handover = {
          auditId,
          salt,
          pinHash: await hashPin(salt, pin),
          failedAttemptCount: 0,
        };
        // Stored first: otherwise a restart would lift the confinement.
        await storage.commitHandover(handover);
        set({ handover });
      },

      async takeBackWithPin(pin) {
        const pinHash = await hashPin(get().handover.salt, pin);
        const { handover } = get();
        if (handover.failedAttemptCount >= MAX_PIN_ATTEMPTS) {
          throw new AppError(
            'pin_locked',
            `failedAttemptCount reached ${MAX_PIN_ATTEMPTS}`,
          );
        }
        if (pinHash !== handover.pinHash) {
          setHandover({
            ...handover,
            failedAttemptCount: handover.failedAttemptCount + 1,
          });
          throw new AppError('wrong_pin', 'The PIN does not match pinHash');
        }
        endHandover();
      },

      async takeBackWithPassword(password) {
        await connectionStore.getState().reauthenticate(password);
        endHandover();
      },
    };
  });
}
