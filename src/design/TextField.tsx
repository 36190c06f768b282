import {
  createContext,
  use,
  useState,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { useAnnouncement } from './screenReader';
import { Text } from './Text';
import { useIsLargeText } from './textSpace';
import { createThemedStyles, useTheme } from './theme';
import { radius, spacing } from './tokens';
import { useIsRtl } from './useIsRtl';

const INPUT_HEIGHT = 48;
const INPUT_MAX_FONT_SCALE = 1.8;

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet provides the input component that lifts it above the keyboard. */
export const InputComponentContext = createContext<{ Input: InputComponent }>({ Input: TextInput });

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  icon?: IconComponent;
  /** Shown after the text, such as "mg". */
  unit?: string;
  hint?: string;
  error?: string;
  /** Takes the free width of a `Row`. */
  fills?: boolean;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" weight="semibold" color="symptom">
      {message}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  unit,
  hint,
  error,
  fills,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { Input } = use(InputComponentContext);
  const styles = useStyles();
  const { colors, mode } = useTheme();
  // Unlike text, an input is not realigned in a right-to-left layout.
  const alignment = useIsRtl() ? styles.rightAligned : styles.leftAligned;
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs" fills={fills}>
      {!isLabelHidden && (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      )}
      <Row gap="sm" style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && !isLargeText && (
          <View style={inputProps.multiline && styles.firstLineIcon}>
            <Icon icon={icon} color="secondaryText" />
          </View>
        )}
        <Input
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={INPUT_MAX_FONT_SCALE}
          keyboardAppearance={mode}
          autoComplete="off"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, alignment, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {!!unit && (
          <Text color="secondaryText" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Row>
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, typeface }) => ({
  box: {
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.symptom },
  firstLineIcon: { height: INPUT_HEIGHT, alignSelf: 'flex-start', justifyContent: 'center' },
  leftAligned: { textAlign: 'left' },
  rightAligned: { textAlign: 'right' },
  input: {
    ...typeface.weights.semibold,
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    paddingVertical: spacing.md,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    ...typeface.weights.regular,
    paddingVertical: 14,
    fontSize: 15,
    maxHeight: 160,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0 },
}));
