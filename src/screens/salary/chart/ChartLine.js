import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
// The package root also loads the bar charts, which throw without a native gradient library.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { listChartSegments } from '../../../domain/salary/salaryChart';
import { translate } from '../../../locales/i18n';
import { createThemedStyles, useColors } from '../../../theme/theme';
import { fonts } from '../../../theme/tokens';
import { KURUS_PER_LIRA, formatNumber } from '../../../utils/numberFormat';
import { AXIS_LABEL_WIDTH, CHART_FONT_SIZE, PLOT_HEIGHT, PLOT_INSET, PLOT_TOP } from './chartLayout';

const THOUSAND = 1000;
const MILLION = 1_000_000;

const formatTick = kurus => {
    const lira = kurus / KURUS_PER_LIRA;
    if (lira >= MILLION) {
        return translate('salary.chart.millions', { number: formatNumber(lira / MILLION) });
    }
    return lira >= THOUSAND
        ? translate('salary.chart.thousands', { number: formatNumber(lira / THOUSAND) })
        : formatNumber(lira);
};

/** The amount axis, the line and its area. It is the slow part of the chart, so a touch does not re-render it. */
export const ChartLine = memo(({ points, layout }) => {
    const styles = useStyles();
    const colors = useColors();
    const [lowestKurus] = layout.ticks;
    const data = points.map(({ netKurus }) => ({ value: (netKurus ?? lowestKurus) - lowestKurus }));

    // The library drops the area under a line with missing values, so each segment is a data set of its own.
    const dataSet = listChartSegments(points).map(segment => ({ ...segment, data }));

    return (
        <View style={StyleSheet.absoluteFill}>
            <LineChart
                dataSet={dataSet}
                width={layout.plotWidth}
                height={PLOT_HEIGHT}
                spacing={layout.pointSpacing}
                initialSpacing={PLOT_INSET}
                endSpacing={0}
                maxValue={layout.rangeKurus}
                noOfSections={layout.ticks.length - 1}
                yAxisExtraHeight={PLOT_TOP}
                yAxisLabelTexts={layout.ticks.map(formatTick)}
                yAxisLabelWidth={AXIS_LABEL_WIDTH}
                yAxisTextStyle={styles.tickText}
                yAxisThickness={0}
                xAxisColor={colors.border}
                rulesType="solid"
                rulesColor={colors.border}
                color={colors.accent}
                thickness={2.5}
                strokeLinecap="round"
                areaChart
                startFillColor={colors.accent}
                endFillColor={colors.accent}
                startOpacity={0.2}
                endOpacity={0.03}
                animationDuration={1}
                allowFontScaling={false}
                hideDataPoints
                disableScroll
            />
        </View>
    );
});

const useStyles = createThemedStyles(colors => ({
    tickText: { fontFamily: fonts.regular, fontSize: CHART_FONT_SIZE, color: colors.textTertiary },
}));
