import { screen } from '@testing-library/react-native';
import { choose, pickDateTime, press, typeText } from './support/app';
import { FULL_PROFILE, fillAnnualLeave, openAnnualLeave, openPetitions } from './support/petitions';
import { buyPremium, queryPaywall } from './support/premium';
import { readRows } from './support/testDatabase';

describe('list', () => {
    test('locks the 16 premium templates and the drafts for a free user', async () => {
        await openPetitions();

        expect(screen.getAllByRole('button', { name: /, Premium$/ })).toHaveLength(17);
    });

    test('opens a locked template after the purchase', async () => {
        await openPetitions();
        await press(/^Evlilik izni,/);

        await buyPremium();

        expect(screen.getByText('Evlenen kişi')).toBeOnTheScreen();
    });

    test('filters the templates by the search text', async () => {
        await openPetitions();

        await typeText('Dilekçe ara', 'YILLIK');

        expect(screen.getByText('Yıllık izin')).toBeOnTheScreen();
        expect(screen.queryByText('Mazeret izni')).toBeNull();
    });

    test('offers all templates again when the search finds none', async () => {
        await openPetitions();
        await typeText('Dilekçe ara', 'istifa');

        await press('Tümünü göster');

        expect(screen.getByText('Mazeret izni')).toBeOnTheScreen();
    });
});

describe('form', () => {
    test('a free user gets the name filled in, can copy, and meets the Paywall at PDF', async () => {
        const { clipboard } = await openAnnualLeave({ settings: { fullName: 'Elif Yılmaz' } });
        expect(screen.getByLabelText('Adı Soyadı')).toHaveDisplayValue('Elif Yılmaz');

        await press('Kopyala');
        expect(clipboard.copiedTexts).toEqual([expect.stringContaining('Elif YILMAZ')]);

        await press('PDF');
        expect(queryPaywall()).toBeOnTheScreen();
    });

    test('marks the empty required fields', async () => {
        await openAnnualLeave();
        await pickDateTime('İzin başlangıcı', '2026-11-02');
        await typeText('İzin süresi', '5');

        expect(screen.getAllByText('Gerekli')).toHaveLength(1);
    });

    test('fills the leave address from the Profile only on request', async () => {
        await openAnnualLeave();
        expect(screen.getByLabelText('İzin adresi')).toHaveDisplayValue('');

        await press('Profildeki adresi kullan');

        expect(screen.getByLabelText('İzin adresi')).toHaveDisplayValue(FULL_PROFILE.address);
    });

    test('keeps an edited addressee when the institution changes', async () => {
        await openAnnualLeave();
        await typeText('Makam', 'İl Sağlık Müdürlüğüne');

        await typeText('Kurumu', 'Örnek Lisesi');

        expect(screen.getByLabelText('Makam')).toHaveDisplayValue('İl Sağlık Müdürlüğüne');
    });

    test('derives an edited addressee again on request', async () => {
        await openAnnualLeave();
        await typeText('Makam', 'İl Sağlık Müdürlüğüne');

        await press('Otomatik doldur');

        expect(screen.getByLabelText('Makam')).toHaveDisplayValue('ÖRNEK DEVLET HASTANESİ BAŞHEKİMLİĞİNE');
    });

    test('adds a usual attachment with one tap', async () => {
        await openPetitions();
        await press(/^Analık izni,/);

        await press('Çalışabilir raporu');

        expect(screen.getByLabelText('Ekler')).toHaveDisplayValue(
            'Gebelik haftasını gösteren doktor raporu\nÇalışabilir raporu',
        );
    });

    test('saves newly typed values to the Profile on request', async () => {
        const { database } = await openAnnualLeave();
        await typeText('Birimi', 'Dahiliye');

        await press('Profilime kaydet');

        expect(await readRows(database, 'settings')).toMatchObject([{ ...FULL_PROFILE, unit: 'Dahiliye' }]);
    });

    test('asks before discarding typed values', async () => {
        await openAnnualLeave();
        await typeText('İzin süresi', '5');

        await press('Geri');

        expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
    });

    test('asks before discarding typed values after a PDF that was only previewed', async () => {
        await openAnnualLeave({ isPremium: true });
        await fillAnnualLeave();
        await press('PDF');
        await press('Geri');

        await press('Geri');

        expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
    });

    test.each(['Kopyala', 'Paylaş'])('leaves without a question after %s', async buttonName => {
        await openAnnualLeave();
        await fillAnnualLeave();
        await press(buttonName);

        await press('Geri');

        expect(screen.getByLabelText('Dilekçe ara')).toBeOnTheScreen();
    });
});

describe('output', () => {
    test('previews an incomplete petition with the sample notice and its blanks', async () => {
        await openAnnualLeave();

        await choose('Önizleme');

        expect(screen.getByText(/^Bu metin örnektir/)).toBeOnTheScreen();
        expect(screen.getByTestId('petition-paper')).toHaveTextContent(/adres: \[İzin adresi\]/);
    });

    test('shares the same text that it copies', async () => {
        const { clipboard, shareService } = await openAnnualLeave();
        await fillAnnualLeave();

        await press('Kopyala');
        await press('Paylaş');

        expect(shareService.sharedItems).toEqual([{ text: clipboard.copiedTexts[0] }]);
    });

    test('blocks the PDF while a required field is empty', async () => {
        const { fileSystem } = await openAnnualLeave({ isPremium: true });
        await choose('Önizleme');

        await press('PDF');

        expect(screen.getAllByText('Bu alanı doldurun.')[0]).toBeOnTheScreen();
        expect(fileSystem.files.size).toBe(0);
    });

    test('asks for the empty fields but not for those derived from them', async () => {
        await openAnnualLeave({ isPremium: true });

        await press('PDF');

        expect(screen.getAllByText('Bu alanı doldurun.')).toHaveLength(3);
    });

    test('shares the PDF under a meaningful name after the purchase', async () => {
        const { shareService } = await openAnnualLeave();
        await fillAnnualLeave();
        await press('PDF');
        await buyPremium();

        await press('Paylaş');

        expect(shareService.sharedItems).toMatchObject([
            {
                filePath: '/exports/yillik-izin-dilekcesi-2026-10-14.pdf',
                text: expect.stringContaining('adres: Ayvalık'),
            },
        ]);
    });

    test('lets no national ID reach the preview, the clipboard, the share sheet, a PDF or a draft', async () => {
        const { clipboard, shareService, fileSystem, database } = await openAnnualLeave({ isPremium: true });
        await fillAnnualLeave();
        await typeText('Sicil No', '11111111110');

        for (const buttonName of ['Kopyala', 'Paylaş', 'PDF', 'Taslağı kaydet']) {
            await press(buttonName);
        }
        expect(screen.getByText(/kimlik numarasına benziyor/)).toBeOnTheScreen();
        await choose('Önizleme');

        expect(screen.getByTestId('petition-paper')).not.toHaveTextContent(/11111111110/);
        expect([...clipboard.copiedTexts, ...shareService.sharedItems, ...fileSystem.files]).toEqual([]);
        expect(await readRows(database, 'petition_drafts')).toEqual([]);
    });
});
