/** Writes to the emulators as a back office would: with credentials that bypass the rules. */
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import {
  FIREBASE_CONFIG,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../emulator-project.mjs';

const WRITES_PER_BATCH = 500;

export function createPlanner(ports) {
  const firestore = getFirestore(
    initializeApp(FIREBASE_CONFIG, `planner-${randomUUID()}`),
  );
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, {
    mockUserToken: 'owner',
  });

  async function callAuthEmulator(method, body) {
    const url = `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/${method}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        authorization: 'Bearer owner',
        'content-type': 'application/json',
        connection: 'close',
      },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(
        `Auth emulator call ${method} failed: ${await response.text()}`,
      );
  }

  return {
    setDocument: (path, data) => setDoc(doc(firestore, path), data),
    updateDocument: (path, fields) => updateDoc(doc(firestore, path), fields),
    deleteDocument: path => deleteDoc(doc(firestore, path)),
    readDocument: async path => (await getDoc(doc(firestore, path))).data(),

    async readCollection(path) {
      const { docs } = await getDocs(collection(firestore, path));
      return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
    },

    async createAuditor({ uid, email, password, displayName }) {
      await callAuthEmulator('accounts', { localId: uid, email, password });
      await setDoc(doc(firestore, 'auditors', uid), {
        email,
        displayName,
        locale: 'en-GB',
        role: 'auditor',
      });
    },

    updateAccount: (uid, fields) =>
      callAuthEmulator('accounts:update', { localId: uid, ...fields }),

    async publishTemplate({ templateId, version, items }) {
      for (let start = 0; start < items.length; start += WRITES_PER_BATCH) {
        const batch = writeBatch(firestore);
        for (const { id, ...item } of items.slice(
          start,
          start + WRITES_PER_BATCH,
        )) {
          batch.set(doc(firestore, 'templates', templateId, 'items', id), {
            ...item,
            templateId,
            version,
          });
        }
        await batch.commit();
      }
    },
  };
}
