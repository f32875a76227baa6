const Parser = require('web-tree-sitter');
const { assertEmpty, findFiles, readText } = require('./project');

const LANGUAGES = [
    { name: 'kotlin', directory: 'android/app/src', filePattern: /\.kt$/ },
    { name: 'swift', directory: 'ios/Katsayi', filePattern: /\.swift$/ },
];

const findInnermostError = node => {
    const child = node.children.find(({ hasError }) => hasError);
    return child ? findInnermostError(child) : node;
};

/** Parses the Kotlin and Swift files with tree-sitter. This finds syntax errors only, not type or API errors. */
const checkSyntax = async () => {
    await Parser.init();
    const parser = new Parser();
    const errorLocations = [];
    let fileCount = 0;

    for (const { name, directory, filePattern } of LANGUAGES) {
        const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`);
        parser.setLanguage(await Parser.Language.load(grammarPath));
        for (const filePath of findFiles(directory, filePattern)) {
            const { rootNode } = parser.parse(readText(filePath));
            if (rootNode.hasError) {
                errorLocations.push(`${filePath}:${findInnermostError(rootNode).startPosition.row + 1}`);
            }
            fileCount += 1;
        }
    }
    assertEmpty(errorLocations, 'Syntax errors');
    return `${fileCount} Kotlin and Swift files`;
};

module.exports = { checkSyntax };
