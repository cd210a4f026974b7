import { AppRegistry, NativeModules } from 'react-native';

import { grantLauncherAccess } from '@/native/glance/android-widget-access';

import { createAndroidWidgets } from '../android-widgets';
import { WIDGET_NAMES } from '../widget-names';

// The library's own JavaScript builds the view trees. Only its native module is replaced.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});
jest.mock('@/native/glance/android-widget-access');

const { AndroidWidget } = NativeModules;
const TRACK = {
  type: 'track',
  theme: 'system',
  overline: 'Den',
  title: 'Low Tide',
  subtitle: 'Harbour Lights',
  artworkUri: 'file:///cache/cover',
  buttons: [
    { action: 'previous', label: 'Previous' },
    { action: 'pause', label: 'Pause' },
    { action: 'next', label: 'Next' },
  ],
};
const MESSAGE = { ...TRACK, type: 'message', refreshLabel: 'Refresh' };

async function renderWidget(name, content) {
  AndroidWidget.getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === name ? [{ widgetId: 1, width: 340, height: 200 }] : [],
  );
  const drawn = new Promise((resolve) => AndroidWidget.drawWidgetById.mockImplementation(resolve));
  await createAndroidWidgets('divan://now-playing').render(content);
  return drawn;
}

function collectProp(tree, propName) {
  const childValues = tree.children.flatMap((child) => collectProp(child, propName));
  return propName in tree.props ? [tree.props[propName], ...childValues] : childValues;
}

describe.each(WIDGET_NAMES)('%s', (name) => {
  test('shows the title, artist and artwork', async () => {
    const { light } = await renderWidget(name, TRACK);
    expect(collectProp(light, 'text').slice(-2)).toEqual(['Low Tide', 'Harbour Lights']);
    expect(collectProp(light, 'image')).toEqual([{ uri: 'file:///cache/cover' }]);
  });

  test('counts as a placed widget', async () => {
    await renderWidget(name, TRACK);
    expect(await createAndroidWidgets('divan://now-playing').hasPlacedWidget()).toBe(true);
  });

  test('opens Now Playing on a tap', async () => {
    const { light } = await renderWidget(name, TRACK);
    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'divan://now-playing' },
    });
  });

  test('has three labelled buttons', async () => {
    const { light } = await renderWidget(name, TRACK);
    expect(collectProp(light, 'clickAction').slice(1)).toEqual(['previous', 'pause', 'next']);
    expect(collectProp(light, 'accessibilityLabel').slice(1)).toEqual([
      'Previous',
      'Pause',
      'Next',
    ]);
  });

  test('has only a refresh button without a track', async () => {
    const { light } = await renderWidget(name, MESSAGE);
    expect(collectProp(light, 'clickAction').slice(1)).toEqual(['refresh']);
  });
});

test('grants the launcher access to the images before it draws', async () => {
  jest.clearAllMocks();
  await renderWidget('BarWidget', TRACK);
  const [grantOrder] = grantLauncherAccess.mock.invocationCallOrder;
  const [drawOrder] = AndroidWidget.drawWidgetById.mock.invocationCallOrder;
  expect(grantOrder).toBeLessThan(drawOrder);
});

test('draws only the dark variant under the dark theme', async () => {
  const system = await renderWidget('BarWidget', TRACK);
  const forced = await renderWidget('BarWidget', { ...TRACK, theme: 'dark' });
  expect(system.dark).not.toEqual(system.light);
  expect(forced).toEqual({ light: system.dark, dark: null });
});

test.each([
  [{ widgetAction: 'WIDGET_CLICK', clickAction: 'next' }, 'next'],
  [{ widgetAction: 'WIDGET_CLICK', clickAction: 'refresh' }, 'refresh'],
  [{ widgetAction: 'WIDGET_ADDED' }, 'refresh'],
  [{ widgetAction: 'WIDGET_RESIZED' }, 'refresh'],
  [{ widgetAction: 'WIDGET_DELETED' }, 'refresh'],
])('maps the task %j to the command %s', async (task, type) => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const handler = jest.fn();
  createAndroidWidgets('divan://now-playing').setCommandHandler(handler);
  const [, getTask] = registerTask.mock.lastCall;
  await getTask()(task);
  expect(handler.mock.calls).toEqual([[{ type }]]);
});
