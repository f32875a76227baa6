import { getHoliday } from '../../domain/holidays';
import { findLeaveOnDate } from '../../domain/leave/leaveDays';
import { WEEKDAYS, buildMonthGrid } from '../../domain/shifts/monthGrid';
import { translate } from '../../locales/i18n';
import { groupBy } from '../../utils/collections';
import { formatDayAndMonth } from '../../utils/dateFormat';
import { getDayOfMonth, getFirstDate, getLastDate, listDates } from '../../utils/dates';
import { formatHolidayKind, formatHolidayName } from '../../utils/holidayFormat';
import { escapeHtml } from '../../utils/html';
import { renderMarker } from './typeLegend';

// What a cell of a six-week month holds: two entries of two lines each, or five single lines.
const MAX_NAMED_ENTRY_COUNT = 2;
const MAX_LINE_COUNT = 5;

const renderEntry = (entry, legend, hasName) => {
    const marker = renderMarker(legend.find(row => row.typeIds.includes(entry.typeId)));
    const times = `${entry.start}–${entry.end}`;
    if (!hasName) {
        return `<div class="entry line">${marker}<span class="text">${times}</span></div>`;
    }
    return `<div class="entry">
        <div class="line">${marker}<b class="text">${escapeHtml(entry.type.name)}</b></div>
        <div class="times">${times}</div>
    </div>`;
};

const renderEntries = (entries, legend) => {
    const shownCount = entries.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : entries.length;
    const hiddenCount = entries.length - shownCount;
    const hasNames = entries.length <= MAX_NAMED_ENTRY_COUNT;
    const lines = entries.slice(0, shownCount).map(entry => renderEntry(entry, legend, hasNames));
    if (hiddenCount > 0) {
        lines.push(
            `<div class="entry muted">${translate('calendarPdf.moreEntries', { count: hiddenCount })}</div>`,
        );
    }
    return lines.join('');
};

const renderDay = (date, { entriesByDate, leaves }, legend) => {
    if (date === null) {
        return '<div class="day"></div>';
    }
    const holiday = getHoliday(date);
    return `<div class="day">
        <div class="date line">
            <b class="${holiday ? 'holiday' : ''}">${getDayOfMonth(date)}</b>
            ${holiday ? `<span class="label holiday">${formatHolidayKind(holiday)}</span>` : ''}
            ${findLeaveOnDate(leaves, date) ? `<span class="label leave">${translate('calendar.day.leave')}</span>` : ''}
        </div>
        ${renderEntries(entriesByDate[date] ?? [], legend)}
    </div>`;
};

const renderHolidayList = month => {
    const holidayDates = listDates(getFirstDate(month), getLastDate(month)).filter(getHoliday);
    const datesByName = groupBy(holidayDates, date => formatHolidayName(getHoliday(date)));
    const items = [...datesByName].map(([name, dates]) => {
        const firstDay = dates.length > 1 ? `${getDayOfMonth(dates[0])}–` : '';
        return `<b>${firstDay}${formatDayAndMonth(dates.at(-1))}</b> ${name}`;
    });
    return `<p class="holidays muted">${items.join(' · ')}</p>`;
};

/** Renders the weekday names, the month's grid and the names of its holidays. */
export const renderGrid = (shiftMonth, legend) => {
    const weekdays = WEEKDAYS.map(weekday => `<div>${translate(`dates.weekdays.${weekday}`)}</div>`);
    const weeks = buildMonthGrid(shiftMonth.month).map(
        week => `<div class="week">${week.map(date => renderDay(date, shiftMonth, legend)).join('')}</div>`,
    );
    return `<div class="weekdays">${weekdays.join('')}</div>
        <div class="grid">${weeks.join('')}</div>
        ${renderHolidayList(shiftMonth.month)}`;
};
