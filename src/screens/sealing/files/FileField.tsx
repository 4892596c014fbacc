import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SealedFile} from '../../../../domain/core/files/file';
import {Button} from '../../../components/Button';
import {Field, type FieldProps} from '../../../components/Field';
import {FileFooter} from './FileFooter';
import {FileSheet} from './FileSheet';
import {FileView} from './FileView';

interface FileFieldProps extends FieldProps {
  value: SealedFile | undefined;
  onChange(file: SealedFile | undefined): void;
}

/** A form's one file. It goes up when the item that carries it is saved. */
export function FileField({value, onChange, ...field}: FileFieldProps) {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);

  return (
    <Field {...field}>
      {value ? (
        <FileView file={value}>
          <FileFooter
            icon={X}
            label={t('files.remove')}
            onPress={() => onChange(undefined)}
          />
        </FileView>
      ) : (
        <Button
          variant="outline"
          icon={Paperclip}
          label={t('files.attach')}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <FileSheet
          title={t('files.add')}
          onSealed={file => {
            setChoosing(false);
            onChange(file);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
