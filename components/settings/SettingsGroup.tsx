import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';

interface SettingsGroupProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
      {footnote !== undefined && (
        <AppText variant="footnote" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginTop: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.md },
});
