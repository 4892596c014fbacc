import {useTranslation} from 'react-i18next';
import {FIRST_MEETING_MINUTES} from '../../../../domain/booking/firstMeeting';
import type {Availability} from '../../../../domain/scheduling/availability';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {Toggle} from '../../../components/Toggle';

const SWITCHES = ['firstMeeting', 'notTakingNew'] as const;

interface NewPatientsProps {
  hours: Availability;
  onChange(change: Partial<Availability>): void;
}

export function NewPatients({hours, onChange}: NewPatientsProps) {
  const {t} = useTranslation();

  return (
    <Section title={t('availability.newPatients.title')}>
      <Card>
        {SWITCHES.map(name => {
          const label = t(`availability.newPatients.${name}`);
          return (
            <Toggle
              key={name}
              label={label}
              on={!!hours[name]}
              onChange={on => onChange({[name]: on})}>
              <Text variant="strong">{label}</Text>
              <Text variant="small" color="muted">
                {t(`availability.newPatients.${name}Text`, {
                  minutes: FIRST_MEETING_MINUTES,
                })}
              </Text>
            </Toggle>
          );
        })}
      </Card>
    </Section>
  );
}
