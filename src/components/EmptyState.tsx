import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme, type Tone} from '../context/ThemeContext';
import {Text} from './Text';
import {Icon} from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text?: string;
  tone?: Tone;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  text,
  tone = 'info',
  children,
}: EmptyStateProps) {
  const {fill, ink} = useTheme().tones[tone];

  return (
    <View style={styles.state}>
      <View style={[styles.disc, {backgroundColor: fill}]}>
        <Icon of={icon} size={30} color={ink} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} centered>
        {title}
      </Text>
      {text ? (
        <Text color="muted" centered>
          {text}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {alignItems: 'center', gap: 8, paddingVertical: 16},
  disc: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 4,
    borderRadius: 34,
  },
  actions: {alignSelf: 'stretch', gap: 8, marginTop: 8},
});
