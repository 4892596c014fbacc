import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import type {OwnCase} from '../../../../domain/support/cases/ownCase';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useTheme, type Tone} from '../../../context/ThemeContext';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useCaseWords} from './useCaseWords';
import {Icon} from '../../../components/Icon';

const TONES: Record<OwnCase['stage'], Tone> = {
  withStaff: 'info',
  withPerson: 'warning',
  closed: 'neutral',
};

export function StageTag({stage}: Pick<OwnCase, 'stage'>) {
  const {t} = useTranslation();

  return <Tag tone={TONES[stage]} label={t(`help.stages.${stage}`)} />;
}

export function OwnCaseRow({own}: {own: OwnCase}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const {colors} = useTheme();
  const {title, kind, result} = useCaseWords(own);
  const {id: caseId, session, startedAt, stage, unread} = own;

  return (
    <Card onPress={() => navigation.navigate('Case', {caseId})}>
      <Row>
        <Column grow gap={2}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted">
            {session
              ? `${format.dayAndTime(session.startAt, now)} · ${session.withName}`
              : [kind, format.day(startedAt, now)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Icon of={ChevronRight} size={20} color={colors.muted} />
      </Row>
      {own.result?.outcome === 'remedied' && (
        <Text variant="small">{result}</Text>
      )}
      <Row wrap>
        <StageTag stage={stage} />
        {unread && <Tag tone="success" label={t('help.unread')} />}
      </Row>
    </Card>
  );
}
