import { buildSampleInputs } from '../../dev/sampleData/petitionInputs';
import { composePetition } from '../domain/petitions/composePetition';
import { readInputs } from '../domain/petitions/inputs';
import { TEMPLATES, getTemplate } from '../domain/petitions/templates';
import { buildPetitionFileName, buildPetitionHtml } from './petitionPdf';

const buildHtml = (template, changes) =>
    buildPetitionHtml(
        composePetition(
            template,
            readInputs(template, { ...buildSampleInputs(template), ...changes }, '2026-10-14'),
        ),
    );

test('escapes markup in the text that the user typed', () => {
    expect(buildHtml(getTemplate('annualLeave'), { unit: 'Ar-Ge <B> & {unit}' })).toContain(
        'Ar-Ge &lt;B&gt; &amp; {unit}',
    );
});

test.each(TEMPLATES)('sets an ordinary $id petition in 12 pt', template => {
    expect(buildHtml(template)).toContain('font: 12pt');
});

test('has two signature blocks for a duty swap', () => {
    expect(buildHtml(getTemplate('dutySwap')).match(/class="signature"/g)).toHaveLength(2);
});

test('names the file after the template and the date, in ASCII', () => {
    expect(buildPetitionFileName(getTemplate('educationAdjustment'), '2026-10-14')).toBe(
        'ogrenim-degisikligi-dilekcesi-2026-10-14',
    );
});
