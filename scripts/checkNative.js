// Checks the phone side as far as Node alone can. It compiles no Kotlin, Swift or Objective-C.
// Arguments select checks by name: npm run check:native -- codegen syntax
const { checkAndroidManifest } = require('./nativeChecks/androidManifest');
const { checkAutolinking } = require('./nativeChecks/autolinking');
const { checkBundle } = require('./nativeChecks/bundle');
const { checkCodegen } = require('./nativeChecks/codegen');
const { checkSyntax } = require('./nativeChecks/syntax');
const { checkXcodeProject } = require('./nativeChecks/xcodeProject');

// Each check throws on failure and returns a one-line summary.
const CHECKS = {
    syntax: checkSyntax,
    xcode: checkXcodeProject,
    manifest: checkAndroidManifest,
    autolinking: checkAutolinking,
    codegen: checkCodegen,
    'bundle:android': () => checkBundle('android'),
    'bundle:ios': () => checkBundle('ios'),
};

const runCheck = async name => {
    try {
        if (!Object.hasOwn(CHECKS, name)) {
            throw new Error(`Unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`);
        }
        console.log(`PASS ${name}: ${await CHECKS[name]()}`);
    } catch (error) {
        console.error(`FAIL ${name}: ${error.message}`);
        process.exitCode = 1;
    }
};

const runChecks = async names => {
    for (const name of names) {
        await runCheck(name);
    }
};

const selectedNames = process.argv.slice(2);
runChecks(selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS));
