import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { Lang, parse } from '@ast-grep/napi';

import { PALETTES } from '@/lib/constants/palettes';
import { publishWidgetSnapshot, updateLiveActivity } from '@/services/widgets/widgetService';
import { readClock } from '@/utils/wallClock';
import { buildWidgetFrames } from '@/utils/widgets/frames';

import { runNodeScript } from '../../scripts/expoCli';
import { exportReleaseBundles, HAS_HERMES_COMPILER, PLATFORMS } from '../../scripts/releaseBundles';
import { buildActivityProps, buildRingProps } from '../../widgets/ios/widgetProps';
import { createFailableKeyValueStore } from '../fakes/failableKeyValueStore';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createNativeHost } from '../fakes/nativeHost/nativeHost';
import { addItem, createTestDevice } from '../support/testDevice';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let bundles;

const readOutput = (platform, extension) => bundles.readOutput(platform, extension);

beforeAll(() => {
  // Minified functions lose their names, as they do in Android's bytecode.
  bundles = exportReleaseBundles({ shouldMinify: true });
  runNodeScript('node_modules/expo-widgets/scripts/build-bundle.mjs');
}, EXPORT_TIMEOUT_MS);
afterAll(() => bundles.deleteOutput());

it.each(PLATFORMS)('bundles the app for %s with nothing from dev/, test/ or bench/', (platform) => {
  const { sources } = JSON.parse(readOutput(platform, '.map'));
  expect(sources).toContain('/app/Root.tsx');
  expect(sources.filter((source) => /^\/(dev|test|bench)\//.test(source))).toEqual([]);
});

it.each([
  ['ios', /react-native-android-widget/],
  ['android', /@expo\/ui|expo-widgets/]
])("leaves the other platform's widget libraries out of the %s bundle", (platform, pattern) => {
  expect(
    JSON.parse(readOutput(platform, '.map')).sources.filter((source) => pattern.test(source))
  ).toEqual([]);
});

it.each(['react-hook-form', 'make-plural'])('bundles one build of %s', (packageName) => {
  const { sources } = JSON.parse(readOutput('android', '.map'));
  expect(sources.filter((source) => source.includes(`/${packageName}/`))).toHaveLength(1);
});

const itWithHermes = HAS_HERMES_COMPILER ? it : it.skip;

itWithHermes.each(PLATFORMS)('compiles the %s bundle to Hermes bytecode', (platform) => {
  expect(bundles.compileBytecode(platform).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
});

describe.each(PLATFORMS)('the %s bundle, on stand-ins for native code', (platform) => {
  let host;
  let keyValueStore;

  const waitForLabel = (pattern) =>
    host.waitForView(({ accessibilityLabel }) => pattern.test(accessibilityLabel ?? ''));

  async function saveLine(line) {
    await host.tapView(host.getViewByLabel('Add'));
    host.changeText(await waitForLabel(/^Title$/), line);
    await host.tapView(
      await host.waitForView(
        (props) => props.accessibilityLabel === 'Save' && !props.accessibilityState.disabled
      )
    );
  }

  beforeEach(async () => {
    keyValueStore = createFailableKeyValueStore(createMemoryKeyValueStore());
    host = createNativeHost(keyValueStore);
    host.runBundle(new vm.Script(readOutput(platform, '.js')));
    await waitForLabel(/^Add$/);
  });
  afterEach(() => {
    host.stopTimers();
    // A failed write is in the app's error log.
    if (!keyValueStore.shouldFailWrites) expect(host.listProblems()).toEqual([]);
  });

  it('resolves class names to styles', () => {
    expect(host.findViews(({ role }) => role === 'main')[0].props).toMatchObject({
      overflow: 'hidden'
    });
  });

  it('saves a typed line and draws it on the dial', async () => {
    await saveLine('Run 7am 45m');
    expect((await waitForLabel(/^Run, 07:00–07:45/)).props.role).toBe('button');
  });

  it('shows the retry toast when a write fails', async () => {
    keyValueStore.shouldFailWrites = true;
    await saveLine('Run 7am 45m');
    const toastText = await host.waitForView(({ text }) => /tap to retry/.test(text));
    expect(toastText.props.text).toBe("Couldn't save – tap to retry");
  });

  it.each(['Calendar', 'Routines', 'Settings'])('opens %s', async (name) => {
    await host.tapView(host.getViewByLabel(name));
    await waitForLabel(/^Close$/);
    const [dialog] = host.findViews(({ role }) => role === 'dialog');
    expect(dialog.props.accessibilityLabel).toBe(name);
  });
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
