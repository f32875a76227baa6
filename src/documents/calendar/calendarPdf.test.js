import seededTypes from '../../data/shiftTypes.json';
import { getPayProfile } from '../../domain/profile';
import { summarizeMonth } from '../../domain/shifts/monthSummary';
import { groupBy } from '../../utils/collections';
import { buildCalendarPdf } from './calendarPdf';

const buildEntry = (date, type, fields) => ({
    date,
    type,
    typeId: type.id,
    start: type.defaultStart,
    end: type.defaultEnd,
    ...fields,
});

const buildHtml = ({ month = '2026-10', entries = [], leaves = [], settings, isPayShown = false }) => {
    const types = [...new Set(entries.map(entry => entry.type))];
    const profile = { profession: 'health', ...settings };
    const shiftMonth = {
        month,
        leaves,
        entriesByDate: Object.fromEntries(groupBy(entries, entry => entry.date)),
        summary: summarizeMonth({ month, entries, types, leaves, payProfile: getPayProfile(profile) }),
    };
    return buildCalendarPdf({ shiftMonth, profile, today: '2026-10-14', isPayShown }).html;
};

const buildText = options =>
    buildHtml(options)
        .replace(/<[^>]+>/g, ' ')
        .replace(/\s+/g, ' ');

const DUTY_ENTRY = buildEntry('2026-10-03', seededTypes.duty24);

test('prints an entry on its day with its letter, type and times', () => {
    expect(buildText({ entries: [DUTY_ENTRY] })).toContain('2 3 A Nöbet 24 08:00–08:00 4');
});

test('lists the count and hours of each type, and their total', () => {
    const entries = [
        DUTY_ENTRY,
        buildEntry('2026-10-07', seededTypes.onCall),
        { ...DUTY_ENTRY, date: '2026-10-11' },
    ];

    expect(buildText({ entries })).toContain(
        'A Nöbet 24 2 kayıt 48 saat B İcap 1 kayıt 16 saat Toplam 3 kayıt 64 saat',
    );
});

test('marks holidays and eves on their days', () => {
    expect(buildText({})).toContain('27 28 Arife 29 Bayram 30');
});

test('names a holiday of several days once', () => {
    expect(buildText({ month: '2026-05' })).toContain(
        '26 Mayıs Kurban Bayramı arifesi · 27–30 Mayıs Kurban Bayramı',
    );
});

test('marks the days of a leave that began in the previous month', () => {
    expect(buildText({ leaves: [{ startDate: '2026-09-28', endDate: '2026-10-02' }] })).toContain(
        '1 İzin 2 İzin 3 4',
    );
});

test('counts the entries of a day that do not fit in its cell', () => {
    expect(buildText({ entries: Array(7).fill(DUTY_ENTRY) })).toContain('+3 kayıt daha');
});

test('sums the types that do not fit in the legend', () => {
    const entries = Array.from({ length: 12 }, (_, index) =>
        buildEntry('2026-10-05', { ...seededTypes.other, id: `type-${index}` }),
    );

    expect(buildText({ entries })).toContain('* Diğer 3 tür 3 kayıt 24 saat');
});

test('escapes the text that the user typed', () => {
    const text = 'Ar-Ge <B> & {unit}';
    const entries = [buildEntry('2026-10-03', { ...seededTypes.other, name: text })];

    const html = buildHtml({ entries, settings: { fullName: text, unit: text } });

    expect(html).toContain('Ar-Ge &lt;B&gt; &amp; {unit}');
    expect(html).not.toContain('<B>');
});

test('never prints a note', () => {
    expect(buildHtml({ entries: [{ ...DUTY_ENTRY, note: 'Özel not' }] })).not.toContain('Özel not');
});

describe('with pay shown', () => {
    test('prints the gross, the deductions and the net', () => {
        expect(buildText({ entries: [DUTY_ENTRY], isPayShown: true })).toContain(
            'Brüt ₺3.970,29 Kesintiler −₺30,13 Tahmini net ₺3.940,16',
        );
    });

    test('does not present a police amount as expected pay', () => {
        const text = buildText({
            entries: [DUTY_ENTRY],
            settings: { profession: 'police' },
            isPayShown: true,
        });

        expect(text).toContain('Genel fazla çalışma ücretiyle karşılığı');
        expect(text).not.toContain('Tahmini net');
    });

    test('warns about a month after the last coefficient period', () => {
        const entries = [{ ...DUTY_ENTRY, date: '2030-03-03' }];

        expect(buildText({ month: '2030-03', entries, isPayShown: true })).toContain('güncel olmayabilir');
    });

    test('prints no amount for a month without coefficients', () => {
        const entries = [{ ...DUTY_ENTRY, date: '2025-03-03' }];

        expect(buildText({ month: '2025-03', entries, isPayShown: true })).not.toContain('₺');
    });
});
