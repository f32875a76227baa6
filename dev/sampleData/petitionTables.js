import { buildDraft } from '../../src/domain/petitions/drafts';
import { addDays, getWeekStartDate, toLocalDate } from '../../src/utils/dates';

export const buildPetitionTables = ({ today, createId }) => {
    const buildSampleDraft = (templateId, ageInDays, inputs) =>
        buildDraft({
            id: createId(),
            templateId,
            inputs,
            updatedAt: toLocalDate(addDays(today, -ageInDays)).toISOString(),
        });

    return {
        petition_drafts: [
            buildSampleDraft('annualLeave', 1, {
                startDate: addDays(getWeekStartDate(today), 35),
                dayCount: '5',
                leaveAddress: 'Sahil Mah. Martı Sok. No: 4 Ayvalık/Balıkesir',
            }),
            buildSampleDraft('excuseLeave', 6, {
                reason: 'Evimi taşıyacak olmam',
                startDate: addDays(today, 9),
            }),
            buildSampleDraft('educationAdjustment', 40, {
                schoolName: 'Anadolu Üniversitesi',
                programName: 'Kamu Yönetimi',
                degreeLevel: 'master',
            }),
        ],
    };
};
