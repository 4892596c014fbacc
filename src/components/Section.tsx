import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface SectionProps {
  title: string;
  /** A few quiet words across from the title. */
  aside?: string;
  /** Left out above a `ListScreen`'s rows. */
  children?: ReactNode;
}

export function Section({title, aside, children}: SectionProps) {
  return (
    <Column gap={12}>
      <Row spread wrap gap={12} style={styles.top}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {aside ? (
          <Text variant="small" color="muted">
            {aside}
          </Text>
        ) : null}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({top: {rowGap: 4}});
