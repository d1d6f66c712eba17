import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { Lang, parse } from '@ast-grep/napi';

import { PALETTES } from '@/lib/constants/palettes';
import { publishWidgetSnapshot, updateLiveActivity } from '@/services/widgets/widgetService';
import { readClock } from '@/utils/wallClock';
import { buildWidgetFrames } from '@/utils/widgets/frames';

import { buildActivityProps, buildRingProps } from '../../widgets/ios/widgetProps';
import { addItem, createTestDevice } from '../support/testDevice';
import { createTemporaryDirectory, runExpo, runNodeScript } from './expoCli';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const HERMES_COMPILERS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
};

const outputDirectory = createTemporaryDirectory();

function getOutputPath(platform, extension) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith(extension))
  );
}

const readOutput = (platform, extension) =>
  readFileSync(getOutputPath(platform, extension), 'utf8');

beforeAll(() => {
  runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory
  ]);
  runNodeScript('node_modules/expo-widgets/scripts/build-bundle.mjs');
}, EXPORT_TIMEOUT_MS);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

it.each(['ios', 'android'])(
  'bundles the app for %s with nothing from dev/, test/ or bench/',
  (platform) => {
    const { sources } = JSON.parse(readOutput(platform, '.map'));
    expect(sources).toContain('/app/Root.tsx');
    expect(sources.filter((source) => /^\/(dev|test|bench)\//.test(source))).toEqual([]);
  }
);

it.each(['ios', 'android'])('compiles the class names to styles for %s', (platform) => {
  expect(readOutput(platform, '.js').includes('--color-page')).toBe(true);
});

it.each([
  ['ios', /react-native-android-widget/],
  ['android', /@expo\/ui|expo-widgets/]
])("leaves the other platform's widget libraries out of the %s bundle", (platform, pattern) => {
  expect(
    JSON.parse(readOutput(platform, '.map')).sources.filter((source) => pattern.test(source))
  ).toEqual([]);
});

// hermes-compiler has no binary for Linux on Arm.
const itWithHermes = process.platform === 'linux' && process.arch !== 'x64' ? it.skip : it;

itWithHermes.each(['ios', 'android'])('compiles the %s bundle to Hermes bytecode', (platform) => {
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  const compilerPath = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILERS[process.platform]
  );
  execFileSync(compilerPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    getOutputPath(platform, '.js')
  ]);
  expect(readFileSync(bytecodePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
});

describe("the exported layouts, in the widget extension's JavaScript runtime", () => {
  const TITLE = 'R&D <draft>';
  const device = createTestDevice();
  let layouts;

  beforeAll(async () => {
    addItem(device, TITLE, '10:00', '11:00');
    addItem(device, 'Ticked', '12:00', '13:00', { done: true, color: 'red' });
    addItem(device, 'Dinner', '18:00', '19:00', { color: 'cyan' });
    await Promise.all([publishWidgetSnapshot(device), updateLiveActivity(device)]);

    // Babel replaces a layout function with its source text.
    const rule = {
      any: [{ kind: 'string' }, { kind: 'template_string' }],
      regex: '^.function\\(props,environment\\)'
    };
    layouts = parse(Lang.JavaScript, readOutput('ios', '.js'))
      .root()
      .findAll({ rule })
      .map((node) => vm.runInNewContext(node.text()));
  });

  function renderLayout(marker, props, environment) {
    const context = vm.createContext({ console });
    vm.runInContext(
      readFileSync('node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle', 'utf8'),
      context
    );
    context.__expoWidgetLayout = vm.runInContext(
      `(${layouts.find((layout) => layout.includes(marker))})`,
      context
    );
    return JSON.stringify(context.__expoWidgetRender(props, environment));
  }

  function getRingProps() {
    const [frame] = buildWidgetFrames(
      device.platform.widgets.snapshot,
      readClock(device.platform.clock),
      1
    );
    return buildRingProps(frame, frame.focus, 'system');
  }

  it.each(['systemSmall', 'accessoryCircular', 'accessoryRectangular'])(
    'show the title as typed in %s',
    (widgetFamily) => {
      expect(renderLayout('accessoryRectangular', getRingProps(), { widgetFamily })).toContain(
        `"text":"${TITLE}"`
      );
    }
  );

  it('draw each arc at its angle, in its color and state', () => {
    const tree = renderLayout('accessoryRectangular', getRingProps(), {
      widgetFamily: 'systemSmall'
    });
    const strokes = [
      ...tree.matchAll(/"strokeBorder".*?(#\w{6}).*?"angle":([-\d.]+).*?"value":([\d.]+)/g)
    ];
    const { green, red, cyan } = PALETTES.dark;
    expect(
      strokes
        .slice(1, -1)
        .map(([, color, angle, opacity]) => [color, Math.round(angle), Number(opacity)])
    ).toEqual([
      [green, 60, 1],
      [red, 90, 0.25],
      [cyan, 180, 0.6]
    ]);
  });

  it('render a placeholder without props', () => {
    expect(renderLayout('accessoryRectangular', {}, { widgetFamily: 'systemSmall' })).toContain(
      'containerBackground'
    );
  });

  it('receive no null, which a property list cannot hold', () => {
    expect(JSON.stringify(getRingProps())).not.toContain('null');
  });

  it.each([
    [false, '"timerInterval"'],
    [true, '"text":"Finished"']
  ])('show the live activity with isStale=%s', (isStale, expected) => {
    const tree = renderLayout(
      'compactLeading',
      buildActivityProps(device.platform.liveActivity.liveTask),
      { isStale }
    );
    expect(tree).toContain(`"text":"${TITLE}"`);
    expect(tree).toContain(expected);
  });
});
