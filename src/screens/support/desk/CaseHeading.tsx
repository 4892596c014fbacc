import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CaseFile} from '../../../../domain/support/desk/caseFile';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {PageTitle} from '../../../components/PageTitle';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useUser} from '../../../hooks/useUser';
import {
  useGiveCaseBackMutation,
  useTakeCaseMutation,
} from '../../../store/support/desk';
import {showFailure} from '../../../utils/toast';
import {CaseTags} from './CaseTags';
import {useDeskWords} from './useDeskWords';

function TakeButton({file: {id: caseId, takenBy}}: {file: CaseFile}) {
  const {t} = useTranslation();
  const [take, taking] = useTakeCaseMutation();
  const [giveBack, givingBack] = useGiveCaseBackMutation();
  const isMine = takenBy?.id === useUser().id;
  const takeLabel = takenBy
    ? t('desk.takeOver', {name: takenBy.name})
    : t('desk.take');

  return (
    <Button
      variant="outline"
      label={isMine ? t('desk.giveBack') : takeLabel}
      busy={taking.isLoading || givingBack.isLoading}
      style={styles.button}
      onPress={() =>
        (isMine
          ? giveBack({caseId})
          : take({caseId, holderId: takenBy?.id ?? null})
        )
          .unwrap()
          .catch(showFailure)
      }
    />
  );
}

interface CaseHeadingProps {
  file: CaseFile;
  onRefresh(): unknown;
}

export function CaseHeading({file, onRefresh}: CaseHeadingProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {kindOf, reasonOf} = useDeskWords();
  const reason = reasonOf(file);
  const kind = kindOf(file);
  const opened = t('desk.openedAt', {
    when: format.dateAndTime(file.createdAt, 'medium'),
  });

  return (
    <Card>
      <Row>
        <Column grow gap={2}>
          <PageTitle>{reason ?? kind}</PageTitle>
          <Text variant="small" color="muted">
            {reason ? `${kind}\n${opened}` : opened}
          </Text>
        </Column>
        <IconButton
          icon={RefreshCw}
          color="muted"
          label={t('desk.refresh')}
          onPress={onRefresh}
        />
      </Row>
      <Row wrap gap={12}>
        <View style={styles.tags}>
          <CaseTags row={file} />
        </View>
        {file.status === 'open' && <TakeButton file={file} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The tags take a line's spare room, so the button widens only on a line of its own.
  tags: {flexGrow: 100, flexShrink: 1},
  button: {flexGrow: 1, flexShrink: 1},
});
