'use no memo';

import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { parseTransportAction } from '@/device/glance/transport-action';
import type { WidgetCommand, WidgetContent, Widgets } from '@/device/glance/widgets';
import { getPalettes } from '@/theme/palette';

import { BarWidget } from './bar-widget';
import { CoverWidget } from './cover-widget';
import { LargeWidget } from './large-widget';
import { WIDGET_NAMES, type WidgetName } from './widget-names';

const LAYOUTS = { BarWidget, CoverWidget, LargeWidget };

function toCommand({ widgetAction, clickAction }: WidgetTaskHandlerProps): WidgetCommand | null {
  if (widgetAction === 'WIDGET_DELETED') return null;
  if (widgetAction !== 'WIDGET_CLICK') return { type: 'redraw' };
  return { type: parseTransportAction(clickAction) ?? 'refresh' };
}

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
    async render(content) {
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (info) => buildWidget(widgetName, info, content),
        });
      }
    },
    setCommandHandler(handler) {
      registerWidgetTaskHandler(async (task) => {
        const command = toCommand(task);
        if (command) await handler(command);
      });
    },
  };
}
