import type {LucideIcon} from 'lucide-react-native';
import {Card} from '../../components/Card';
import {IconLine} from '../../components/IconLine';
import {Section} from '../../components/Section';

interface IconListProps {
  title: string;
  points: [icon: LucideIcon, text: string][];
}

export function IconList({title, points}: IconListProps) {
  return (
    <Section title={title}>
      <Card>
        {points.map(([icon, text]) => (
          <IconLine key={text} icon={icon}>
            {text}
          </IconLine>
        ))}
      </Card>
    </Section>
  );
}
