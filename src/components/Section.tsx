import type {ReactNode} from 'react';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface SectionProps {
  title: string;
  /** A few quiet words across from the title. */
  aside?: string;
  children: ReactNode;
}

export function Section({title, aside, children}: SectionProps) {
  return (
    <Column gap={12}>
      <Row spread wrap gap={4}>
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
