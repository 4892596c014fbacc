import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';

interface ColumnsProps {
  /** The narrowest that a column may be while it has a neighbour. */
  least?: number;
  children: ReactNode;
}

/** Its children side by side in equal columns, or one under the other where there is no room. */
export function Columns({least = 340, children}: ColumnsProps) {
  const {roomForText} = useTheme();
  return (
    <View style={styles.columns}>
      {Children.map(Children.toArray(children), child => (
        <View style={[styles.column, {flexBasis: roomForText(least)}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: 16},
  column: {flexGrow: 1, flexShrink: 1, gap: 16, minWidth: 0},
});
