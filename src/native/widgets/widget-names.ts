/** Prebuild generates a Java class per name. Renaming one removes it from users' home screens. */
export const WIDGET_NAMES = ['BarWidget', 'CoverWidget', 'LargeWidget'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];
