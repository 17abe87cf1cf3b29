import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { scratchFolder } from '../../apps/api/src/testing/scratch';
import { bundleFile, PLATFORMS } from './support/bundle';
import { createDevice, SMALL } from './support/device';
import { launch } from './support/phone';

const COMPILERS = {
  'linux-x64': 'linux64-bin',
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
};
const compiler = COMPILERS[`${process.platform}-${process.arch}`];

describe.for(PLATFORMS)('%s', (platform) => {
  test.runIf(compiler)('Hermes compiles the bundle', async () => {
    const home = path.dirname(
      createRequire(import.meta.url).resolve('hermes-compiler/package.json'),
    );
    // Hermes renames its output into place, which would replace a null device.
    const output = path.join(scratchFolder(), 'bundle.hbc');
    const options = ['-emit-binary', '-w', '-O0', '-out', output, bundleFile(platform)];
    const { stderr } = await promisify(execFile)(
      path.join(home, 'hermesc', compiler, 'hermesc'),
      options,
    );
    expect(stderr).toBe('');
  });

  test('each check catches a fault planted beside sound views', async () => {
    const device = createDevice(platform, 'http://127.0.0.1:0', SMALL, 2);
    const phone = await launch(device, undefined, (require) => {
      const { Component, createElement: h } = require('react/index.js');
      const { AppRegistry, Pressable, ScrollView, Text, View } = require('react-native/index.js');
      const button = (name, style, ...inside) =>
        h(Pressable, { role: 'button', 'aria-label': name, style }, ...inside);
      function Throws() {
        // Text that is no string.
        return h(Text, null, { planted: true });
      }
      class Boundary extends Component {
        state = {};
        static getDerivedStateFromError = () => ({ failed: true });
        render = () => !this.state.failed && h(Throws);
      }
      const Planted = () =>
        h(
          View,
          null,
          button('Sound', null, h(Text, null, 'Cancel')),
          h(ScrollView, { horizontal: true }, button('Scrolls', { width: 900, height: 44 })),
          h(Boundary),
          h(View, { 'aria-label': 'Bare' }, ' '),
          button('Flat', { height: 0 }),
          button('Wide', { width: 380, height: 44 }),
          h(Text, { numberOfLines: 1, style: { width: 60 } }, 'Save draft'),
          button('Low', { height: 20 }, h(Text, null, 'Publish')),
        );
      AppRegistry.registerComponent('planted', () => Planted);
      return 'planted';
    });
    expect(phone.faults()).toEqual([
      expect.stringMatching(/^error: .*planted/),
      expect.stringMatching(/^text outside a Text: .*Bare/),
      expect.stringMatching(/^control with no size: .*Flat/),
      expect.stringMatching(/^wider than the screen: .*Wide/),
      expect.stringMatching(/^clipped label: "Save draft"/),
      expect.stringMatching(/^clipped label: "Publish"/),
    ]);
  });
});
