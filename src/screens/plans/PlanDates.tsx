import type {ReactNode} from 'react';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {useFormat} from '../../hooks/useFormat';

/** A proposal's dates at a glance. */
export function PlanDates({
  starts,
  clashing = [],
  children,
}: {
  starts: number[];
  clashing?: number[];
  children?: ReactNode;
}) {
  const format = useFormat();

  return (
    <Card>
      <Row wrap gap={6}>
        {starts.map(at => (
          <Tag
            key={at}
            tone={clashing.includes(at) ? 'warning' : 'info'}
            label={format.dateAndTime(at, 'short')}
          />
        ))}
      </Row>
      {children}
    </Card>
  );
}
