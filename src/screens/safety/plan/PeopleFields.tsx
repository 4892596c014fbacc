import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {MOST_PEOPLE, NOBODY, type Person} from '../../../../domain/safety/plan';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Layout';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {PersonFields} from './PersonFields';
import type {PersonReading} from './usePersonReader';

interface PeopleFieldsProps {
  people: Person[];
  read(typed: Person): PersonReading;
  tried: boolean;
  onChange(people: Person[]): void;
}

export function PeopleFields({
  people,
  read,
  tried,
  onChange,
}: PeopleFieldsProps) {
  const {t} = useTranslation();
  const replace = (place: number, ...next: Person[]) =>
    onChange(people.flatMap((person, at) => (at === place ? next : person)));

  return (
    <Section title={t('safetyPlan.people')}>
      {people.map((person, at) => {
        const title = t('safetyPlan.person.title', {place: at + 1});
        return (
          <Card key={at} role="group" aria-label={title}>
            <Row spread>
              <Text variant="strong">{title}</Text>
              <IconButton
                icon={Trash}
                color="muted"
                label={t('safetyPlan.person.remove', {
                  name: person.name || title,
                })}
                onPress={() => replace(at)}
              />
            </Row>
            <PersonFields
              typed={person}
              reading={read(person)}
              tried={tried}
              onChange={typed => replace(at, typed)}
            />
          </Card>
        );
      })}
      {people.length < MOST_PEOPLE && (
        <Button
          variant="outline"
          icon={UserPlus}
          label={t('safetyPlan.person.add')}
          onPress={() => onChange([...people, NOBODY])}
        />
      )}
    </Section>
  );
}
