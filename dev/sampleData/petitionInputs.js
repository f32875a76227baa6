// Made-up inputs for every field of every petition template, for tests and screenshots.
const COMMON_INPUTS = {
    fullName: 'Şükrü İğdeli',
    title: 'Sağlık Teknikeri',
    institution: 'Iğdır Devlet Hastanesi',
    unit: 'Ar-Ge <B> & Destek',
    registryNo: '735204',
    address: 'Bağlar Mah. Çınar Sok. No: 12/5 Merkez/Iğdır',
    phone: '0532 000 00 00',
    serviceStartDate: '2001-04-16',
    startDate: '2026-11-02',
    endDate: '2027-01-29',
    dayCount: '5',
    monthCount: '12',
    leaveAddress: 'Sahil Mah. Martı Sok. No: 4 Ayvalık/Balıkesir',
    healthFacility: 'Erzurum Şehir Hastanesi',
    reportDate: '2026-10-12',
    reportNo: '2026/4471',
    colleagueName: 'Ayşe Çelik',
    colleagueTitle: 'Sağlık Teknikeri',
};

const TEMPLATE_INPUTS = {
    annualLeave: { substituteName: 'Ayşe Çelik' },
    excuseLeave: { reason: 'Evimi taşıyacak olmam', dayCount: '2' },
    sickLeave: { startDate: null },
    bereavementLeave: {
        relationship: 'spouseFather',
        deceasedName: 'İsmail Güler',
        deathDate: '2026-10-13',
        startDate: null,
        dayCount: '7',
    },
    marriageLeave: { marryingPerson: 'child', marriageDate: '2026-11-07', startDate: null, dayCount: '7' },
    companionLeave: { patientName: 'Emine İğdeli', relationship: 'mother', dayCount: '90' },
    unpaidLeave: { reason: 'Yurt dışında dil eğitimi alacağım.' },
    dutySwap: {
        dutyDate: '2026-10-20',
        dutyTimeRange: '16:00–08:00',
        dutyLocation: 'Acil Servis',
        colleagueDutyDate: '2026-10-23',
        reason: 'Aynı gün sınavımın olması',
    },
    shiftChange: {
        currentShift: 'Gece (20:00–08:00)',
        requestedShift: 'Gündüz (08:00–20:00)',
        reason: 'Eşim de gece çalıştığı için çocuğumuza bakacak kimse yoktur.',
    },
    compensatoryLeave: { overtimeDates: '5, 12 ve 19 Eylül 2026', totalHours: '24', dayCount: '3' },
    nightDutyExemption: { exemptionGround: 'pregnancy', reportOrBirthDate: '2026-10-12' },
    maternityLeave: {
        expectedBirthDate: '2026-12-28',
        startDate: '2026-10-19',
        note: 'Çoğul gebelik nedeniyle iznime iki hafta eklenmesini istiyorum',
    },
    paternityLeave: { birthDate: '2026-10-13', startDate: null, dayCount: '10' },
    nursingLeave: {
        birthDate: '2026-07-06',
        maternityLeaveEndDate: '2026-10-25',
        firstPeriodHours: '14:00–17:00',
        secondPeriodHours: '15:30–17:00',
    },
    unpaidParentalLeave: {
        birthDate: '2026-07-06',
        maternityLeaveEndDate: '2026-10-25',
        startDate: '2026-10-26',
    },
    assignment: {
        targetInstitution: 'Kars İl Sağlık Müdürlüğü',
        targetUnit: 'Acil Sağlık Hizmetleri Birimi',
        assignmentDuration: '6 ay',
        reason: 'Sertifikalı olduğum alanda çalışmak istiyorum',
    },
    relocation: {
        currentLocation: 'Iğdır Merkez',
        currentPostStartDate: '2021-09-06',
        preferredLocations: 'Eskişehir, Bursa, Kütahya',
        reason: 'Bölge hizmet süremi tamamlamış olmam',
    },
    spouseRelocation: {
        spouseName: 'Işıl İğdeli',
        spouseEmployer: 'Tepebaşı Anadolu Lisesi',
        spouseWorkLocation: 'Eskişehir',
        marriageDate: '2024-06-15',
        requestedLocation: 'Eskişehir Tepebaşı',
    },
    mutualTransfer: {
        currentLocation: 'Iğdır',
        colleagueRegistryNo: '648120',
        colleagueInstitution: 'Yunus Emre Devlet Hastanesi',
        colleagueLocation: 'Eskişehir',
    },
    travelAllowanceClaim: {
        approvalDate: '2026-09-21',
        approvalNo: 'E-903.07-1842',
        destination: 'Ankara',
        purpose: 'Hizmet içi eğitim',
        departureDate: '2026-09-27',
        returnDate: '2026-10-03',
        claimAmount: '12.450,5',
    },
    paymentCorrection: {
        paymentType: 'nöbet ücreti',
        paymentPeriod: 'Eylül 2026',
        paidAmount: '3752,53',
        expectedAmount: '7505,06',
        explanation: '19 Eylül tarihli 24 saatlik nöbetim bordroya yansıtılmamıştır.',
    },
    educationAdjustment: {
        schoolName: 'Anadolu Üniversitesi',
        programName: 'Sağlık Yönetimi',
        degreeLevel: 'master',
        graduationDate: '2026-09-18',
    },
    familyAllowance: {
        changeType: 'birth',
        familyMemberName: 'Öykü İğdeli',
        relationship: 'child',
        eventDate: '2026-10-02',
    },
    retirement: {
        retirementDate: '2027-01-15',
        pensionRegistryNo: '76.412.093',
        retirementAddress: 'Sahil Mah. Martı Sok. No: 4 Ayvalık/Balıkesir',
    },
};

/** Returns inputs that complete `template`. With hasOptionalInputs false, its optional fields are empty. */
export const buildSampleInputs = (template, { hasOptionalInputs = true } = {}) => {
    const inputs = {
        ...COMMON_INPUTS,
        attachments: template.usualAttachments.join('\n'),
        ...TEMPLATE_INPUTS[template.id],
    };
    const filledInputs = template.fields.map(({ key, required }) => [
        key,
        required || hasOptionalInputs ? (inputs[key] ?? null) : null,
    ]);
    return Object.fromEntries(filledInputs);
};
