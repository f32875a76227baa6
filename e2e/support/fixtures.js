const { test: baseTest, expect } = require('@playwright/test');
const { AppDriver } = require('./AppDriver');

// Messages that libraries log only under react-native-web.
const WEB_ONLY_MESSAGES = [/BackHandler is not supported on web/];

/** Adds the `app` fixture. A test fails on any page error, console error or request beyond the preview's files. */
const test = baseTest.extend({
    app: async ({ page, baseURL }, runTest) => {
        const problems = [];
        page.on('pageerror', error => problems.push(error.stack));
        page.on('console', message => {
            if (
                message.type() === 'error' &&
                !WEB_ONLY_MESSAGES.some(pattern => pattern.test(message.text()))
            ) {
                problems.push(message.text());
            }
        });
        await page.context().route(
            url => url.origin !== baseURL,
            route => {
                problems.push(`Request outside the preview: ${route.request().url()}`);
                return route.abort();
            },
        );

        await runTest(new AppDriver(page));

        expect(problems).toEqual([]);
    },
});

module.exports = { test, expect };
