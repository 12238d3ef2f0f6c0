import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

interface ScrubberProps {
  label: string;
  /** An integer from 0 to `maxValue`. The values divide the width equally. */
  value: number;
  maxValue: number;
  valueText: string;
  /** The change of one VoiceOver swipe. */
  step?: number;
  onChange: (value: number) => void;
  children: ReactNode;
}

/** Makes its content one target that picks a value by horizontal position, by tapping or dragging. */
export function Scrubber({
  label,
  value,
  maxValue,
  valueText,
  step = 1,
  onChange,
  children,
}: ScrubberProps): ReactNode {
  const [width, setWidth] = useState(1);

  function pickValue({ nativeEvent }: GestureResponderEvent): void {
    const pickedValue = clamp(
      Math.floor((nativeEvent.locationX / width) * (maxValue + 1)),
      0,
      maxValue,
    );
    if (pickedValue !== value) onChange(pickedValue);
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const change = nativeEvent.actionName === 'increment' ? step : -step;
          onChange(clamp(value + change, 0, maxValue));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={pickValue}
        onResponderMove={pickValue}
        className="absolute inset-0"
      />
    </View>
  );
}
