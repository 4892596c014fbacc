import ChartLine from 'lucide-react-native/icons/chart-line';
import List from 'lucide-react-native/icons/list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {meanOf, type DayMood, type Mood} from '../../domain/journal/entry';
import {Card} from './Card';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {useChartTheme} from '../hooks/useChartTheme';
import {useTheme} from '../context/ThemeContext';
import {capitalize, useFormat} from '../hooks/useFormat';

const HEIGHT = 180;

export function MoodChart({days}: {days: DayMood[]}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const chartTheme = useChartTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [asList, setAsList] = useState(false);
  const logged = days.flatMap(({date, mood}) => (mood ? {date, mood} : []));
  const mean = meanOf(logged.map(({mood}) => mood));
  const nameOf = (mood: number) =>
    t(`labels.moods.${Math.round(mood) as Mood}`);

  if (mean === null) {
    return <Text color="muted">{t('journal.chartEmpty')}</Text>;
  }
  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="small" color="muted">
            {t('journal.summary', {
              count: logged.length,
              mood: nameOf(mean).toLowerCase(),
            })}
          </Text>
        </Column>
        <IconButton
          icon={asList ? ChartLine : List}
          label={t(asList ? 'journal.asChart' : 'journal.asList')}
          onPress={() => setAsList(!asList)}
        />
      </Row>
      {asList ? (
        logged.reverse().map(({date, mood}) => (
          <Row key={date} spread accessible>
            <Text variant="small">
              {capitalize(format.date(date, 'medium'))}
            </Text>
            <Text variant="label">{nameOf(mood)}</Text>
          </Row>
        ))
      ) : (
        <View
          aria-hidden
          testID="mood-chart"
          style={styles.chart}
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <LineChart
              data={days.map(({date, mood}) => ({
                day: format.date(date, 'withoutYear'),
                mood,
              }))}
              xKey="day"
              yKey="mood"
              width={width}
              height={HEIGHT}
              yDomain={[1, 5]}
              formatYLabel={nameOf}
              connectNulls={false}
              dots={{radius: 3.5, fill: colors.primary, strokeWidth: 0}}
              showHorizontalGridLines
              legend={false}
              theme={chartTheme}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({chart: {height: HEIGHT}});
