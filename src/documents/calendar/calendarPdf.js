import { translate } from '../../locales/i18n';
import { formatDate, formatMonth } from '../../utils/dateFormat';
import { escapeHtml } from '../../utils/html';
import { renderGrid } from './calendarGrid';
import { CALENDAR_STYLES } from './calendarStyles';
import { renderSummary } from './calendarSummary';
import { buildTypeLegend } from './typeLegend';

const renderHeader = (month, { fullName, unit }) => `<header class="line">
    <h1>${formatMonth(month)}</h1>
    <div class="heading">
        <div class="text"><b>${translate('calendarPdf.title')}</b></div>
        <div class="text muted">${escapeHtml([fullName, unit].filter(Boolean).join(' · '))}</div>
    </div>
</header>`;

/**
 * Returns the { html, fileName } of one A4 page for shiftMonth, the data of useShiftMonth. The entries' notes are
 * private and are never printed.
 */
export const buildCalendarPdf = ({ shiftMonth, profile, today, isPayShown }) => {
    const { month, summary } = shiftMonth;
    const legend = buildTypeLegend(summary.typeTotals);
    const html = `<!doctype html>
<html lang="tr">
<head><meta charset="utf-8"><title>${formatMonth(month)}</title><style>${CALENDAR_STYLES}</style></head>
<body>
${renderHeader(month, profile)}
${renderGrid(shiftMonth, legend)}
${renderSummary(shiftMonth, legend, isPayShown)}
<footer class="muted">${translate('calendarPdf.footer', { date: formatDate(today) })}</footer>
</body>
</html>`;
    return { html, fileName: translate('calendarPdf.fileName', { month }) };
};
