import { formatGreeting, formatNextShift } from './homeText';

test.each([
    [4, 'İyi geceler'],
    [5, 'Günaydın'],
    [12, 'İyi günler'],
    [18, 'İyi akşamlar'],
    [23, 'İyi geceler'],
])('greets at hour %i with %s', (hour, greeting) => {
    expect(formatGreeting(hour, null)).toBe(greeting);
});

test.each(['Elif Yılmaz', 'Uzm. Dr. Elif Yılmaz', 'A. Elif Yılmaz'])(
    'greets %s by the first name',
    fullName => {
        expect(formatGreeting(9, fullName)).toBe('Günaydın, Elif');
    },
);

test.each([
    ['2026-10-14', 'bugün'],
    ['2026-10-15', 'yarın'],
    ['2026-10-17', 'cumartesi'],
    ['2026-10-21', '21 Ekim'],
])('names a shift on %s as %s', (date, day) => {
    const entry = { date, start: '20:00', type: { name: 'Gece' } };

    expect(formatNextShift(entry, '2026-10-14')).toBe(`Sıradaki: Gece, ${day} 20:00`);
});
