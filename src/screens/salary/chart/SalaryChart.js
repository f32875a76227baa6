import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { listAxisTicks, listChartPoints } from '../../../domain/salary/salaryChart';
import { useChartTouch } from '../../../hooks/salary/useChartTouch';
import { createThemedStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { formatMonth } from '../../../utils/dateFormat';
import { formatMoney } from '../../../utils/numberFormat';
import { CHART_HEIGHT, buildChartLayout } from './chartLayout';
import { ChartLine } from './ChartLine';
import { ChartMarkers } from './ChartMarkers';

const describePoints = (t, points) => {
    const descriptions = points
        .filter(point => point.netKurus !== null)
        .map(({ month, netKurus, isRaiseMonth }) =>
            t(isRaiseMonth ? 'salary.chart.raisePoint' : 'salary.chart.point', {
                month: formatMonth(month),
                net: formatMoney(netKurus),
            }),
        );
    return t('salary.chart.description', { points: descriptions.join('; ') });
};

const findNearestMonth = (points, layout, x) => {
    const candidates = points
        .map((point, index) => ({ ...point, distance: Math.abs(layout.getX(index) - x) }))
        .filter(point => point.netKurus !== null);
    return candidates.sort((first, second) => first.distance - second.distance)[0].month;
};

/** The net of the last twelve months. A tap or a drag calls onSelect with the nearest month that has a record. */
export const SalaryChart = ({ history, selectedMonth, onSelect }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const [measuredWidth, setMeasuredWidth] = useState(0);
    // The chart renders at low priority, after the tab is already on screen.
    const width = useDeferredValue(measuredWidth);
    const points = useMemo(() => listChartPoints(history), [history]);
    const layout = useMemo(() => buildChartLayout(width, listAxisTicks(points)), [width, points]);
    const description = useMemo(() => describePoints(t, points), [t, points]);

    const responderProps = useChartTouch(x => {
        const month = findNearestMonth(points, layout, x);
        if (month !== selectedMonth) {
            onSelect(month);
        }
    });

    return (
        <View style={styles.container}>
            <View
                accessible
                role="img"
                aria-label={description}
                style={styles.chart}
                onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
                {...responderProps}
            >
                {width > 0 && (
                    <View aria-hidden style={styles.drawing}>
                        <ChartLine points={points} layout={layout} />
                        <ChartMarkers
                            points={points}
                            layout={layout}
                            selectedIndex={points.findIndex(point => point.month === selectedMonth)}
                        />
                    </View>
                )}
            </View>
            <View aria-hidden style={styles.legend}>
                <AppText variant="caption" color="textTertiary" style={styles.hint}>
                    {t(history.length === 1 ? 'salary.chart.singleMonthHint' : 'salary.chart.touchHint')}
                </AppText>
                {points.some(point => point.isRaiseMonth) && (
                    <>
                        <View style={styles.ring} />
                        <AppText variant="caption" color="textTertiary">
                            {t('salary.raiseMonth')}
                        </AppText>
                    </>
                )}
            </View>
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    container: { gap: spacing.sm, marginTop: -spacing.xs },
    chart: { height: CHART_HEIGHT },
    drawing: { flex: 1, pointerEvents: 'none' },
    legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    hint: { flex: 1 },
    ring: { width: 10, height: 10, borderRadius: 5, borderWidth: 2, borderColor: colors.accent },
}));
