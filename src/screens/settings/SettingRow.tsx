import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from '../../components/Layout';
import {OptionSheet, type Options} from '../../components/OptionSheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {Icon} from '../../components/Icon';

interface LabelProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
}

export function SettingLabel({icon, title, detail}: LabelProps) {
  const {colors, isLargeText} = useTheme();

  return (
    <Row gap={12} style={styles.label}>
      {!isLargeText && <Icon of={icon} size={22} color={colors.primary} />}
      <Column grow gap={0}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function SettingRow({
  onPress,
  ...label
}: LabelProps & {onPress(): unknown}) {
  const {colors} = useTheme();
  const {title, detail} = label;

  return (
    <Touchable
      aria-label={detail ? `${title}: ${detail}` : title}
      onPress={() => onPress()}>
      <Row>
        <Column grow>
          <SettingLabel {...label} />
        </Column>
        <Icon of={ChevronRight} size={20} color={colors.muted} />
      </Row>
    </Touchable>
  );
}

/** Shows the present choice, and opens the list of the others. */
export function ChoiceRow<Value>({
  icon,
  title,
  ...choice
}: Omit<LabelProps, 'detail'> & Options<Value>) {
  const [open, setOpen] = useState(false);

  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        detail={choice.options.find(({value}) => value === choice.value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet title={title} onClose={() => setOpen(false)} {...choice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({label: {minHeight: 56, paddingVertical: 10}});
