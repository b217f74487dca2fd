import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toMajorUnits } from '@chalkbill/core';
import { BarChart } from 'react-native-chart-kit/v2';
import { fonts, useTheme } from '../../../theme/index.js';

const CHART_HEIGHT = 190;

const MAGNITUDES = [
  { factor: 1e9, suffix: 'B' },
  { factor: 1e6, suffix: 'M' },
  { factor: 1e3, suffix: 'k' },
];

// Hermes on iOS has no compact notation in Intl.NumberFormat.
const formatAxisValue = (value, locale) => {
  const { factor = 1, suffix = '' } =
    MAGNITUDES.find(magnitude => Math.abs(value) >= magnitude.factor) ?? {};
  return `${(value / factor).toLocaleString(locale)}${suffix}`;
};

const createChartTheme = colors => ({
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textSecondary,
  series: [colors.success],
  typography: { fontFamily: fonts.medium, axisLabelSize: 12 },
});

const MonthlyChart = ({ months, currency, locale, accessibilityLabel }) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  return (
    <View
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          accessibilityLabel={accessibilityLabel}
          data={months.map(({ shortLabel, received }) => ({
            month: shortLabel,
            received: toMajorUnits(received, currency),
          }))}
          xKey="month"
          yKey="received"
          width={width}
          height={CHART_HEIGHT}
          theme={createChartTheme(colors)}
          barRadius={4}
          yTickCount={4}
          formatYLabel={value => formatAxisValue(value, locale)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
});

export default MonthlyChart;
