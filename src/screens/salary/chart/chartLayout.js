import { CHART_MONTH_COUNT } from '../../../domain/salary/salaryChart';

export const PLOT_TOP = 10;
export const PLOT_HEIGHT = 124;
export const PLOT_INSET = 12;
export const AXIS_LABEL_WIDTH = 44;
export const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 24;
export const CHART_FONT_SIZE = 11;

// LineChart draws its line this far from the grid, and the markers must sit on the line.
const LINE_OFFSET = -1;

/** Maps point indexes and amounts to positions in a chart of `width`. `ticks` are the axis amounts in kuruş. */
export const buildChartLayout = (width, ticks) => {
    const plotWidth = width - AXIS_LABEL_WIDTH;
    const pointSpacing = (plotWidth - 2 * PLOT_INSET) / (CHART_MONTH_COUNT - 1);
    const rangeKurus = ticks.at(-1) - ticks[0];
    return {
        ticks,
        plotWidth,
        pointSpacing,
        rangeKurus,
        getX: index => AXIS_LABEL_WIDTH + PLOT_INSET + index * pointSpacing,
        getY: kurus => PLOT_TOP + LINE_OFFSET + (PLOT_HEIGHT * (ticks.at(-1) - kurus)) / rangeKurus,
    };
};
