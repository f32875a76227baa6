import { listAttachments } from './attachments';

test.each([
    '1. Rapor\n2. Belge',
    '1-Rapor\n2-Belge',
    '1) Rapor\n3) Belge',
    '-Rapor\n• Belge',
    '1. Rapor\n2. Belge\n3.',
])('removes the list markers of %j', text => {
    expect(listAttachments(text)).toEqual(['Rapor', 'Belge']);
});

test('removes the numbers of a lowercase list that counts from 1', () => {
    expect(listAttachments('1. rapor\n2. belge')).toEqual(['rapor', 'belge']);
});

test.each(['2. dönem ders programı', '1. sınıf listesi', '1.10.2026 tarihli rapor', '3 adet fotoğraf'])(
    'keeps the number in %j',
    text => {
        expect(listAttachments(text)).toEqual([text]);
    },
);
