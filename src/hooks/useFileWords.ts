import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {isPhoto, type SealedFile} from '../../domain/core/files/file';

const KB = 1024;

/** How a file is named and described in the viewer's language. */
export function useFileWords() {
  const {t, i18n} = useTranslation();
  const {language} = i18n;

  return useMemo(() => {
    const size = (bytes: number) =>
      bytes < KB * KB
        ? `${Math.ceil(bytes / KB)} KB`
        : `${(bytes / KB / KB).toLocaleString(language, {maximumFractionDigits: 1})} MB`;
    const kind = (file: SealedFile) =>
      isPhoto(file) ? t('files.photo') : 'PDF';

    return {
      size,
      name: (file: SealedFile) =>
        file.name || t(isPhoto(file) ? 'files.photo' : 'files.document'),
      /** `PDF · 1,2 MB` */
      facts: (file: Pick<SealedFile, 'type' | 'size'>) =>
        `${file.type.toUpperCase()} · ${size(file.size)}`,
      /** `PDF · Dormir mejor`, where it stands for a message. */
      preview: (file: SealedFile) =>
        [kind(file), file.name].filter(Boolean).join(' · '),
    };
  }, [t, language]);
}
