import { toTurkishUpperCase } from '../../utils/turkishText';

// The ending of an institution's name, and what turns the name into an office in the dative case.
const OFFICE_SUFFIXES = [
    [/(LIĞI|LUĞU)$/, 'NA'],
    [/(LİĞİ|LÜĞÜ)$/, 'NE'],
    [/(OKULU|LİSESİ)$/, ' MÜDÜRLÜĞÜNE'],
    [/HASTANESİ$/, ' BAŞHEKİMLİĞİNE'],
    [/ÜNİVERSİTESİ$/, ' REKTÖRLÜĞÜNE'],
    [/FAKÜLTESİ$/, ' DEKANLIĞINA'],
    [/BELEDİYESİ$/, ' BAŞKANLIĞINA'],
];
const DATIVE_OFFICE = /Ğ(INA|İNE|UNA|ÜNE)|MAKAM(IN)?A/;

/** 'Örnek Lisesi' gives 'ÖRNEK LİSESİ MÜDÜRLÜĞÜNE'. A name with an unknown ending is only upper-cased. */
export const formatAddressee = institution => {
    const name = toTurkishUpperCase(institution.normalize('NFC').trim()).replace(/[\s.,;:]+$/, '');
    const [, suffix = ''] = OFFICE_SUFFIXES.find(([ending]) => ending.test(name)) ?? [];
    return name + suffix;
};

/** True if `addressee` names an office in the dative case. A city may follow the office. */
export const isCompleteAddressee = addressee => DATIVE_OFFICE.test(toTurkishUpperCase(addressee));
