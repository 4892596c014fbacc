import type {LucideIcon} from 'lucide-react-native';
import {useContext, useState} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {BehindLockContext} from '../context/BehindLockContext';
import {useStyles, useTheme} from '../context/ThemeContext';
import {noteActivity} from '../utils/idleness';
import {MOST_TEXT_SCALE} from '../context/theme';
import {Field, inputStyles, type FieldProps} from './Field';
import {Icon} from './Icon';

/** There is no `maxLength`: it would cut pasted text without a word. A schema names the limit. */
interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'maxLength' | 'onChange' | 'onFocus'> {
  icon?: LucideIcon;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const styles = useStyles(inputStyles);
  const {colors, isLargeText} = useTheme();
  const behindLock = useContext(BehindLockContext);
  const [focused, setFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {icon && !isLargeText && (
          <Icon of={icon} size={20} color={colors.muted} />
        )}
        <TextInput
          aria-label={label ?? input.placeholder}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          placeholderTextColor={colors.muted}
          onChange={noteActivity}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
          readOnly={behindLock || input.readOnly}
        />
      </View>
    </Field>
  );
}
