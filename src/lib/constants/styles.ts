import { StyleSheet } from 'react-native';

/** For a container that takes no touches itself while its children do. */
export const PASS_THROUGH_STYLE = StyleSheet.create({
  container: { pointerEvents: 'box-none' }
}).container;
