import { Circle, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_QUALITY_SCORE } from '@/domain/sleep/qualityScore';

import { ChartCanvas } from './ChartCanvas';

const SIZE = 80;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const HALF_TURN = `A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${CENTER}`;
/** Clockwise from the top. */
const RING_PATH = `M${CENTER} ${CENTER - RING_RADIUS}${HALF_TURN} ${CENTER + RING_RADIUS}${HALF_TURN} ${CENTER - RING_RADIUS}`;

export function ScoreRing({ score }: { score: number }): ReactNode {
  const { badge, chart } = useTheme().colors.tones.sleep;

  function drawRing(): ReactNode {
    return (
      <>
        <Circle cx={CENTER} cy={CENTER} r={RING_RADIUS} style="stroke" strokeWidth={STROKE_WIDTH} color={badge} />
        <Path
          path={RING_PATH}
          end={score / MAX_QUALITY_SCORE}
          style="stroke"
          strokeWidth={STROKE_WIDTH}
          strokeCap="round"
          color={chart}
        />
      </>
    );
  }

  return (
    <View accessible role="img" aria-label={`Quality score: ${score} of ${MAX_QUALITY_SCORE}`} style={styles.ring}>
      <ChartCanvas height={SIZE} draw={drawRing} />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <AppText variant="title">{score}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { width: SIZE }, center: { alignItems: 'center', justifyContent: 'center' } });
