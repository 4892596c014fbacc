import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Theme} from '../context/ThemeContext';
import {Column} from './Layout';
import {RevealedAtEachTry} from './Revealed';
import {Text} from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Translated text, or a text key such as the schemas in `domain/` give. */
  error?: string;
}

/** A label above any input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {children?: ReactNode}) {
  const {t} = useTranslation();

  return (
    <Column>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <RevealedAtEachTry>
          <Text role="alert" variant="small" tone="danger">
            {t(error, {defaultValue: error})}
          </Text>
        </RevealedAtEachTry>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The outlined box that every kind of input shares. */
export const inputStyles = ({
  colors,
  tones,
  fonts,
  radius,
  roomForText,
}: Theme) =>
  StyleSheet.create({
    box: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 12,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: {borderColor: tones.danger.ink},
    value: {flex: 1},
    input: {
      flex: 1,
      minWidth: 0,
      paddingVertical: 12,
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontSize: 16,
      fontFamily: fonts.regular,
      color: colors.text,
    },
    multiline: {
      minHeight: roomForText(140),
      lineHeight: 23,
      textAlignVertical: 'top',
    },
  });
