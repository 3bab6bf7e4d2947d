const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** jest-expo replaces `fetch` and `WebSocket` with stubs, so Node's own are exposed as `nodeGlobals`. */
module.exports = class NetworkEnvironment extends NativeEnvironment {
  constructor(...parameters) {
    super(...parameters);
    this.global.nodeGlobals = { fetch, WebSocket };
  }
};
