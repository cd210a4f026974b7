import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface VerticalGradientProps {
  /** CSS colour stops from top to bottom, such as `#00000000 40%`. */
  stops: string[];
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

export function VerticalGradient({
  stops,
  style = StyleSheet.absoluteFill,
}: VerticalGradientProps) {
  const gradient = `linear-gradient(to bottom, ${stops.join(', ')})`;
  // React Native reads only the prefixed property, and react-native-web only the plain one.
  const gradientStyle = { experimental_backgroundImage: gradient, backgroundImage: gradient };
  return <View style={[styles.passThrough, gradientStyle, style]} />;
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'none' } });
