import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Above this font scale, two labels no longer fit side by side. */
const MAX_ROW_FONT_SCALE = 1.2;

/** Buttons of equal width side by side, or stacked when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_ROW_FONT_SCALE) return <View className="gap-2.5">{children}</View>;
  return (
    <View className="flex-row items-center gap-2.5">
      {Children.map(children, (button) => button && <View className="flex-1">{button}</View>)}
    </View>
  );
}
