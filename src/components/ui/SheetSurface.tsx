import { View } from 'react-native';

export function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-3xl bg-card" />;
}

export function SheetHandle() {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-outline/50" />
    </View>
  );
}
