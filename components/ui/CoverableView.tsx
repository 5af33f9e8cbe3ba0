import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/**
 * Fills its parent, and is hidden from screen readers while `isCovered`. It is never flattened: otherwise each change of
 * `aria-hidden` would move its children to another native parent, which detaches the screens and any focused input.
 */
export function CoverableView({ isCovered, ...viewProps }: ViewProps & { isCovered: boolean }): ReactNode {
  return <View collapsable={false} aria-hidden={isCovered} style={StyleSheet.absoluteFill} {...viewProps} />;
}
