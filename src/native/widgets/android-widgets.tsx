'use no memo';

import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { parseTransportAction } from '@/device/glance/transport-action';
import type { WidgetContent, Widgets } from '@/device/glance/widgets';
import { grantLauncherAccess } from '@/native/glance/android-widget-access';
import { getPalettes } from '@/theme/palette';

import { BarWidget } from './bar-widget';
import { CoverWidget } from './cover-widget';
import { LargeWidget } from './large-widget';
import { WIDGET_NAMES, type WidgetName } from './widget-names';

const LAYOUTS = { BarWidget, CoverWidget, LargeWidget };

/** A tap outside a widget's buttons opens `tapUrl`. */
export function createAndroidWidgets(tapUrl: string): Widgets {
  function buildWidget(
    name: WidgetName,
    info: WidgetInfo,
    content: WidgetContent,
  ): WidgetRepresentation {
    const Layout = LAYOUTS[name];
    const palettes = getPalettes();
    const buildVariant = (scheme: 'light' | 'dark') => (
      <Layout
        content={content}
        getColor={(role) => `#${palettes[scheme][role].slice(1)}`}
        widthDp={info.width}
        heightDp={info.height}
        tapUrl={tapUrl}
      />
    );
    if (content.theme !== 'system') return buildVariant(content.theme);
    return { light: buildVariant('light'), dark: buildVariant('dark') };
  }

  return {
    async hasPlacedWidget() {
      const widgetsByName = await Promise.all(WIDGET_NAMES.map((name) => getWidgetInfo(name)));
      return widgetsByName.flat().length > 0;
    },
    async render(content) {
      // The user may have changed launchers since the last render.
      await grantLauncherAccess();
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (info) => buildWidget(widgetName, info, content),
        });
      }
    },
    setCommandHandler(handler) {
      registerWidgetTaskHandler(({ clickAction }) =>
        handler({ type: parseTransportAction(clickAction) ?? 'refresh' }),
      );
    },
  };
}
