import type { Takings } from '@furasira/contract/routes/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit';
import { useAccent } from '../../../context/preferences';
import { formatNumber, weekdayName } from '../../../i18n/format';
import { colors, fonts } from '../../../theme';

const HEIGHT = 200;
const SEGMENTS = 4;
/** The chart's bars have a fixed width, which suits a plot this wide. */
const FULL_BAR_WIDTH = 440;
const DIGIT_WIDTH = 7;
const SCALE_GAP = 6;

/** The top of the scale, such that each of its lines falls on a round amount. */
function roundCeiling(highest: number): number {
  const segment = Math.max(highest / SEGMENTS, 1000);
  const unit = 10 ** Math.floor(Math.log10(segment)) / 2;
  return Math.ceil(segment / unit) * unit * SEGMENTS;
}

export function TakingsChart({ days }: Pick<Takings, 'days'>): ReactNode {
  const { t } = useTranslation();
  const { strong, action, tintBorder } = useAccent();
  const [width, setWidth] = useState(0);
  const amounts = days.map(({ takingsXof }) => takingsXof);
  const ceiling = roundCeiling(Math.max(...amounts));
  const scaleWidth = formatNumber(ceiling).length * DIGIT_WIDTH + SCALE_GAP;

  return (
    <View
      accessible
      role="img"
      aria-label={t('orders.lastWeek')}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          width={width}
          height={HEIGHT}
          data={{
            labels: days.map(({ day }) => weekdayName(new Date(day).getUTCDay()).slice(0, 3)),
            datasets: [
              {
                data: amounts,
                colors: days.map((_, index) => () => (index === days.length - 1 ? action : strong)),
              },
            ],
          }}
          yAxisLabel=""
          yAxisSuffix=""
          segments={SEGMENTS}
          fromZero
          fromNumber={ceiling}
          // The chart takes the room for its scale, on the left, from `paddingRight`.
          style={{ paddingRight: scaleWidth }}
          yLabelsOffset={SCALE_GAP}
          withCustomBarColorFromData
          flatColor
          showBarTops={false}
          chartConfig={{
            backgroundGradientFrom: colors.white,
            backgroundGradientTo: colors.white,
            color: () => tintBorder,
            labelColor: () => colors.quiet,
            barPercentage: (width - scaleWidth) / FULL_BAR_WIDTH,
            barRadius: 6,
            decimalPlaces: 0,
            formatYLabel: (label) => formatNumber(Number(label)),
            propsForBackgroundLines: { x1: scaleWidth },
            propsForLabels: { fontFamily: fonts.semibold, fontSize: 11 },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, overflow: 'hidden' } });
