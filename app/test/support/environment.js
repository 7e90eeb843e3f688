import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';

/** Gives the tests the real server and Node's fetch, both of which run outside Jest's React Native sandbox. */
export default class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeRealm = {
      fetch,
      AbortController,
      importServerSupport: (fileName) => import(`../../../server/test/support/${fileName}`),
    };
  }
}
