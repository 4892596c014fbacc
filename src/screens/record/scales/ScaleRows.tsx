import ChartLine from 'lucide-react-native/icons/chart-line';
import {useTranslation} from 'react-i18next';
import {scaleNameOf} from '../../../../domain/record/scales/course';
import {byScale, type Scale} from '../../../../domain/record/scales/scale';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {RowGroup} from '../../../components/RowGroup';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useScalesQuery} from '../../../store/record/scales';

interface ScaleRowsProps {
  /** Gets the scale in each language that it was loaded in, the viewer's first. */
  onPick(wordings: Scale[]): void;
}

/** The scales that a therapist can give. */
export function ScaleRows({onPick}: ScaleRowsProps) {
  const {t} = useTranslation();
  const {language} = useFormat();

  function rowOf(wordings: Scale[]) {
    const form = wordings[0]?.form;
    const name = form ? scaleNameOf(form) : '';
    const languages = wordings
      .map(one => t(`scales.languages.${one.language}`))
      .join(', ');
    return (
      form && (
        <ListRow
          key={form.scaleId}
          icon={ChartLine}
          title={name}
          subtitle={[
            name !== form.title && form.title,
            t('scales.row', {count: form.questions.length, languages}),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => onPick(wordings)}
        />
      )
    );
  }

  return (
    <Loaded
      query={useScalesQuery()}
      skeletonRows={2}
      empty={<Text color="muted">{t('scales.none')}</Text>}>
      {scales => <RowGroup>{byScale(scales, language).map(rowOf)}</RowGroup>}
    </Loaded>
  );
}
