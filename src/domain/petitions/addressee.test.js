import { formatAddressee, isCompleteAddressee } from './addressee';

test.each([
    ['Iğdır il sağlık müdürlüğü', 'IĞDIR İL SAĞLIK MÜDÜRLÜĞÜNE'],
    ['Iğdır il sağlık müdürlüğüne', 'IĞDIR İL SAĞLIK MÜDÜRLÜĞÜNE'],
    ['Çarşı Polis Merkezi Amirliği', 'ÇARŞI POLİS MERKEZİ AMİRLİĞİNE'],
    [' Nilüfer Kaymakamlığı. ', 'NİLÜFER KAYMAKAMLIĞINA'],
    ['Köln Başkonsolosluğu', 'KÖLN BAŞKONSOLOSLUĞUNA'],
    ['Atatürk İlkokulu', 'ATATÜRK İLKOKULU MÜDÜRLÜĞÜNE'],
    ['Örnek Anadolu Lisesi', 'ÖRNEK ANADOLU LİSESİ MÜDÜRLÜĞÜNE'],
    ['Örnek Devlet Hastanesi', 'ÖRNEK DEVLET HASTANESİ BAŞHEKİMLİĞİNE'],
    ['Ege Üniversitesi', 'EGE ÜNİVERSİTESİ REKTÖRLÜĞÜNE'],
    ['Tıp Fakültesi', 'TIP FAKÜLTESİ DEKANLIĞINA'],
    ['Konak Belediyesi', 'KONAK BELEDİYESİ BAŞKANLIĞINA'],
    ['Halk Eğitimi Merkezi', 'HALK EĞİTİMİ MERKEZİ'],
])('addresses "%s" as %s', (institution, expectedAddressee) => {
    expect(formatAddressee(institution)).toBe(expectedAddressee);
});

test.each([
    ['İL SAĞLIK MÜDÜRLÜĞÜNE\nIĞDIR', true],
    ['valilik makamına', true],
    ['HALK EĞİTİMİ MERKEZİ', false],
    ['EZİNE HALK EĞİTİMİ MERKEZİ', false],
    ['TUNA AİLE SAĞLIĞI MERKEZİ', false],
])('tells whether %j is complete: %s', (addressee, isComplete) => {
    expect(isCompleteAddressee(addressee)).toBe(isComplete);
});
