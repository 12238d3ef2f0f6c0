import { useState, type ElementType, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { COLORS, RADII, TEXT_VARIANTS, type ColorName } from '@/constants/theme';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

/** The field's border shows focus, so the input draws no outline of its own. */
const INPUT_STYLE = {
  ...TEXT_VARIANTS.input,
  color: COLORS.textPrimary,
  flex: 1,
  minWidth: 0,
  paddingVertical: 15,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  isLabelHidden?: boolean;
  tone?: ColorName;
  icon?: IconName;
  /** Short text at the end of the field, such as a character count. */
  suffix?: string;
  error?: string;
  /** Focuses the next field when Return is pressed. */
  onNext?: () => void;
  /** `BottomSheetTextInput` inside a sheet, so that the sheet rises with the keyboard. */
  InputComponent?: ElementType;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  tone = 'accent',
  icon,
  suffix,
  error,
  onNext,
  InputComponent = TextInput,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? COLORS[tone] : COLORS.borderStrong;
  return (
    <View className="gap-2.5">
      {!isLabelHidden && (
        <AppText variant="overline" color="textTertiary" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        className="flex-row items-center gap-2.5 border bg-surface px-4"
        style={{ borderColor: error ? COLORS.hijack : validBorderColor, borderRadius: RADII.input }}
      >
        {icon && <Icon name={icon} color="textTertiary" size={18} />}
        <InputComponent
          aria-label={label}
          keyboardAppearance="dark"
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={COLORS.textTertiary}
          selectionColor={COLORS[tone]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[INPUT_STYLE, inputProps.multiline && { minHeight: 116 }]}
          {...(onNext && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: onNext,
          })}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {suffix}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}
