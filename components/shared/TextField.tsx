import { useState, type ElementType, type ReactNode, type Ref } from 'react';
import { Keyboard, TextInput, View, type TextInputProps } from 'react-native';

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
  /** Short text under the field, such as a character count. */
  hint?: string;
  error?: string;
  /** Focuses the next field when Return is pressed. */
  onNext?: () => void;
  /** Makes a `multiline` field taller, with Return starting a new line. */
  isParagraph?: boolean;
  /** `BottomSheetTextInput` inside a sheet, so that the sheet rises with the keyboard. */
  InputComponent?: ElementType;
  ref?: Ref<TextInput>;
}

function buildReturnKeyProps(onNext: (() => void) | undefined): TextInputProps {
  const doneProps = {
    returnKeyType: 'done',
    blurOnSubmit: true,
    onSubmitEditing: Keyboard.dismiss,
  } as const;
  if (!onNext) return doneProps;
  return { ...doneProps, returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext };
}

export function TextField({
  label,
  isLabelHidden = false,
  tone = 'accent',
  icon,
  hint,
  error,
  onNext,
  isParagraph = false,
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={COLORS.textTertiary}
          selectionColor={COLORS[tone]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[INPUT_STYLE, isParagraph && { minHeight: 116 }]}
          {...(!isParagraph && buildReturnKeyProps(onNext))}
          {...inputProps}
        />
      </View>
      {hint !== undefined && (
        <AppText variant="caption" color="textTertiary" className="-mt-1 text-right">
          {hint}
        </AppText>
      )}
      <FieldError message={error} />
    </View>
  );
}
