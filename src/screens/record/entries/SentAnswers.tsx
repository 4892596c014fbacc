import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isRiskAnswer,
  type FilledForm,
  type Question,
} from '../../../../domain/core/forms/form';
import {Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {questionsWithRisk} from '../../../services/safety/speaksOfRisk';
import {FilledFormView} from '../../../components/forms/FilledFormView';

/** A form that the patient sent. Home says only that it may speak of a risk, and this shows where. */
export function SentAnswers({filled}: {filled: FilledForm}) {
  const {t} = useTranslation();
  const {answers} = filled;
  const [found, setFound] = useState<string[]>([]);

  useEffect(() => {
    questionsWithRisk(answers).then(setFound);
  }, [answers]);

  function markOn(question: Question) {
    const isChosen = isRiskAnswer(question, answers[question.id]);
    return isChosen || found.includes(question.id) ? (
      <>
        <Row>
          <Tag
            tone="danger"
            icon={TriangleAlert}
            label={t(isChosen ? 'scales.risk' : 'risk.mark')}
          />
        </Row>
        {!isChosen && (
          <Text variant="caption" color="muted">
            {t('risk.limits')}
          </Text>
        )}
      </>
    ) : null;
  }

  return <FilledFormView filled={filled} markOn={markOn} />;
}
