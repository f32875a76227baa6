const { test, expect } = require('./support/fixtures');
const { buyPremium, getPaywall } = require('./support/premium');

const openAnnualLeave = async (app, seedOptions) => {
    await app.open(seedOptions);
    await app.openTab('Dilekçe');
    await app.press(/^Yıllık izin,/);
};

const fillAnnualLeave = async app => {
    await app.pickDateTime('İzin başlangıcı', '2026-11-02');
    await app.typeText('İzin süresi', '5');
    await app.press('Profildeki adresi kullan');
};

test('a free user gets the name filled in, can copy, and meets the Paywall at PDF', async ({ app }) => {
    await openAnnualLeave(app, { settings: { fullName: 'Elif Yılmaz' } });
    await expect(app.getField('Adı Soyadı')).toHaveValue('Elif Yılmaz');

    await app.press('Kopyala');
    const copiedTexts = await app.runInPreview(({ services }) => services.clipboard.copiedTexts);
    expect(copiedTexts).toEqual([expect.stringContaining('Elif YILMAZ')]);

    await app.press('PDF');
    await expect(getPaywall(app)).toBeVisible();
});

test('continues to the PDF with the typed values after a purchase', async ({ app, page }) => {
    await openAnnualLeave(app, { sample: 'health' });
    await fillAnnualLeave(app);

    await app.press('PDF');
    await buyPremium(app);

    await expect(page.frameLocator('iframe.pdf-page').locator('body')).toContainText(
        '5 gününü 02.11.2026 tarihinden',
    );
});

test('scrolls from the preview to the first empty required field when the PDF is blocked', async ({
    app,
}) => {
    await openAnnualLeave(app, {
        isPremium: true,
        settings: { fullName: 'Elif Yılmaz', title: 'Hemşire', institution: 'Örnek Devlet Hastanesi' },
    });
    await app.pickDateTime('İzin başlangıcı', '2026-11-02');
    await app.typeText('İzin süresi', '5');
    await app.typeText('İzin adresi', 'Ayvalık');
    await app.choose('Önizleme');

    await app.press('PDF');

    await expect(app.getField('Adres')).toBeInViewport({ ratio: 1 });
    await expect(app.getText('Bu alanı doldurun.')).toBeInViewport();
});
