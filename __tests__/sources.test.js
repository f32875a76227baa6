import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { choose, press } from './support/app';
import { openCalculator } from './support/calculators';

const openSources = async (toolName = 'Ek ders ve DYK') => {
    await openCalculator(toolName, { today: '2027-01-10' });
    await press(/Kaynaklar$/);
};

test('lists the coefficient of each period', async () => {
    await openSources();

    expect(screen.getByText('1,387871')).toBeOnTheScreen();
    expect(screen.getByText('1,575512')).toBeOnTheScreen();
});

test('says which period stands in for the missing one', async () => {
    await openSources();

    expect(screen.getByText(/Güncelleme gelene kadar 1 Tem – 31 Ara 2026/)).toBeOnTheScreen();
});

test('opens at the budget values from the travel footnote', async () => {
    await openSources('Harcırah');

    expect(screen.getByText('₺1.160,00')).toBeOnTheScreen();
});

test('opens the link of a source', async () => {
    Linking.openURL.mockResolvedValueOnce(true);
    await openSources();

    await press(/Hazine ve Maliye Bakanlığı/, 'link');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://www.hmb.gov.tr');
});

test('lists the religious holidays with their eves', async () => {
    await openSources();

    await choose('İzin, tatil');

    expect(screen.getByText('9–11 Mar 2027')).toBeOnTheScreen();
    expect(screen.getByText('Arife: 8 Mart')).toBeOnTheScreen();
});

test.each(['Katsayı', 'Ücret', 'Bütçe', 'Vergi', 'İzin, tatil'])(
    'has a Turkish name for every value under %s',
    async topic => {
        await openSources();

        await choose(topic);

        expect(screen.queryAllByText(/^sources\./)).toEqual([]);
    },
);
