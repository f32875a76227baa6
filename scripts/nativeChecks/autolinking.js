const fs = require('node:fs');
const { dependencies } = require('../../package.json');
const { assertEmpty, getReactNativeConfig, resolvePath } = require('./project');

const APPLICATION_ID = 'app.katsayi';

const hasPodspec = packageName =>
    fs.readdirSync(resolvePath('node_modules', packageName)).some(fileName => fileName.endsWith('.podspec'));

/** Checks that the CLI finds both projects and links every dependency that has native code into each. */
const checkAutolinking = () => {
    const config = getReactNativeConfig();
    const applicationId = config.project.android?.applicationId;
    if (applicationId !== APPLICATION_ID) {
        throw new Error(`The Android applicationId is ${applicationId}; expected ${APPLICATION_ID}`);
    }
    if (!config.project.ios?.xcodeProject) {
        throw new Error('The CLI finds no Xcode project in ios/');
    }

    const nativePackages = Object.keys(dependencies).filter(
        name => name !== 'react-native' && hasPodspec(name),
    );
    for (const platform of ['android', 'ios']) {
        assertEmpty(
            nativePackages.filter(name => !config.dependencies[name]?.platforms[platform]),
            `Not linked on ${platform}`,
        );
    }
    return `${nativePackages.length} libraries on both platforms`;
};

module.exports = { checkAutolinking };
