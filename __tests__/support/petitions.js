import { openApp, openTab, pickDateTime, press, typeText } from './app';

export const FULL_PROFILE = {
    fullName: 'Elif Yılmaz',
    title: 'Hemşire',
    institution: 'Örnek Devlet Hastanesi',
    address: 'Lale Cad. No: 12 Ankara',
};

/** Opens the Petitions tab, with FULL_PROFILE unless `options` has other settings. Returns the services. */
export const openPetitions = async options => {
    const services = await openApp({ settings: FULL_PROFILE, ...options });
    await openTab('Dilekçe');
    return services;
};

export const openAnnualLeave = async options => {
    const services = await openPetitions(options);
    await press(/^Yıllık izin,/);
    return services;
};

export const fillAnnualLeave = async () => {
    await pickDateTime('İzin başlangıcı', '2026-11-02');
    await typeText('İzin süresi', '5');
    await typeText('İzin adresi', 'Ayvalık');
};
