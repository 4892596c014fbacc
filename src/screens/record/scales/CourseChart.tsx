import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {Circle, G, Text as SvgText} from 'react-native-svg';
import {chartOf} from '../../../../domain/record/scales/chart';
import type {Course} from '../../../../domain/record/scales/course';
import type {BandName} from '../../../../domain/record/scales/instruments';
import {useTheme, type Tone} from '../../../context/ThemeContext';
import {useChartTheme} from '../../../hooks/useChartTheme';
import {useFormat} from '../../../hooks/useFormat';
import {useScoreWords} from './useScoreWords';

const HEIGHT = 170;

/** In points: between the chart's edge and its first and last total, and what one character of a date takes. */
const INSET = 22;
const CHARACTER_WIDTH = 7;

/** Neighbours of one tone differ in strength. */
const BAND_LOOKS: Record<BandName, {tone: Tone; opacity: number}> = {
  minimal: {tone: 'success', opacity: 0.9},
  mild: {tone: 'success', opacity: 0.45},
  moderate: {tone: 'warning', opacity: 0.8},
  moderatelySevere: {tone: 'danger', opacity: 0.55},
  severe: {tone: 'danger', opacity: 1},
};

interface CourseChartProps {
  course: Course;
  /** Only the line, for the patient: no figure, band or mark that could read as a verdict. */
  plain?: boolean;
}

/** The latest totals, over the scale's bands. A ring marks a change that counts. */
export function CourseChart({course, plain = false}: CourseChartProps) {
  const {colors, tones, fonts} = useTheme();
  const chartTheme = useChartTheme();
  const format = useFormat();
  const {number} = useScoreWords();
  const [width, setWidth] = useState(0);
  const {totals} = chartOf(course);
  const {min, max} = course.range;
  const bands = (!plain && course.instrument?.bands) || [];
  // Room for the highest total's figure.
  const top = max + (max - min) / 7;

  const days = totals.map(({at}) => format.date(at, 'withoutYear'));
  const last = totals.length - 1;
  const spacing = (width - 4 * INSET) / Math.max(1, last);
  const dayWidth = CHARACTER_WIDTH * Math.max(...days.map(day => day.length));
  const datedEvery = Math.ceil(dayWidth / spacing);

  function dotAt(x: number, y: number, at: number) {
    const one = totals[at];
    if (!one) {
      return null;
    }
    const isMarked = !plain && one.changedFrom;
    const color = !plain && one.risk ? colors.crisis : colors.primary;
    return (
      <G key={at}>
        {isMarked && (
          <Circle
            cx={x}
            cy={y}
            r={7.5}
            fill={colors.card}
            stroke={color}
            strokeWidth={1.5}
          />
        )}
        <Circle cx={x} cy={y} r={4} fill={color} />
        {!plain && (
          <SvgText
            x={x}
            y={y - (isMarked ? 12 : 9)}
            textAnchor="middle"
            fontFamily={fonts.semibold}
            fontSize={12}
            fill={colors.text}>
            {number(one.total)}
          </SvgText>
        )}
        {(last - at) % datedEvery === 0 && (
          <SvgText
            x={x}
            y={HEIGHT - 6}
            textAnchor="middle"
            fontFamily={fonts.regular}
            fontSize={12}
            fill={colors.muted}>
            {days[at]}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View
      aria-hidden
      testID="course-chart"
      style={styles.chart}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <LineChart
          // The two empty points keep the others off the edges.
          data={[
            {place: -INSET / spacing, total: null},
            ...totals.map(({total}, place) => ({place, total})),
            {place: last + INSET / spacing, total: null},
          ]}
          xKey="place"
          yKey="total"
          width={width}
          height={HEIGHT}
          yDomain={[min, top]}
          yAxisLabelWidth={0}
          formatYLabel={() => ''}
          formatXLabel={() => ' '}
          referenceBands={bands.map(({name, from}, at) => ({
            y1: Math.max(min, from - 0.5),
            y2: (bands[at + 1]?.from ?? top + 0.5) - 0.5,
            color: tones[BAND_LOOKS[name].tone].fill,
            opacity: BAND_LOOKS[name].opacity,
          }))}
          showHorizontalGridLines={bands.length === 0}
          renderDot={({x, y, dataIndex}) => dotAt(x, y, dataIndex - 1)}
          legend={false}
          theme={chartTheme}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The library pads its plot unevenly. This lines the bands up with the card's text.
  chart: {height: HEIGHT, marginLeft: -10, marginRight: -16, marginBottom: 4},
});
