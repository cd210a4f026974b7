export const SCREEN_SIZES = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 412, height: 892 },
  phoneLandscape: { width: 892, height: 412 },
  tabletPortrait: { width: 800, height: 1280 },
  tablet: { width: 1280, height: 800 },
};
