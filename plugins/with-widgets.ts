import path from 'node:path';

import { type ConfigPlugin, withFinalizedMod, withPlugins, XML } from 'expo/config-plugins';
import kebabCase from 'lodash/kebabCase';
import set from 'lodash/set';
import snakeCase from 'lodash/snakeCase';
import type { Widget, WithAndroidWidgetsParams } from 'react-native-android-widget';

import { WIDGET_NAMES, type WidgetName } from '../src/native/widgets/widget-names';

/** The shortest period that Android allows. It bounds how long a killed app shows a stale track. */
const UPDATE_PERIOD_MS = 30 * 60_000;

const WIDGET_SIZES: Record<WidgetName, Omit<Widget, 'name'>> = {
  BarWidget: { minWidth: '250dp', minHeight: '48dp', targetCellWidth: 4, targetCellHeight: 1 },
  CoverWidget: { minWidth: '110dp', minHeight: '110dp', targetCellWidth: 2, targetCellHeight: 2 },
  LargeWidget: { minWidth: '280dp', minHeight: '140dp', targetCellWidth: 4, targetCellHeight: 2 },
};

const LIBRARY_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/space-grotesk/600SemiBold/SpaceGrotesk_600SemiBold.ttf',
  ],
  widgets: WIDGET_NAMES.map((name) => ({
    name,
    ...WIDGET_SIZES[name],
    // with-system-strings.ts defines both strings.
    label: `@string/${snakeCase(name)}_label`,
    description: `@string/${snakeCase(name)}_description`,
    previewImage: `./plugins/widget-previews/${kebabCase(name)}.png`,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  })),
};

/** The library writes `home_screen` alone, and has no option for the category. */
const withLockScreenCategory: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (mod) => {
      const xmlDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const name of WIDGET_NAMES) {
        const filePath = path.join(xmlDirectory, `widgetprovider_${name.toLowerCase()}.xml`);
        const xml = await XML.readXMLAsync({ path: filePath });
        set(xml, ['appwidget-provider', '$', 'android:widgetCategory'], 'home_screen|keyguard');
        await XML.writeXMLAsync({ path: filePath, xml });
      }
      return mod;
    },
  ]);

const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [['react-native-android-widget', LIBRARY_OPTIONS], withLockScreenCategory]);

export default withWidgets;
