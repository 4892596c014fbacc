import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {FilledForm} from '../../../../domain/core/forms/form';
import {isScale, scoreAnswers} from '../../../../domain/record/scales/score';
import {Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {useScoreWords} from './useScoreWords';

/** A scale's total, its band and any risk, for the therapist. Any other form has none. */
export function ScoreTags({filled}: {filled: FilledForm}) {
  const {t} = useTranslation();
  const words = useScoreWords();
  if (!isScale(filled.form)) {
    return null;
  }
  const {total, risk} = scoreAnswers(filled.form, filled.answers);

  return (
    <Row wrap gap={6} style={styles.tags}>
      <Tag
        tone={total === null ? 'neutral' : 'info'}
        label={words.score(filled)}
      />
      {risk && (
        <Tag tone="danger" icon={TriangleAlert} label={t('scales.risk')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({tags: {paddingTop: 4}});
