import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {Country} from '../../domain/core/places';
import {fold} from '../../domain/core/text';
import type {Signature} from '../../domain/record/entry';
import {lightTheme} from '../context/theme';
import {serverNow} from '../services/core/clock';
import type {Contents} from '../services/core/documents/document';
import {useFormat} from './useFormat';
import {useHomeCountry} from './useHomeCountry';

const PRINT_ON_LETTER = 'CL CO CR DO GT MX NI PA PR SV VE'.split(' ');

export const letterheadOf = (
  t: TFunction,
  {name, licenseNumber, licenseCountry}: Partial<Signature> & {name: string},
) => ({
  issuer: name,
  credentials: licenseNumber
    ? t('documents.license', {
        number: licenseNumber,
        country: t(`labels.countries.${licenseCountry as Country}`),
      })
    : '',
});

export const pdfNameOf = (...words: string[]): string =>
  `${words.flatMap(one => fold(one).slice(0, 60).match(/\w+/g) ?? []).join('-')}.pdf`;

/** Gives a way to make a PDF file in the viewer's language, zone and size of paper. */
export function usePdf() {
  const {t} = useTranslation();
  const format = useFormat();
  const country = useHomeCountry();

  return async (contents: Contents) => {
    const {writePdf} = await import('../services/core/documents/pdf');
    const now = serverNow();
    const bytes = await writePdf({
      ...contents,
      madeAt: now,
      language: format.language,
      paper: PRINT_ON_LETTER.includes(country) ? 'Letter' : 'A4',
      colors: lightTheme.colors,
      words: {
        footer: t('documents.footer', format.moment(now, 'withYear')),
        codes: t('documents.codes'),
        page: (number, total) => t('documents.page', {number, total}),
      },
    });
    return {
      name: pdfNameOf(contents.title, contents.subject, format.dateOf(now)),
      mimeType: 'application/pdf',
      parts: [bytes],
    };
  };
}
