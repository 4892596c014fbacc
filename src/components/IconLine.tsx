import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Text, type TextProps} from './Text';
import {Icon} from './Icon';

/** One fact with its icon. */
export function IconLine({
  icon,
  variant = 'body',
  ...text
}: TextProps & {icon: LucideIcon}) {
  const {colors, roomForText} = useTheme();
  const large = variant === 'body' || variant === 'strong';

  return (
    <View style={[styles.line, large && styles.roomy]}>
      <View style={[styles.icon, {height: roomForText(large ? 23 : 20)}]}>
        <Icon
          of={icon}
          size={large ? 20 : 16}
          color={colors[text.color ?? 'primary']}
        />
      </View>
      <Text variant={variant} style={styles.text} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexShrink: 1, gap: 6},
  roomy: {gap: 12},
  icon: {justifyContent: 'center'},
  text: {flexShrink: 1, minWidth: 0},
});
