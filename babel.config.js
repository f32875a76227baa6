module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    env: {
        production: {
            // Rewrites Paper imports to single modules, which keeps unused components out of the bundle.
            plugins: ['react-native-paper/babel'],
        },
    },
};
