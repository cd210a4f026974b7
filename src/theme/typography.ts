import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { StyleSheet } from 'react-native';

export const HEADING_FONTS = { SpaceGrotesk_600SemiBold, SpaceGrotesk_700Bold };

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 44, lineHeight: 52 },
  pageTitle: {
    fontFamily: 'SpaceGrotesk_700Bold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  headline: {
    fontFamily: 'SpaceGrotesk_600SemiBold',
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.25,
  },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  denseTitle: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  bodyLarge: { fontSize: 16, lineHeight: 24 },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600', fontVariant: ['tabular-nums'] },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;
