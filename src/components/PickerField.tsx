import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {useStyles, useTheme} from '../context/ThemeContext';
import {Field, inputStyles, type FieldProps} from './Field';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {Icon} from './Icon';

interface PickerFieldProps extends FieldProps {
  label: string;
  shown: string | undefined;
  icon: LucideIcon;
  onPress(): void;
}

/** A field whose value is picked, not typed. */
export function PickerField({
  shown,
  icon,
  onPress,
  ...field
}: PickerFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles(inputStyles);
  const {colors} = useTheme();
  const text = shown ?? t('common.choose');

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        style={[styles.box, !!field.error && styles.invalid]}>
        <Text color={shown ? 'text' : 'muted'} style={styles.value}>
          {text}
        </Text>
        <Icon of={icon} size={20} color={colors.muted} />
      </Touchable>
    </Field>
  );
}
