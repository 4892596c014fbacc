import type {ReactNode} from 'react';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';

interface SettingsCardProps {
  title: string;
  children: ReactNode;
}

export function SettingsCard({title, children}: SettingsCardProps) {
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
