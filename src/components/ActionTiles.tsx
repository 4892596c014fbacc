import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {Card} from './Card';
import {Row} from './Layout';
import {Text} from './Text';
import {useTheme} from '../context/ThemeContext';
import {Icon} from './Icon';

interface ActionTilesProps {
  actions: {icon: LucideIcon; label: string; onPress(): void}[];
}

export function ActionTiles({actions}: ActionTilesProps) {
  const {colors, roomForText} = useTheme();

  return (
    <Row wrap gap={8} style={styles.tiles}>
      {actions.map(({icon, label, onPress}) => (
        <Card
          key={label}
          onPress={onPress}
          style={[styles.tile, {flexBasis: roomForText(64)}]}>
          <Icon of={icon} size={28} color={colors.primary} />
          <Text variant="tag" centered>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    paddingVertical: 14,
  },
});
