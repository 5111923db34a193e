import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const SLIDER_STYLE = { height: 44 };

interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  minValue: number;
  /** The thumb stops here, which can be short of the end of the track. */
  maxValue: number;
  trackEndValue: number;
  onChange: (value: number) => void;
}

/** Moves in whole steps. */
export function Slider({
  label,
  value,
  valueText,
  minValue,
  maxValue,
  trackEndValue,
  onChange,
}: SliderProps): ReactNode {
  const { colors } = useTheme();

  function changeValue(newValue: number): void {
    onChange(Math.min(Math.max(newValue, minValue), maxValue));
  }

  // The native slider ignores `aria-*` props, and VoiceOver does not see it as adjustable.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={minValue}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(nativeEvent.actionName === 'increment' ? value + 1 : value - 1)
      }
    >
      <View aria-hidden>
        <NativeSlider
          testID="slider"
          minimumValue={minValue}
          maximumValue={trackEndValue}
          upperLimit={maxValue}
          step={1}
          value={value}
          onValueChange={changeValue}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={SLIDER_STYLE}
        />
      </View>
    </View>
  );
}
