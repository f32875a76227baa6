module.exports = {
    arrowParens: 'avoid',
    printWidth: 110,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
};
