import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Adjustable } from '@/components/ui/Adjustable';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

interface AudioSliderProps {
  /** The name and the value that screen readers speak. */
  label: string;
  valueText: string;
  /** From 0 to 1, as are the arguments of `onSlide` and `onRelease`. */
  fraction: number;
  onSlide: (fraction: number) => void;
  onRelease?: (fraction: number) => void;
  /** Called by a screen reader's increment and decrement actions. */
  onAdjust: (direction: 1 | -1) => void;
}

/** Screen readers adjust the wrapper, because the native slider reports no release to them and speaks only a percentage. */
export function AudioSlider({ label, valueText, fraction, onSlide, onRelease, onAdjust }: AudioSliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Adjustable label={label} valueText={valueText} onAdjust={onAdjust}>
      <View aria-hidden>
        <Slider
          value={fraction}
          onValueChange={onSlide}
          onSlidingComplete={onRelease}
          minimumTrackTintColor={colors.tones.audio.chart}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.tones.audio.chart}
          style={styles.slider}
        />
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET_SIZE } });
