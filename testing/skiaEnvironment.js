const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's test environment with real Skia, so that tests can assert pixels. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // React Native defines `self` at startup, and its Jest preset does not.
    this.global.self = this.global;
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
