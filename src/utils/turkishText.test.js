import { foldTurkishText, toTurkishLowerCase, toTurkishUpperCase } from './turkishText';

test('upper-cases dotted and dotless i separately', () => {
    expect(toTurkishUpperCase('Iğdır il sağlık müdürlüğüne')).toBe('IĞDIR İL SAĞLIK MÜDÜRLÜĞÜNE');
});

test('lower-cases dotted and dotless I separately', () => {
    expect(toTurkishLowerCase('IĞDIR İL')).toBe('ığdır il');
});

test.each(['Yıllık İzin', 'YILLIK IZIN', 'yillik izin', 'Yıllık I\u0307zin'])('folds %j to ASCII', text => {
    expect(foldTurkishText(text)).toBe('yillik izin');
});
