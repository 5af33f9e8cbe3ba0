import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';

import { Card } from './Card';

/** An inset card of rows with a separator between them. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { padding: 0, gap: 0 },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
