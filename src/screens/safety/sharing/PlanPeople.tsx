import {useTranslation} from 'react-i18next';
import type {Person} from '../../../../domain/safety/plan';
import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Layout';
import {useSafetyPlan} from '../plan/useSafetyPlan';

interface PlanPeopleProps {
  /** That of the present contact. */
  number?: string;
  onPick(person: Person): void;
}

/** Offers the people of the patient's safety plan as an emergency contact. */
export function PlanPeople({number, onPick}: PlanPeopleProps) {
  const {t} = useTranslation();
  const people = useSafetyPlan().plan.people.filter(person =>
    person.number.startsWith('+'),
  );

  return people.length > 0 ? (
    <Field label={t('sharing.editor.fromPlan')}>
      <Row wrap>
        {people.map((person, at) => (
          <Chip
            key={at}
            role="button"
            label={person.name}
            selected={person.number === number}
            onPress={() => onPick(person)}
          />
        ))}
      </Row>
    </Field>
  ) : null;
}
