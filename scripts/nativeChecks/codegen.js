const {
    assertEmpty,
    createOutputDirectory,
    findFiles,
    listMatches,
    readText,
    runReactNative,
} = require('./project');

const KOTLIN_MODULE_PATH = 'android/app/src/main/java/app/katsayi/billing/NativeBillingModule.kt';
const OBJC_MODULE_PATH = 'ios/Katsayi/Billing/RCTNativeBilling.mm';

/** Runs codegen for `platform` and returns the text of the generated file that matches `filePattern`. */
const generateSpec = (platform, filePattern) => {
    const outputDirectory = createOutputDirectory(`codegen-${platform}`);
    runReactNative(['codegen', `--platform=${platform}`, '--source=app', `--outputPath=${outputDirectory}`]);
    const [filePath] = findFiles(outputDirectory, filePattern);
    if (!filePath) {
        throw new Error(`Codegen for ${platform} wrote no file that matches ${filePattern}`);
    }
    return readText(filePath);
};

/** Lists methods as name(parameterCount). `pattern` captures `name` and `parameters`. */
const listSignatures = (source, pattern) =>
    [...source.matchAll(pattern)].map(
        ({ groups }) => `${groups.name}(${groups.parameters.split(',').length})`,
    );

/** Lists the selectors of the Objective-C methods that take a promise, such as queryPurchases:reject:. */
const listPromiseSelectors = source =>
    listMatches(source, /^- \(void\)([^;{]+\)reject)\b/gm).map(method => method.match(/\w+:/g).join(''));

const assertImplemented = (expectedMethods, actualMethods, filePath) => {
    if (expectedMethods.length === 0) {
        throw new Error(`The generated spec for ${filePath} declares no methods`);
    }
    assertEmpty(
        expectedMethods.filter(method => !actualMethods.includes(method)),
        `${filePath} does not implement`,
    );
};

/** Checks that both native billing modules implement every method that codegen derives from the spec. */
const checkCodegen = () => {
    const javaSpec = generateSpec('android', /NativeBillingSpec\.java$/);
    const javaMethods = listSignatures(javaSpec, /abstract void (?<name>\w+)\((?<parameters>.*)\)/g);
    const kotlinMethods = listSignatures(
        readText(KOTLIN_MODULE_PATH),
        /override fun (?<name>\w+)\((?<parameters>[^)]*)\)/g,
    );
    assertImplemented(javaMethods, kotlinMethods, KOTLIN_MODULE_PATH);

    const objcSpec = generateSpec('ios', /KatsayiSpecs\.h$/);
    const objcMethods = listPromiseSelectors(readText(OBJC_MODULE_PATH));
    assertImplemented(listPromiseSelectors(objcSpec), objcMethods, OBJC_MODULE_PATH);

    return `${javaMethods.length} billing methods on both platforms`;
};

module.exports = { checkCodegen };
