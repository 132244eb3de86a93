/** The real stores and uploader on a fake device, connected to the emulators. */
import { createHash, randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, updateCurrentUser } from 'firebase/auth';
import {
  connectEmulators,
  FIREBASE_CONFIG,
  TEST_PORTS,
} from '../../dev/emulator-project.mjs';
import { connectFirebase } from '../../src/lib/firebase/connection';
import { createSessionStore } from '../../src/lib/stores/session-store';
import { createFakeDisk } from './fake-disk';
import { createFakeMedia } from './fake-media';
import { startFaultyProxy } from './faulty-proxy';

const FAKE_JPEG_BYTES_PER_PIXEL_OF_EDGE = 60;

export const hashContent = content =>
  createHash('sha256').update(content).digest('hex');
export const waitForever = () => new Promise(() => {});

function createFakeDevices(disk) {
  return {
    crypto: {
      createUuid: randomUUID,
      hashText: async text => hashContent(text),
      hashBytes: async bytes => hashContent(bytes),
    },
    camera: {
      requestPermission: async () => true,
      takePhoto: async () => disk.addCacheFile(randomUUID()),
      getPendingPhoto: async () => null,
    },
    images: {
      encodeJpeg: async (uri, { maxEdgePx }) =>
        disk.addCacheFile(
          Buffer.alloc(
            maxEdgePx * FAKE_JPEG_BYTES_PER_PIXEL_OF_EDGE,
            disk.readFile(uri),
          ),
        ),
    },
    picker: { pickFile: async () => null },
    location: {
      requestPermission: async () => true,
      getPosition: async () => ({ lat: 53.7925, lng: -1.5389, accuracyM: 12 }),
    },
    // The "PDF" is the HTML itself, so a test can read what was printed.
    printer: { printToFile: async html => disk.addCacheFile(html) },
    sharing: { sharePdf: async () => {} },
  };
}

export class TestPhone {
  disk = createFakeDisk();
  devices = createFakeDevices(this.disk);
  isOnline = true;
  /** The app is killed when this many more writes have completed. */
  writesUntilKill = Infinity;
  appProcess = null;

  /** A null `media` builds the app without a MediaStore. */
  static async create({ media = createFakeMedia() } = {}) {
    const phone = Object.assign(new TestPhone(), {
      media,
      proxy: await startFaultyProxy(),
    });
    await phone.restart();
    return phone;
  }

  get session() {
    return this.appProcess.sessionStore.getState();
  }

  get account() {
    return this.session.account;
  }

  async runWrite(appProcess, write) {
    await yieldToEventLoop();
    if (appProcess.isAlive && this.writesUntilKill === 0) this.kill();
    if (!appProcess.isAlive) return waitForever();
    this.writesUntilKill -= 1;
    write();
  }

  kill() {
    if (!this.appProcess?.isAlive) return;
    this.appProcess.isAlive = false;
    this.writesUntilKill = Infinity;
    this.account?.close();
  }

  async restart() {
    this.kill();
    const previousAuth = this.appProcess?.firebase.auth;
    const firebase = connectFirebase({
      config: FIREBASE_CONFIG,
      persistence: inMemoryPersistence,
      appName: randomUUID(),
    });
    connectEmulators(firebase, { ...TEST_PORTS, firestore: this.proxy.port });
    if (previousAuth) {
      await updateCurrentUser(firebase.auth, previousAuth.currentUser);
      await deleteApp(previousAuth.app);
    }

    const appProcess = { isAlive: true, firebase, networkListeners: new Set() };
    const storage = this.disk.mount(write => this.runWrite(appProcess, write));
    const subscribe = listener => {
      appProcess.networkListeners.add(listener);
      listener(this.isOnline);
      return () => appProcess.networkListeners.delete(listener);
    };
    appProcess.sessionStore = createSessionStore({
      ...this.devices,
      ...storage,
      firebase,
      network: { subscribe },
      mediaStore: this.media?.connect(storage.files) ?? null,
    });
    this.appProcess = appProcess;
    await this.session.restoreSession();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    if (isOnline) this.proxy.removeFaults();
    else this.proxy.handleRequest = () => null;
    this.appProcess.networkListeners.forEach(listener => listener(isOnline));
  }

  async signIn({ email, password }) {
    await this.session.signIn(email, password);
    await this.sync();
  }

  sync() {
    return this.account.connectionStore.getState().syncNow();
  }

  async close() {
    this.kill();
    this.proxy.close();
    await deleteApp(this.appProcess.firebase.auth.app);
  }
}
