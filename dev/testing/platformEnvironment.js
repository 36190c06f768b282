const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const withTimeZoneControl = require('./withTimeZoneControl');

let canvasKitPromise;

/** Adds the `CanvasKit` global that Skia's Jest mock draws with. */
module.exports = class extends withTimeZoneControl(ReactNativeEnvironment) {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
