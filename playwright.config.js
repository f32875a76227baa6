const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const port = process.env.PORT ?? '4173';

module.exports = defineConfig({
    timeout: 180000,
    expect: { timeout: 15000 },
    workers: 2,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL: `http://127.0.0.1:${port}`,
        viewport: { width: 390, height: 800 },
        locale: 'tr-TR',
        timezoneId: 'Europe/Istanbul',
        actionTimeout: 15000,
        launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
        { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 1.5 } },
    ],
    webServer: {
        command: 'node dev/server.js --production',
        url: `http://127.0.0.1:${port}/phone.html`,
        env: { PORT: port },
        timeout: 180000,
    },
});
