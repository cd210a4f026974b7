import { Image } from 'expo-image';

export function AppLogo({ size }: { size: number }) {
  return (
    <Image
      accessibilityLabel=""
      source={require('../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
