import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import type {RiskMark} from '../../../services/safety/riskMarks';
import {useTheme} from '../../../context/ThemeContext';
import {useFormat} from '../../../hooks/useFormat';
import {useEmergencySheet} from './useEmergencySheet';

interface RiskRowProps {
  mark: RiskMark;
  title: string;
  now: number;
}

export function RiskRow({mark, title, now}: RiskRowProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const emergency = useEmergencySheet(mark);
  const when = useFormat().dayAndTime(mark.at, now);

  return (
    <ListRow
      title={title}
      icon={TriangleAlert}
      tone="danger"
      subtitle={`${t('risk.mark')}\n${when}`}
      action={
        <>
          {isLargeText ? (
            <Button
              {...emergency.button}
              variant="danger"
              aria-label={emergency.button.label}
              label={t('risk.details')}
            />
          ) : (
            <IconButton {...emergency.button} color="crisis" />
          )}
          {emergency.sheet}
        </>
      }
      onPress={() => navigation.navigate('Thread', {threadId: mark.id})}
    />
  );
}
