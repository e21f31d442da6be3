import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';
import { startTestServer } from '../test-server.ts';

/** Runs outside Jest's sandbox, so the real server loads exactly as it does in production. */
export default class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.server = await startTestServer();
    // React Native's preset replaces `fetch`, `FormData` and `Blob` with stubs; setup.ts restores these.
    this.global.host = { server: this.server, fetch, FormData, Blob, AbortController };
    // A retry that the app scheduled in a file's last test must not keep the worker process alive.
    this.global.setTimeout = (callback, delayMs, ...values) => setTimeout(() => callback(...values), delayMs).unref();
  }

  async teardown() {
    await super.teardown();
    await this.server?.close();
  }
}
