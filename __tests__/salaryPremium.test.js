import { screen } from '@testing-library/react-native';
import { press, returnToForeground, typeText } from './support/app';
import { chooseSalaryMonth, openSalaryTab } from './support/salary';
import { buildConsecutiveRecords } from './support/salaryRows';
import { readRows } from './support/testDatabase';

const PURCHASE_BUTTON = /Ücretsiz denemeyi başlat/;

// April to September 2026 are unlocked. March is the newest locked month, and its raise has a locked base.
const FOURTEEN_MONTHS = {
    ...buildConsecutiveRecords(14),
    '2026-03': { net: 12345, isRaiseMonth: true, items: [['duty', 678]] },
};

const listVisibleAmounts = () =>
    screen.getAllByText(/₺/).flatMap(text => text.props.children.match(/₺[\d.,]+/g));

describe('after premium expires with fourteen months stored', () => {
    const openAfterExpiry = async () => {
        const services = await openSalaryTab(FOURTEEN_MONTHS, { isPremium: true });
        services.clock.setNow('2028-01-01T09:00');
        await returnToForeground();
        return services;
    };

    test('shows only the six newest nets and the changes among them', async () => {
        await openAfterExpiry();

        expect(new Set(listVisibleAmounts())).toEqual(
            new Set([
                '₺50.000,00',
                '₺49.000,00',
                '₺48.000,00',
                '₺47.000,00',
                '₺46.000,00',
                '₺45.000,00',
                '₺1.000',
            ]),
        );
    });

    test('keeps every month stored', async () => {
        const { database } = await openAfterExpiry();

        expect(await readRows(database, 'salary_months')).toHaveLength(14);
    });

    test('removes the chart', async () => {
        await openAfterExpiry();

        expect(screen.queryByLabelText(/net maaş grafiği/)).toBeNull();
    });
});

describe('a locked month', () => {
    test('gives no figure to the detail of the month after it', async () => {
        await openSalaryTab(FOURTEEN_MONTHS);

        await press(/^Nisan/);

        expect(listVisibleAmounts()).toEqual(['₺45.000,00']);
    });

    test('does not open in the editor', async () => {
        await openSalaryTab(FOURTEEN_MONTHS);
        await press('Ay ekle');

        await chooseSalaryMonth('Mart 2026');

        expect(screen.getByText('Mart 2026 kilitli')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Net maaş')).toBeNull();
    });

    test('does not offer its items for copying', async () => {
        await openSalaryTab(FOURTEEN_MONTHS);
        await press(/^Nisan/);

        await press('Düzenle');

        expect(screen.queryByText(/kalemlerini kopyala/)).toBeNull();
    });

    test('can be deleted', async () => {
        const { database } = await openSalaryTab(FOURTEEN_MONTHS);
        await press(/^Mart/);

        await press('Ayı sil');
        await press('Sil');

        expect((await readRows(database, 'salary_months')).map(row => row.month)).not.toContain('2026-03');
    });

    test('returns after a purchase', async () => {
        await openSalaryTab(FOURTEEN_MONTHS);
        await press(/^Mart/);

        await press('Premium ile aç');
        await press(PURCHASE_BUTTON);

        expect(screen.getByText('₺12.345,00')).toBeOnTheScreen();
    });
});

describe('adding a seventh month', () => {
    const submitSeventhMonth = async monthName => {
        const services = await openSalaryTab(buildConsecutiveRecords(6));
        await press('Ay ekle');
        await typeText('Net maaş', '51000');
        await chooseSalaryMonth(monthName);
        await press('Kaydet');
        return services;
    };

    test('names the month that will lock before it saves a newer one', async () => {
        const { database } = await submitSeventhMonth('Ekim 2026');

        expect(screen.getByText('Nisan 2026 kilitlenecek')).toBeOnTheScreen();
        expect(await readRows(database, 'salary_months')).toHaveLength(6);
    });

    test('locks the oldest month once the notice is accepted', async () => {
        await submitSeventhMonth('Ekim 2026');

        await press('Anladım, kaydet');

        expect(screen.getByRole('button', { name: /^Nisan/ })).toHaveTextContent(/Premium ile açılır/);
    });

    test('opens the Paywall for an older one and saves nothing', async () => {
        const { database } = await submitSeventhMonth('Mart 2026');

        expect(screen.getByRole('button', { name: PURCHASE_BUTTON })).toBeOnTheScreen();
        expect(await readRows(database, 'salary_months')).toHaveLength(6);
    });

    test('saves the older one after the purchase', async () => {
        await submitSeventhMonth('Mart 2026');

        await press(PURCHASE_BUTTON);

        expect(screen.getByRole('button', { name: /^Mart/ })).toHaveTextContent(/₺51\.000,00/);
    });
});

test('describes the chart in text', async () => {
    await openSalaryTab(
        { '2026-06': { net: 40000 }, '2026-07': { net: 44000, isRaiseMonth: true } },
        { isPremium: true },
    );

    expect(screen.getByRole('img')).toHaveAccessibleName(
        'Son 12 ayın net maaş grafiği: Haziran 2026 ₺40.000,00; Temmuz 2026 ₺44.000,00, zam ayı',
    );
});

describe('CSV export', () => {
    test('shares every month, oldest first', async () => {
        const { shareService } = await openSalaryTab(FOURTEEN_MONTHS, { isPremium: true });

        await press('CSV olarak paylaş');

        const [{ text, ...file }] = shareService.sharedItems;
        expect(file).toEqual({ filePath: '/exports/katsayi-maas-2026-10-14.csv', mimeType: 'text/csv' });
        expect(text.match(/^\d{4};[^;]+;\d+/gm)).toHaveLength(14);
        expect(text.split('\r\n')[1]).toBe('2025;Ağustos;37000,00;Hayır;;;');
    });

    test('opens the Paywall for a free user and shares nothing', async () => {
        const { shareService } = await openSalaryTab(FOURTEEN_MONTHS);

        await press('CSV olarak paylaş');

        expect(screen.getByRole('button', { name: PURCHASE_BUTTON })).toBeOnTheScreen();
        expect(shareService.sharedItems).toEqual([]);
    });
});
