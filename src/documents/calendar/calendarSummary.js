import { getCoefficientSet } from '../../domain/coefficients';
import { TOTAL_HOUR_FIELDS, isReferenceValue, listDutyValueGroups } from '../../domain/pay/dutyPay';
import { translate } from '../../locales/i18n';
import { escapeHtml } from '../../utils/html';
import { formatHours, formatMinutes, formatMoney } from '../../utils/numberFormat';
import { renderMarker } from './typeLegend';

const renderTotals = (entryCount, minutes) =>
    `<span class="count">${translate('calendarPdf.entryCount', { count: entryCount })}</span>
    <span class="hours">${formatMinutes(minutes)}</span>`;

const renderLegendRow = row => `<div class="row line">
    ${renderMarker(row)}<span class="text">${escapeHtml(row.name)}</span>${renderTotals(row.entryCount, row.minutes)}
</div>`;

const renderHoursSection = (summary, legend) => `<section>
    <h2>${translate('calendarPdf.summary')}</h2>
    ${legend.map(renderLegendRow).join('')}
    <div class="row line total">
        <span class="text">${translate('calendarPdf.total')}</span>${renderTotals(summary.entryCount, summary.totalMinutes)}
    </div>
</section>`;

const renderPayRow = (labelKey, value, className = '') =>
    `<div class="row line ${className}"><span class="text">${translate(`calendarPdf.pay.${labelKey}`)}</span><span>${value}</span></div>`;

const renderPaySection = (month, { pay, payable, titleGroup }) => {
    const isReference = isReferenceValue(titleGroup);
    const isOutdated = listDutyValueGroups({ titleGroup, ...payable.hours }).some(
        group => getCoefficientSet(month).periods[group].isOutdated,
    );
    const hourRows = TOTAL_HOUR_FIELDS.filter(field => payable.hours[field] > 0).map(field =>
        renderPayRow(field, formatHours(payable.hours[field])),
    );
    const noteKeys = [
        isReference && 'calculators.notes.police',
        isOutdated && 'calendarPdf.pay.outdatedNote',
        'calendarPdf.pay.note',
    ].filter(Boolean);
    return `<section>
        <h2>${translate(isReference ? 'calculators.referenceValue' : 'calendarPdf.pay.title')}</h2>
        ${hourRows.join('')}
        ${renderPayRow('gross', formatMoney(pay.grossKurus))}
        ${renderPayRow('deductions', formatMoney(pay.netKurus - pay.grossKurus))}
        ${renderPayRow(isReference ? 'referenceNet' : 'net', formatMoney(pay.netKurus), 'total')}
        <p class="note muted">${noteKeys.map(key => translate(key)).join(' ')}</p>
    </section>`;
};

/** Renders the legend with the hours of each type and, with isPayShown, the month's pay estimate beside it. */
export const renderSummary = ({ month, summary }, legend, isPayShown) => `<div class="summary">
    ${renderHoursSection(summary, legend)}
    ${isPayShown && summary.pay ? renderPaySection(month, summary) : ''}
</div>`;
