import { useImperativeHandle } from 'react';
import { FlatList, ScrollView, TextInput, View } from 'react-native';

export default function BottomSheet({ ref, children }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss() {}, close() {}, snapToIndex() {} }));
  return children;
}

export const BottomSheetModal = BottomSheet;
export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetFlatList = FlatList;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetView = View;
