import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING, SECTION_GAP } from '@/constants/layout';
import { getTint, TINTS, type ColorName } from '@/constants/theme';

const GRADIENT_END = 0.42;
const FOOTER_PADDING = 12;

interface ScreenBackgroundProps {
  tone: ColorName;
  children: ReactNode;
}

/** The canvas and top inset, for a screen that does its own scrolling. */
export function ScreenBackground({ tone, children }: ScreenBackgroundProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <LinearGradient
        colors={[getTint(tone, TINTS.gradient), getTint(tone, 0)]}
        locations={[0, GRADIENT_END]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2 bg-background px-6"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: insets.bottom + FOOTER_PADDING }}
      {...props}
    />
  );
}

interface ScreenProps extends ScreenBackgroundProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Holds the primary action. It stays below the content and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ tone, header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenBackground tone={tone}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SECTION_GAP}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        tabIndex={0}
        contentContainerStyle={{
          flexGrow: 1,
          gap: SECTION_GAP,
          paddingHorizontal: PAGE_PADDING,
          paddingBottom: PAGE_PADDING + (footer ? 0 : insets.bottom),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenBackground>
  );
}
