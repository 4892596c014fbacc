import type {ReactNode} from 'react';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {useFormat} from '../../utils/useFormat';

/** A proposal's dates at a glance. */
export function PlanDates({
  starts,
  children,
}: {
  starts: number[];
  children?: ReactNode;
}) {
  const format = useFormat();

  return (
    <Card>
      <Row wrap gap={6}>
        {starts.map(at => (
          <Tag
            key={at}
            label={`${format.date(at, 'short')}, ${format.time(at)}`}
          />
        ))}
      </Row>
      {children}
    </Card>
  );
}
