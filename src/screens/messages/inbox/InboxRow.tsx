import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useTheme} from '../../../context/ThemeContext';

interface InboxRowProps {
  name: string;
  at?: number;
  now: number;
  onPress(): void;
  /** What stands under the name. */
  children: ReactNode;
}

/** A person and a time, over a few words of theirs. */
export function InboxRow({name, at, now, onPress, children}: InboxRowProps) {
  const {isLargeText, roomForText} = useTheme();
  const format = useFormat();
  const whenOf = (time: number) =>
    format.dateOf(time) === format.dateOf(now)
      ? format.time(time)
      : format.shortDay(time, now);

  return (
    <Card onPress={onPress} style={styles.card}>
      {!isLargeText && <Avatar name={name} size={48} />}
      <Column grow gap={2}>
        <Row wrap style={styles.top}>
          <Text
            variant="strong"
            style={[styles.name, {flexBasis: roomForText(110)}]}>
            {name}
          </Text>
          {at !== undefined && (
            <Text variant="caption" color="muted">
              {whenOf(at)}
            </Text>
          )}
        </Row>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingVertical: 14},
  top: {alignItems: 'baseline', rowGap: 0},
  name: {flexGrow: 1, flexShrink: 1},
});
