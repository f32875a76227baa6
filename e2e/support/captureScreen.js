const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const ANIMATION_WAIT_MS = 350;

const VARIANTS = [
    { suffix: '390-light', width: 390, height: 800, colorScheme: 'light', fontScale: 1, isAudited: true },
    { suffix: '390-dark', width: 390, height: 800, colorScheme: 'dark', fontScale: 1, isAudited: true },
    { suffix: '320-dark', width: 320, height: 640, colorScheme: 'dark', fontScale: 1 },
    { suffix: '320-light-130', width: 320, height: 640, colorScheme: 'light', fontScale: 1.3 },
];

// Runs in the page. react-native-web ignores the system font scale, so this applies one through a style sheet.
// Icons keep their size, as on a phone.
const applyFontScale = fontScale => {
    document.getElementById('font-scale')?.remove();
    if (fontScale === 1) {
        return;
    }
    const elements = [
        ...document.querySelectorAll('[dir="auto"]:not([data-testid="icon"]), input, textarea'),
    ];
    const rules = elements.map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.textIndex = index;
        const scale = length => `calc(${length} * ${fontScale}) !important`;
        return `[data-text-index="${index}"] { font-size: ${scale(fontSize)}; line-height: ${scale(lineHeight)}; }`;
    });
    document.head.append(
        Object.assign(document.createElement('style'), { id: 'font-scale', textContent: rules.join('\n') }),
    );
};

// Runs in the page. react-native-web reports a changed size to onLayout after the next frame.
const waitForLayout = () => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 50)));

const findSeriousViolations = async page => {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .exclude('iframe')
        // A phone scrolls by touch, so a scroll view needs no keyboard focus.
        .disableRules(['scrollable-region-focusable'])
        .analyze();
    return violations
        .filter(violation => ['serious', 'critical'].includes(violation.impact))
        .flatMap(violation =>
            violation.nodes.map(node => `${violation.id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
        );
};

/**
 * Saves the current state as screenshots/<name>.<variant>.png for each variant, and fails the test on a serious
 * or critical axe finding. `scrollTo` is a locator to bring into view. `prepare` runs before each screenshot,
 * for a state that does not last, such as a toast.
 */
const captureScreen = async (page, name, { scrollTo, prepare } = {}) => {
    for (const { suffix, width, height, colorScheme, fontScale, isAudited } of VARIANTS) {
        await page.setViewportSize({ width, height });
        await page.emulateMedia({ colorScheme });
        await prepare?.();
        await page.mouse.move(0, 0);
        await page.waitForTimeout(ANIMATION_WAIT_MS);
        await page.evaluate(applyFontScale, fontScale);
        await page.evaluate(waitForLayout);
        await scrollTo?.evaluate(element => element.scrollIntoView({ block: 'center' }));
        await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
        if (isAudited) {
            expect.soft(await findSeriousViolations(page), `axe findings on ${name}.${suffix}`).toEqual([]);
        }
    }
    await page.evaluate(applyFontScale, 1);
    await page.setViewportSize({ width: VARIANTS[0].width, height: VARIANTS[0].height });
};

module.exports = { captureScreen };
