import { screen } from '@testing-library/react-native';
import { choose, press, typeText } from './support/app';
import { addSalaryItem, openSalaryTab } from './support/salary';
import { buildDutyRows } from './support/salaryRows';
import { readRows } from './support/testDatabase';

describe('comparisons', () => {
    test('names the compared month in the list after a gap', async () => {
        await openSalaryTab({ '2026-06': { net: 44000 }, '2026-09': { net: 40000 } });

        expect(screen.getByRole('button', { name: /^Eylül/ })).toHaveTextContent(
            /Haziran 2026 ayına göre.*−₺4\.000 \(−%9,1\)/,
        );
    });

    test('explains the monthly change by kind', async () => {
        await openSalaryTab({
            '2026-08': { net: 40000, items: [['deduction', 300]] },
            '2026-09': {
                net: 44000,
                items: [
                    ['extraLesson', 2500],
                    ['deduction', 500],
                ],
            },
        });

        await press(/^Eylül/);

        const changes = screen.getAllByText(/^[+−]₺[\d.]+$/).map(text => text.props.children);
        expect(changes).toEqual(['+₺2.500', '−₺200', '+₺1.700']);
    });

    test('compares with the month before the latest of several raises', async () => {
        await openSalaryTab({
            '2025-12': { net: 40000 },
            '2026-01': { net: 48000, isRaiseMonth: true },
            '2026-06': { net: 50000 },
            '2026-07': { net: 60000, isRaiseMonth: true },
            '2026-08': { net: 61000 },
        });

        await press(/^Ağustos/);

        expect(screen.getByText('+₺11.000 (+%22)')).toBeOnTheScreen();
    });
});

describe('payslip check', () => {
    // 48 hours (7,562.46) plus the increase on 24 night hours (378.12), less stamp tax (60.27).
    const ESTIMATE = '₺7.880,31';
    const TWO_DUTIES = { shift_entries: buildDutyRows(['2026-09-08', '2026-09-15']) };
    const OCTOBER = {
        '2026-10': {
            net: 70000,
            items: [
                ['duty', 4000],
                ['duty', 3000],
            ],
        },
    };

    const openOctober = async options => {
        await openSalaryTab(OCTOBER, { tables: TWO_DUTIES, ...options });
        await press(/^Ekim/);
    };

    const addDutyItem = async () => {
        const services = await openSalaryTab({}, { tables: TWO_DUTIES });
        await press('Ay ekle');
        await typeText('Net maaş', '70000');
        await addSalaryItem('Nöbet');
        return services;
    };

    test("offers the previous month's estimate as the duty amount", async () => {
        await addDutyItem();

        await press('Tutara yaz');

        expect(screen.getByLabelText('1. kalemin tutarı')).toHaveDisplayValue(ESTIMATE.slice(1));
    });

    test('warns in the editor that an estimate uses outdated coefficients', async () => {
        await openSalaryTab(
            {},
            { today: '2027-02-15', tables: { shift_entries: buildDutyRows(['2027-01-12']) } },
        );
        await press('Ay ekle');

        await addSalaryItem('Nöbet');

        expect(screen.getByText(/^Değerler güncel olmayabilir/)).toBeOnTheScreen();
    });

    test('stores the chosen calendar month', async () => {
        const { database } = await addDutyItem();
        await typeText('1. kalemin tutarı', '7000');

        await press('Eylül 2026 takvimi');
        await choose('Ağustos 2026');
        await press('Kaydet');

        expect(await readRows(database, 'salary_months')).toMatchObject([{ dutyEstimateMonth: '2026-08' }]);
    });

    test('compares the estimate with the sum of the duty items', async () => {
        await openOctober();

        expect(screen.getByText(ESTIMATE)).toBeOnTheScreen();
        expect(screen.getByText('Tahminden az')).toBeOnTheScreen();
        expect(screen.getByText('−₺880,31')).toBeOnTheScreen();
    });

    test('opens the correction petition with the payment type and period but no amount', async () => {
        await openOctober({ isPremium: true });

        await press('Ödeme düzeltme dilekçesi yaz');

        expect(screen.getByDisplayValue('nöbet ücreti')).toBeOnTheScreen();
        expect(screen.getByDisplayValue('Eylül 2026')).toBeOnTheScreen();
        expect(screen.queryByDisplayValue(/\d\.?\d{3},\d/)).toBeNull();
    });

    test('shows no estimate to police', async () => {
        await openOctober({ settings: { profession: 'police' } });

        expect(screen.getByText(/sabit bir ödeme/)).toBeOnTheScreen();
        expect(screen.queryByText('Tahmini ücret')).toBeNull();
    });

    test('says that the calendar month has no duties', async () => {
        await openOctober({ tables: {} });

        expect(screen.getByText(/^Eylül 2026 takviminde ücrete esas nöbet yok/)).toBeOnTheScreen();
    });

    test('asks for the work schedule when the calendar needs it', async () => {
        const dates = ['01', '04', '07', '10', '13', '16'].map(day => `2026-09-${day}`);

        await openOctober({ tables: { shift_entries: buildDutyRows(dates) } });

        expect(screen.getByText(/çalışma düzeninizi seçin/)).toBeOnTheScreen();
    });

    test('says that a stored month before 2026 has no coefficients', async () => {
        await openSalaryTab({ '2026-10': { ...OCTOBER['2026-10'], dutyEstimateMonth: '2025-12' } });

        await press(/^Ekim/);

        expect(screen.getByText(/^Aralık 2025 katsayıları uygulamada olmadığı/)).toBeOnTheScreen();
    });
});
