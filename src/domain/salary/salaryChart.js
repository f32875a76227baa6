import { addMonths } from '../../utils/dates';

export const CHART_MONTH_COUNT = 12;

const MAX_SECTION_COUNT = 4;
const SMALLEST_STEP_KURUS = 100_00;
const STEP_MULTIPLIERS = [1, 2, 5];
// The space above and below the line, as a share of its own range and as a share of the highest net.
const RANGE_MARGIN = 0.08;
const NET_MARGIN = 0.01;

/** Lists the twelve months up to the newest record, oldest first. netKurus is null for a missing month. */
export const listChartPoints = history => {
    const recordsByMonth = new Map(history.slice(0, CHART_MONTH_COUNT).map(record => [record.month, record]));
    return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
        const month = addMonths(history[0].month, index + 1 - CHART_MONTH_COUNT);
        const record = recordsByMonth.get(month);
        return { month, netKurus: record?.netKurus ?? null, isRaiseMonth: record?.isRaiseMonth ?? false };
    });
};

/** Returns [{ startIndex, endIndex }] for each unbroken series of points that have a net. */
export const listChartSegments = points => {
    const segments = [];
    points.forEach(({ netKurus }, index) => {
        if (netKurus === null) {
            return;
        }
        if (segments.at(-1)?.endIndex === index - 1) {
            segments.at(-1).endIndex = index;
        } else {
            segments.push({ startIndex: index, endIndex: index });
        }
    });
    return segments;
};

/** Returns ascending, evenly spaced round amounts in kuruş that enclose every net, also when all nets are equal. */
export const listAxisTicks = points => {
    const nets = points.map(point => point.netKurus).filter(netKurus => netKurus !== null);
    const lowestKurus = Math.min(...nets);
    const highestKurus = Math.max(...nets);
    const marginKurus = Math.max((highestKurus - lowestKurus) * RANGE_MARGIN, highestKurus * NET_MARGIN, 1);
    const startKurus = Math.max(0, lowestKurus - marginKurus);
    const endKurus = highestKurus + marginKurus;

    for (let magnitude = SMALLEST_STEP_KURUS; ; magnitude *= 10) {
        for (const stepKurus of STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude)) {
            const firstStep = Math.floor(startKurus / stepKurus);
            const sectionCount = Math.ceil(endKurus / stepKurus) - firstStep;
            if (sectionCount <= MAX_SECTION_COUNT) {
                return Array.from(
                    { length: sectionCount + 1 },
                    (_, index) => (firstStep + index) * stepKurus,
                );
            }
        }
    }
};
