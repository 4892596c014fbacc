import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MOST_DOCUMENTS,
  type CredentialDocument,
} from '../../../../domain/verification/documents';
import type {TherapistProfile} from '../../../../domain/verification/profile';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {DocumentRow} from '../DocumentRow';
import {Field} from '../../../components/Field';
import {IconButton} from '../../../components/IconButton';
import {Progress} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useRemoveDocumentMutation} from '../../../store/verification';
import {describeFailure} from '../../../utils/toast';
import type {Uploader} from './useUpload';

function RemoveSheet({
  document,
  onClose,
}: {
  document: CredentialDocument;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const [remove, {isLoading, error}] = useRemoveDocumentMutation();

  return (
    <ConfirmSheet
      visible
      title={t('profile.documents.removeTitle')}
      text={document.name}
      failure={error}
      onClose={onClose}
      confirm={{
        variant: 'danger',
        label: t('profile.documents.remove'),
        busy: isLoading,
        onPress: async () =>
          (await remove({documentId: document.id})).error ?? onClose(),
      }}
    />
  );
}

interface DocumentsFieldProps {
  profile: TherapistProfile;
  uploader: Uploader;
  /** Says so while there is no document. */
  required: boolean;
}

export function DocumentsField({
  profile: {id, documents},
  uploader,
  required,
}: DocumentsFieldProps) {
  const {t} = useTranslation();
  const [removing, setRemoving] = useState<CredentialDocument>();
  const {name, share = 0, failure, retry, isBusy} = uploader;
  const percent = Math.round(100 * share);

  return (
    <Field
      label={t('profile.documents.title')}
      error={
        required && documents.length === 0 && !isBusy && !failure
          ? t('refusals.documentsMissing')
          : undefined
      }>
      <Text variant="small" color="muted">
        {t('profile.documents.hint')}
      </Text>
      {documents.map(document => (
        <DocumentRow
          key={document.id}
          therapistId={id}
          document={document}
          action={
            <IconButton
              icon={Trash}
              color="muted"
              label={`${t('profile.documents.remove')} ${document.name}`}
              onPress={() => setRemoving(document)}
            />
          }
        />
      ))}
      {isBusy && (
        <Card>
          <Progress
            label={t('profile.documents.uploading', {name, percent})}
            done={percent}
            total={100}
          />
        </Card>
      )}
      {failure ? (
        <Banner
          tone="danger"
          text={[name, describeFailure(failure)].filter(Boolean).join(': ')}
          action={retry && {label: t('common.retry'), onPress: retry}}
        />
      ) : null}
      {documents.length < MOST_DOCUMENTS ? (
        <Button
          variant="outline"
          icon={Upload}
          label={t('profile.documents.add')}
          disabled={isBusy}
          onPress={uploader.pick}
        />
      ) : (
        <Banner tone="neutral" text={t('refusals.tooManyDocuments')} />
      )}
      {removing && (
        <RemoveSheet
          document={removing}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Field>
  );
}
