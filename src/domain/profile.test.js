import { getPayProfile } from './profile';

test('starts from bachelor, bracket 1 and grade 5-15 without a Profile', () => {
    expect(getPayProfile({ profession: 'teacher' })).toMatchObject({
        educationLevel: 'bachelor',
        taxBracket: 1,
        allowanceGrade: 'grade5To15',
    });
});

test.each([
    ['teacher', 'teacher'],
    ['health', 'healthGraduate'],
    ['police', 'police'],
    ['admin', 'generalOvertime'],
])('gives the profession %s the title group %s by default', (profession, titleGroup) => {
    expect(getPayProfile({ profession, titleGroup: null }).titleGroup).toBe(titleGroup);
});

test('keeps a chosen title group when the profession changes', () => {
    expect(getPayProfile({ profession: 'admin', titleGroup: 'physician' }).titleGroup).toBe('physician');
});
