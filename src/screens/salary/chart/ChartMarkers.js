import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Text } from 'react-native-svg';
import { listChartSegments } from '../../../domain/salary/salaryChart';
import { useColors } from '../../../theme/theme';
import { fonts } from '../../../theme/tokens';
import { formatShortMonthName } from '../../../utils/dateFormat';
import { CHART_FONT_SIZE, CHART_HEIGHT, PLOT_HEIGHT, PLOT_TOP } from './chartLayout';

/** Month labels and markers: a ring for a raise, and a dot for the selected month or one that no line reaches. */
export const ChartMarkers = ({ points, layout, selectedIndex }) => {
    const colors = useColors();
    const isolatedIndexes = listChartSegments(points)
        .filter(segment => segment.startIndex === segment.endIndex)
        .map(segment => segment.startIndex);
    const getCenter = index => ({ cx: layout.getX(index), cy: layout.getY(points[index].netKurus) });
    const selected = getCenter(selectedIndex);

    const renderMarker = ({ month, isRaiseMonth }, index) => {
        if (isRaiseMonth) {
            return (
                <Circle
                    key={month}
                    {...getCenter(index)}
                    r={4.5}
                    fill={colors.surface}
                    stroke={colors.accent}
                    strokeWidth={2.5}
                />
            );
        }
        const hasDot = index === selectedIndex || isolatedIndexes.includes(index);
        return hasDot && <Circle key={month} {...getCenter(index)} r={4} fill={colors.accent} />;
    };

    // Every second month has a label, counted from the selected one, because twelve do not fit a narrow phone.
    const renderLabel = ({ month }, index) =>
        index % 2 === selectedIndex % 2 && (
            <Text
                key={month}
                x={layout.getX(index)}
                y={CHART_HEIGHT - 4}
                textAnchor="middle"
                fontSize={CHART_FONT_SIZE}
                fontFamily={index === selectedIndex ? fonts.semiBold : fonts.regular}
                fill={index === selectedIndex ? colors.accent : colors.textTertiary}
            >
                {formatShortMonthName(month)}
            </Text>
        );

    return (
        <Svg width="100%" height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
            <Line
                x1={selected.cx}
                x2={selected.cx}
                y1={selected.cy}
                y2={PLOT_TOP + PLOT_HEIGHT}
                stroke={colors.accent}
                strokeOpacity={0.5}
                strokeDasharray="3 3"
            />
            <Circle {...selected} r={10} fill={colors.accent} fillOpacity={0.18} />
            {points.map(renderMarker)}
            {points.map(renderLabel)}
        </Svg>
    );
};
