import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { countCodePoints } from '@/domain/text';
import { formatNumber } from '@/i18n/formatters';

import { AppText } from './app-text';
import { InlineMessage } from './inline-message';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography, useColors, useIsDark } from './theme';

// `maxLength` is omitted because it disturbs Japanese input on iOS; callers validate on save or blur.
type TextFieldProps = Omit<TextInputProps, 'maxLength' | 'value'> & {
  value: string;
  label: string;
  /** `inside` puts the label at the leading edge and right-aligns the text. `hidden` keeps it for screen readers. */
  labelPosition?: 'above' | 'inside' | 'hidden';
  /** Shows a counter. Longer text can still be typed. */
  lengthLimit?: number;
  errorMessage?: string | null;
  /** A pill as tall as an icon button, for a header. */
  isCompact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  labelPosition = 'above',
  lengthLimit,
  errorMessage,
  isCompact = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.surface;
  const { multiline: isMultiline, value } = inputProps;

  return (
    <View style={styles.field}>
      {labelPosition === 'above' && (
        <AppText aria-hidden variant="label" color="textSecondary" style={styles.labelAbove}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isMultiline ? styles.multilineBox : styles.singleLineBox,
          isCompact && styles.compactBox,
          { backgroundColor: colors.surface, borderColor: errorMessage ? colors.danger : focusColor },
        ]}
      >
        {labelPosition === 'inside' && (
          <AppText aria-hidden style={styles.labelInside}>
            {label}
          </AppText>
        )}
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isMultiline ? styles.multilineInput : styles.singleLineInput,
            isCompact && styles.compactInput,
            labelPosition === 'inside' && styles.trailingInput,
            { color: colors.text },
            style,
          ]}
        />
        {lengthLimit !== undefined && (
          <LengthCounter length={countCodePoints(value.trim())} lengthLimit={lengthLimit} />
        )}
        {trailing}
      </View>
      {errorMessage ? <InlineMessage type="error" message={errorMessage} /> : null}
    </View>
  );
}

function LengthCounter({ length, lengthLimit }: { length: number; lengthLimit: number }): ReactElement {
  return (
    <AppText
      variant="caption"
      color={length > lengthLimit ? 'danger' : 'textSecondary'}
      isNumeric
      maxFontSizeMultiplier={1}
      style={styles.counter}
    >
      {`${formatNumber(length)} / ${formatNumber(lengthLimit)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelAbove: { paddingHorizontal: spacing.xs },
  labelInside: { maxWidth: '50%' },
  box: { paddingHorizontal: spacing.md, borderWidth: 2, borderRadius: radius.button },
  singleLineBox: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactBox: { minHeight: sizes.touchTarget, borderRadius: radius.round },
  multilineBox: { paddingBottom: spacing.sm },
  // The box draws the focus ring.
  input: {
    fontSize: typography.button.fontSize,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  singleLineInput: { flex: 1, minWidth: 0 },
  compactInput: { paddingVertical: spacing.sm },
  multilineInput: { minHeight: 88, maxHeight: 220, textAlignVertical: 'top' },
  trailingInput: { textAlign: 'right', fontWeight: '600', fontVariant: ['tabular-nums'] },
  counter: { textAlign: 'right' },
});
