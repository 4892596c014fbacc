import type {Entry} from '../../../../domain/record/entry';
import {coursesIn} from '../../../../domain/record/scores';
import type {Block} from '../../../services/core/documents/document';
import type {Wording} from './useWording';

/** A section for each scale, with its totals from the first to the latest. */
export const scoresBlocks = (
  entries: Entry[],
  {t, format, scores}: Wording,
): Block[] =>
  coursesIn(entries).flatMap((course): Block[] => [
    {kind: 'section', text: t('scales.course', {name: course.name})},
    {
      kind: 'table',
      columns: [
        {title: t('documents.columns.date'), share: 0.18},
        {title: t('scales.columns.total'), share: 0.37},
        {title: t('scales.columns.remarks'), share: 0.45},
      ],
      rows: course.measurements.map(one => [
        format.date(one.at, 'withYear'),
        scores.score(one.sent),
        [one.risk && t('scales.risk'), scores.countedChange(one, 'withYear')]
          .filter(Boolean)
          .join('. '),
      ]),
    },
    {kind: 'small', text: `${scores.key(course)} ${t('scales.noDiagnosis')}`},
  ]);
