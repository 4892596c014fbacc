import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import {useTranslation} from 'react-i18next';
import {linesOf, type SafetyPlan} from '../../../../domain/safety/plan';
import {Card} from '../../../components/Card';
import {IconLine} from '../../../components/IconLine';
import {Text} from '../../../components/Text';
import {DialRow} from '../../../components/crisis/DialRow';

const PARTS = [
  ['helps', Heart],
  ['signs', Eye],
] as const;

/** For someone who is already in a crisis, so whom to call comes first and the warning signs last. */
export function PlanView({plan}: {plan: SafetyPlan}) {
  const {t} = useTranslation();
  const heading = (title: string) => (
    <Text variant="strong" role="heading" aria-level={3}>
      {title}
    </Text>
  );

  return (
    <>
      {plan.people.length > 0 && (
        <Card>
          {heading(t('safetyPlan.people'))}
          {plan.people.map((person, at) => (
            <DialRow key={at} {...person} />
          ))}
        </Card>
      )}
      {PARTS.filter(([part]) => plan[part]).map(([part, icon]) => (
        <Card key={part}>
          {heading(t(`safetyPlan.${part}.title`))}
          {linesOf(plan[part]).map((line, at) => (
            <IconLine key={at} icon={icon}>
              {line}
            </IconLine>
          ))}
        </Card>
      ))}
    </>
  );
}
