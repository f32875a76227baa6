const { expect } = require('@playwright/test');

/**
 * Drives the preview as a user does, and counts the user's actions in `actionCount`. A string name must match
 * a control's whole accessible name; a RegExp may match a part.
 */
class AppDriver {
    constructor(page) {
        this.page = page;
        this.actionCount = 0;
    }

    /** Opens a fresh install at 09:00 on `today`. */
    async openFreshInstall({ today = '2026-10-14' } = {}) {
        await this.page.goto('/phone.html');
        await this.runInPreview(
            (preview, now) => preview.restart(() => preview.setNow(now)),
            `${today}T09:00`,
        );
    }

    /** Opens Home after onboarding. Takes { today, sample, settings, tables, isPremium }; see dev/preview/phone.js. */
    async open({ today, ...seedOptions } = {}) {
        await this.openFreshInstall({ today });
        await this.runInPreview(
            (preview, options) => preview.restart(() => preview.seed(options)),
            seedOptions,
        );
        await expect(this.getButton('Ayarlar')).toBeVisible();
    }

    /** Evaluates callback(preview, argument) in the page. */
    async runInPreview(callback, argument) {
        const preview = await this.page.evaluateHandle(() => window.preview);
        return preview.evaluate(callback, argument);
    }

    async readRows(tableName) {
        const { rows } = await this.runInPreview(
            ({ services }, sql) => services.database.execute(sql),
            `SELECT * FROM ${tableName} ORDER BY 1`,
        );
        return rows;
    }

    /** With several matches it returns the last, which is the one in the top sheet. */
    getControl(role, name) {
        return this.page.getByRole(role, { name, exact: true }).last();
    }

    getButton(name) {
        return this.getControl('button', name);
    }

    getField(label) {
        return this.getControl('textbox', label);
    }

    /** Finds text on the visible screen; screens lower in the stack and other tabs are skipped. */
    getText(text) {
        return this.page
            .getByText(text, { exact: true })
            .and(this.page.locator(':not([aria-hidden="true"] *)'))
            .filter({ visible: true })
            .last();
    }

    async press(name, role = 'button') {
        await this.getControl(role, name).click();
        this.actionCount += 1;
    }

    choose(name) {
        return this.press(name, 'radio');
    }

    toggleSwitch(label) {
        return this.press(label, 'switch');
    }

    openTab(name) {
        return this.press(name, 'tab');
    }

    async typeText(label, text) {
        await this.getField(label).fill(text);
        this.actionCount += 1;
    }

    /** Sets the DateTimeField labelled `label` to a date or time string. It counts as one action. */
    async pickDateTime(label, value) {
        const picker = this.page.locator('input.picker');
        await this.getButton(new RegExp(`^${label}: `)).click();
        await picker.fill(value);
        await this.press('Tamam');
        await expect(picker).toBeHidden();
    }

    async waitForSheetToClose() {
        await expect(this.page.getByRole('dialog')).toHaveCount(0);
    }
}

module.exports = { AppDriver };
