import { createInputs, getChangedProfileValues, readInputs } from './inputs';
import { getTemplate } from './templates';

const today = '2026-10-14';
const annualLeave = getTemplate('annualLeave');

const read = (templateId, givenInputs, settings = {}) => {
    const template = getTemplate(templateId);
    return readInputs(template, createInputs(template, { givenInputs, settings, today }), today);
};

test('needs only the dates and the leave address for annual leave with a full Profile', () => {
    const settings = {
        fullName: 'Elif Yılmaz',
        title: 'Hemşire',
        institution: 'Örnek Hastanesi',
        address: 'Ankara',
    };

    expect(
        Object.keys(read('annualLeave', { startDate: '2026-11-02', dayCount: '5' }, settings).errors),
    ).toEqual(['leaveAddress']);
});

test('derives a return date that skips a public holiday and the weekend', () => {
    expect(read('annualLeave', { startDate: '2026-10-26', dayCount: '4' }).values.returnDate).toBe(
        '2026-11-02',
    );
});

test('derives the leave year from the start date', () => {
    expect(read('annualLeave', { startDate: '2027-01-25' }).values.leaveYear).toBe('2027');
});

test('starts maternity leave 8 weeks before the expected birth', () => {
    expect(read('maternityLeave', { expectedBirthDate: '2026-12-28' }).values.startDate).toBe('2026-11-02');
});

test('derives no return date from an invalid day count', () => {
    expect(read('annualLeave', { startDate: '2026-11-02', dayCount: '9999' }).values.returnDate).toBeNull();
});

test('keeps following the source when a given input equals the derived one', () => {
    const givenInputs = { startDate: '2026-11-02', dayCount: '5', returnDate: '2026-11-09' };
    const inputs = createInputs(annualLeave, { givenInputs, settings: {}, today });

    expect(readInputs(annualLeave, { ...inputs, dayCount: '2' }, today).values.returnDate).toBe('2026-11-04');
});

test('keeps a given input that differs from the derived one', () => {
    expect(read('annualLeave', { startDate: '2027-01-25', leaveYear: '2026 ve 2027' }).values.leaveYear).toBe(
        '2026 ve 2027',
    );
});

test('keeps a field empty that the user cleared although the Profile has a value', () => {
    expect(read('annualLeave', { unit: '' }, { unit: 'Dahiliye' }).values.unit).toBeNull();
});

test('ignores a given input that its control cannot hold', () => {
    expect(
        read('bereavementLeave', { relationship: 'uncle', deathDate: '2026-02-30' }).shownInputs,
    ).toMatchObject({ relationship: null, deathDate: null });
});

test('rejects an end date before the start date', () => {
    expect(read('shiftChange', { startDate: '2026-11-02', endDate: '2026-11-01' }).errors.endDate).toEqual({
        key: 'petitions.errors.dateTooEarly',
        label: 'Başlangıç tarihi',
    });
});

test('rejects more days than the law grants', () => {
    expect(read('paternityLeave', { dayCount: '15' }).errors.dayCount).toEqual({
        key: 'errors.integerOutOfRange',
        minimum: 1,
        maximum: 10,
    });
});

test('rejects a service start in the future', () => {
    expect(read('retirement', { serviceStartDate: '2026-10-15' }).errors.serviceStartDate.key).toBe(
        'errors.futureDate',
    );
});

test('offers the Profile only valid values that are new', () => {
    const settings = { fullName: 'Elif Yılmaz', unit: 'Dahiliye' };
    const { values } = read(
        'annualLeave',
        { title: ' Hemşire ', unit: '', registryNo: '11111111110' },
        settings,
    );

    expect(getChangedProfileValues(annualLeave, values, settings)).toEqual({ title: 'Hemşire' });
});
