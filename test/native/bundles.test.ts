import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { Lang, parse } from '@ast-grep/napi';

import { publishWidgetSnapshot, updateLiveActivity } from '@/services/widgets/widgetService';
import { readClock } from '@/utils/wallClock';
import { buildWidgetFrames } from '@/utils/widgets/frames';

import { buildActivityProps, buildRingProps } from '../../widgets/ios/widgetProps';
import { addItem, createTestDevice } from '../support/testDevice';
import { createTemporaryDirectory, runExpo, runNodeScript } from './expoCli';

const EXPORT_TIMEOUT_MS = 20 * 60_000;

const outputDirectory = createTemporaryDirectory();

function readOutput(platform, extension) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readFileSync(
    path.join(
      directory,
      readdirSync(directory).find((name) => name.endsWith(extension))
    ),
    'utf8'
  );
}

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

describe("the exported layouts, in the widget extension's JavaScript runtime", () => {
  const TITLE = 'R&D <draft>';
  const device = createTestDevice();
  let layouts;

  beforeAll(async () => {
    addItem(device, TITLE, '10:00', '11:00');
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
