import { Image } from 'expo-image';

export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      source={require('../../../assets/brand/mark.png')}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
