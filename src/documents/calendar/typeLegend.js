import { translate } from '../../locales/i18n';
import { sumBy } from '../../utils/collections';
import { escapeHtml } from '../../utils/html';

// One letter for each row that fits in the legend.
const MARKERS = [...'ABCDEFGHJK'];
const REMAINDER_MARKER = '*';
const REMAINDER_COLOR = '#475467';

/**
 * Returns the rows of the legend, { marker, color, name, typeIds, entryCount, minutes }, for a month's typeTotals.
 * When there are more types than rows, the last row sums the remaining types.
 */
export const buildTypeLegend = typeTotals => {
    const namedCount = typeTotals.length > MARKERS.length ? MARKERS.length - 1 : typeTotals.length;
    const namedRows = typeTotals.slice(0, namedCount).map(({ type, entryCount, minutes }, index) => ({
        marker: MARKERS[index],
        color: type.color,
        name: type.name,
        typeIds: [type.id],
        entryCount,
        minutes,
    }));
    const remainingTotals = typeTotals.slice(namedCount);
    if (remainingTotals.length === 0) {
        return namedRows;
    }
    const remainderRow = {
        marker: REMAINDER_MARKER,
        color: REMAINDER_COLOR,
        name: translate('calendarPdf.remainingTypes', { count: remainingTotals.length }),
        typeIds: remainingTotals.map(total => total.type.id),
        entryCount: sumBy(remainingTotals, total => total.entryCount),
        minutes: sumBy(remainingTotals, total => total.minutes),
    };
    return [...namedRows, remainderRow];
};

export const renderMarker = ({ marker, color }) =>
    `<span class="marker" style="border-color: ${escapeHtml(color)}">${marker}</span>`;
