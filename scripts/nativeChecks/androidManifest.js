const { assertEmpty, findFiles, getReactNativeConfig, readText } = require('./project');

const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const EXPECTED_PERMISSIONS = ['android.permission.ACCESS_NETWORK_STATE', 'com.android.vending.BILLING'];
const BACKUP_ATTRIBUTES = [
    'android:allowBackup="false"',
    'android:dataExtractionRules=',
    'android:fullBackupContent=',
];

const listLibraryManifests = () =>
    Object.values(getReactNativeConfig().dependencies)
        .filter(({ platforms }) => platforms.android)
        .flatMap(({ platforms }) => findFiles(platforms.android.sourceDir, /main.AndroidManifest\w*\.xml$/));

const listPermissionElements = manifestPath =>
    (readText(manifestPath).match(/<uses-permission[^>]*>/g) ?? []).map(element => ({
        name: element.match(/android:name="([^"]+)"/)[1],
        isRemoval: element.includes('tools:node="remove"'),
    }));

/** Merges the permissions of the app and its npm libraries. Maven dependencies are visible only to Gradle. */
const listReleasePermissions = () => {
    const manifestPaths = [RELEASE_MANIFEST_PATH, MAIN_MANIFEST_PATH, ...listLibraryManifests()];
    const elements = manifestPaths.flatMap(listPermissionElements);
    const removedNames = elements.filter(({ isRemoval }) => isRemoval).map(({ name }) => name);
    return [...new Set(elements.map(({ name }) => name))].filter(name => !removedNames.includes(name));
};

const checkAndroidManifest = () => {
    const permissions = listReleasePermissions();
    assertEmpty(
        permissions.filter(name => !EXPECTED_PERMISSIONS.includes(name)),
        'Unexpected release permissions',
    );
    assertEmpty(
        EXPECTED_PERMISSIONS.filter(name => !permissions.includes(name)),
        'Missing release permissions',
    );
    assertEmpty(
        BACKUP_ATTRIBUTES.filter(attribute => !readText(MAIN_MANIFEST_PATH).includes(attribute)),
        'Missing backup attributes',
    );
    return `the release requests ${permissions.join(' and ')}`;
};

module.exports = { checkAndroidManifest };
