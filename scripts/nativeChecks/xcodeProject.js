const fs = require('node:fs');
const path = require('node:path');
const { version } = require('../../package.json');
const { assertEmpty, findFiles, listMatches, readText, resolvePath } = require('./project');

const assertObjectsDefined = project => {
    const definedIds = listMatches(project, /^\t\t([0-9A-F]{24})\b.* = \{/gm);
    const usedIds = new Set(listMatches(project, /\b([0-9A-F]{24})\b/g));
    assertEmpty(
        [...usedIds].filter(id => !definedIds.includes(id)),
        'Undefined object ids',
    );
};

const assertReferencesExist = project => {
    const referencedPaths = listMatches(
        project,
        /isa = PBXFileReference;.* path = "?([^";]+)"?; sourceTree = "<group>"/g,
    );
    // `pod install` generates the xcconfig files.
    const sourcePaths = referencedPaths.filter(filePath => !filePath.endsWith('.xcconfig'));
    assertEmpty(
        sourcePaths.filter(filePath => !fs.existsSync(resolvePath('ios', filePath))),
        'Referenced files that do not exist',
    );
};

const assertInBuildPhase = (project, phaseName, filePaths) =>
    assertEmpty(
        filePaths.filter(filePath => !project.includes(`/* ${path.basename(filePath)} in ${phaseName} */,`)),
        `Files missing from the ${phaseName} build phase`,
    );

const assertFontsRegistered = fontPaths => {
    const infoPlist = readText('ios/Katsayi/Info.plist');
    assertEmpty(
        fontPaths.filter(fontPath => !infoPlist.includes(`<string>${path.basename(fontPath)}</string>`)),
        'Fonts missing from UIAppFonts',
    );
};

/** Checks project.pbxproj against the files on disk and the version in package.json. */
const checkXcodeProject = () => {
    const project = readText('ios/Katsayi.xcodeproj/project.pbxproj');
    const sourcePaths = findFiles('ios/Katsayi', /\.(swift|mm)$/);
    const fontPaths = findFiles('src/assets/fonts', /\.otf$/);
    const resourcePaths = [...findFiles('ios/Katsayi', /\.(storyboard|xcassets|xcprivacy)$/), ...fontPaths];

    assertObjectsDefined(project);
    assertReferencesExist(project);
    assertInBuildPhase(project, 'Sources', sourcePaths);
    assertInBuildPhase(project, 'Resources', resourcePaths);
    assertFontsRegistered(fontPaths);
    assertEmpty(
        listMatches(project, /MARKETING_VERSION = (.+);/g).filter(value => value !== version),
        `MARKETING_VERSION differs from the package version ${version}`,
    );
    return `${sourcePaths.length} sources and ${resourcePaths.length} resources`;
};

module.exports = { checkXcodeProject };
