const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NetworkEnvironment = require('./environment.cjs');

const canvasKit = loadCanvasKit({});

/** Skia's Jest mock computes paths and rectangles with the `CanvasKit` global. */
module.exports = class SkiaEnvironment extends NetworkEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
  }
};
