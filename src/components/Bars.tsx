import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import {useChartTheme} from '../hooks/useChartTheme';

const HEIGHT = 180;

interface BarsProps {
  /** `spoken` is the value as a screen reader says it. */
  bars: {name: string; value: number; spoken: string}[];
  formatTick(value: number): string;
  /** Leaves out the names for which there is no room. */
  skipsNames?: boolean;
}

/** A bar chart as wide as its card. */
export function Bars({bars, formatTick, skipsNames}: BarsProps) {
  const chartTheme = useChartTheme();
  const [width, setWidth] = useState(0);

  return (
    <View
      style={styles.frame}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          data={bars}
          xKey="name"
          yKey="value"
          width={width}
          height={HEIGHT}
          yTickCount={3}
          legend={false}
          labelStrategy={skipsNames ? 'auto' : 'show'}
          formatYLabel={formatTick}
          accessibilityLabel={bars
            .map(({name, spoken}) => `${name}: ${spoken}`)
            .join('; ')}
          theme={chartTheme}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({frame: {height: HEIGHT}});
