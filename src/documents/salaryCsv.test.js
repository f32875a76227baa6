import { Buffer } from 'node:buffer';
import { buildSalaryCsv } from './salaryCsv';

const buildCsvWithItems = items =>
    buildSalaryCsv([{ month: '2026-08', netKurus: 44_250_75, isRaiseMonth: false, items }]);

test('starts with the UTF-8 byte order mark and the header', () => {
    const bytes = Buffer.from(buildCsvWithItems([]), 'utf8');

    expect([...bytes.subarray(0, 8)]).toEqual([0xef, 0xbb, 0xbf, 0x59, 0xc4, 0xb1, 0x6c, 0x3b]);
});

test('writes semicolons, decimal commas, signed amounts and CRLF', () => {
    const csv = buildCsvWithItems([
        { kind: 'revolvingFund', label: 'Döner; Ağustos', amountKurus: 4_200_50 },
        { kind: 'deduction', label: '=1+1', amountKurus: 1_500_05 },
        { kind: 'duty', label: null, amountKurus: 0 },
    ]);

    expect(csv).toBe(
        '\uFEFFYıl;Ay;Net maaş;Zam ayı;Kalem türü;Açıklama;Kalem tutarı\r\n' +
            '2026;Ağustos;44250,75;Hayır;;;\r\n' +
            '2026;Ağustos;;;Döner sermaye;"Döner; Ağustos";4200,50\r\n' +
            `2026;Ağustos;;;Kesinti;"'=1+1";-1500,05\r\n` +
            '2026;Ağustos;;;Nöbet;;0,00\r\n',
    );
});

test.each([
    ['-1500,00', "'-1500,00"],
    ['@SUM(A1)', `"'@SUM(A1)"`],
    ['EKİM 2026', `"'EKİM 2026"`],
    ['15 MAYIS', `"'15 MAYIS"`],
    ['-1500,00+A1', `"'-1500,00+A1"`],
    ['007', `"'007"`],
    ['1/12', `"'1/12"`],
    ['Ağustos 2026', `"'Ağustos 2026"`],
    ['₺500', `"'₺500"`],
    ['Ağustos', 'Ağustos'],
    ['2. taksit', '2. taksit'],
    ['"Ek" ödeme', '"""Ek"" ödeme"'],
])('keeps the label %s as text', (label, expectedCell) => {
    expect(buildCsvWithItems([{ kind: 'other', label, amountKurus: 100 }])).toContain(
        `;${expectedCell};1,00\r\n`,
    );
});
