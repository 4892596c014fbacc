import {StyleSheet, View, type ViewProps} from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({gap = 8, grow, style, ...props}: LayoutProps) {
  return <View style={[{gap}, grow && styles.grow, style]} {...props} />;
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({wrap, spread, style, ...props}: RowProps) {
  return (
    <Column
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
