import * as v from 'valibot';
import common from '../locales/tr/common.json';
import { countDaysBetween, getYear, isValidDate } from '../utils/dates';
import holidays from './holidays.json';

const RELIGIOUS_DAY_COUNTS = { ramazan: 3, kurban: 4 };
const LUNAR_YEAR_DAY_COUNTS = [354, 355];

const dateSchema = v.pipe(v.string(), v.check(isValidDate));

const holidaysSchema = v.strictObject({
    fixed: v.array(
        v.strictObject({
            key: v.picklist(Object.keys(common.holidays)),
            monthDay: v.pipe(
                v.string(),
                v.check(monthDay => isValidDate(`2026-${monthDay}`)),
            ),
            isBayram: v.boolean(),
            hasEve: v.boolean(),
        }),
    ),
    religious: v.array(
        v.strictObject({
            key: v.picklist(Object.keys(RELIGIOUS_DAY_COUNTS)),
            startDate: dateSchema,
            endDate: dateSchema,
        }),
    ),
});

const listStartDates = key =>
    holidays.religious.filter(holiday => holiday.key === key).map(holiday => holiday.startDate);

test('has valid dates and a Turkish name for each holiday', () => {
    expect(v.safeParse(holidaysSchema, holidays).issues).toBeUndefined();
});

test('lists each fixed date once', () => {
    expect(new Set(holidays.fixed.map(holiday => holiday.monthDay)).size).toBe(holidays.fixed.length);
});

test.each(holidays.religious)(
    'gives $key from $startDate its legal length',
    ({ key, startDate, endDate }) => {
        expect(countDaysBetween(startDate, endDate) + 1).toBe(RELIGIOUS_DAY_COUNTS[key]);
    },
);

test('lists Ramazan and Kurban for the same years', () => {
    expect(new Set(listStartDates('ramazan').map(getYear))).toEqual(
        new Set(listStartDates('kurban').map(getYear)),
    );
});

test.each(Object.keys(RELIGIOUS_DAY_COUNTS))('repeats %s every lunar year', key => {
    const startDates = listStartDates(key);

    startDates.slice(1).forEach((startDate, index) => {
        expect(LUNAR_YEAR_DAY_COUNTS).toContain(countDaysBetween(startDates[index], startDate));
    });
});
