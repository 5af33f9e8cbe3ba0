import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { DiscoveredMat } from '@/adapters/matLink/types';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { getSignalStrength, type SignalStrength } from '@/domain/mat/signalStrength';

import { SignalBars } from './SignalBars';

const STRENGTH_LABELS: Record<SignalStrength, string> = {
  strong: 'Strong signal',
  fair: 'Fair signal',
  weak: 'Weak signal',
};

interface DiscoveredMatRowProps {
  mat: DiscoveredMat;
  /** Without it, the row shows `mat` as connecting. */
  onSelect?: () => void;
}

export function DiscoveredMatRow({ mat, onSelect }: DiscoveredMatRowProps): ReactNode {
  const { colors } = useTheme();
  const isConnecting = onSelect === undefined;
  const strength = getSignalStrength(mat.rssi);
  const detail = isConnecting ? 'Connecting…' : STRENGTH_LABELS[strength];
  return (
    <Touchable aria-label={`${mat.name}, ${detail}`} aria-busy={isConnecting} onPress={onSelect}>
      <Card style={styles.row}>
        <IconBadge icon="wave-square" tone="breathing" size="card" />
        <View style={styles.text}>
          <AppText variant="button">{mat.name}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {isConnecting ? (
          <ActivityIndicator color={colors.tint} />
        ) : (
          <>
            <SignalBars strength={strength} />
            <Icon name="chevron-right" size="sm" />
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md, paddingLeft: SPACING.md },
  text: { flex: 1, gap: 2 },
});
