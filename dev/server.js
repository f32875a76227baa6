// Serves the browser preview on 127.0.0.1. By default it rebuilds on each page load; with --production it builds
// once with React's production code, for the browser tests and the benchmark.
const fs = require('node:fs/promises');
const path = require('node:path');
const babel = require('@babel/core');
const esbuild = require('esbuild');

const isProduction = process.argv.includes('--production');
const port = Number(process.env.PORT ?? 5173);
const projectDirectory = path.join(__dirname, '..');
const outputDirectory = path.join(projectDirectory, 'build', `preview-${port}`);

const STATIC_FILES = [
    'dev/preview/index.html',
    'dev/preview/phone.html',
    'src/assets/fonts/Inter-Regular.otf',
    'src/assets/fonts/Inter-Medium.otf',
    'src/assets/fonts/Inter-SemiBold.otf',
    'src/assets/fonts/Inter-Bold.otf',
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
    'node_modules/sql.js/dist/sql-wasm.wasm',
];

// Reanimated's hooks need the worklets Babel plugin, in the app and in gesture-handler's components.
const workletsPlugin = {
    name: 'worklets',
    setup(build) {
        build.onLoad({ filter: /[\\/](src|react-native-gesture-handler)[\\/].*\.js$/ }, async file => {
            const source = await fs.readFile(file.path, 'utf8');
            if (!source.includes('react-native-reanimated')) {
                return undefined;
            }
            const { code } = await babel.transformAsync(source, {
                filename: file.path,
                configFile: false,
                parserOpts: { plugins: ['jsx'] },
                plugins: ['react-native-worklets/plugin'],
            });
            return { contents: code, loader: 'jsx' };
        });
    },
};

const buildOptions = {
    absWorkingDir: projectDirectory,
    entryPoints: ['dev/preview/phone.js', 'dev/preview/panel.js'],
    outdir: outputDirectory,
    bundle: true,
    sourcemap: !isProduction,
    alias: { 'react-native': 'react-native-web' },
    // Libraries ship their browser code as .web.js files; this project has none.
    resolveExtensions: ['.web.js', '.web.ts', '.web.tsx', '.js', '.ts', '.tsx', '.json'],
    loader: { '.js': 'jsx', '.png': 'dataurl', '.ttf': 'file' },
    jsx: 'automatic',
    define: {
        __DEV__: String(!isProduction),
        global: 'globalThis',
        'process.env.NODE_ENV': JSON.stringify(isProduction ? 'production' : 'development'),
    },
    banner: { js: 'globalThis.process ??= { env: {} };' },
    plugins: [workletsPlugin],
    logLevel: 'error',
};

const startServer = async () => {
    await fs.mkdir(outputDirectory, { recursive: true });
    await Promise.all(
        STATIC_FILES.map(file =>
            fs.copyFile(path.join(projectDirectory, file), path.join(outputDirectory, path.basename(file))),
        ),
    );

    const buildContext = await esbuild.context(buildOptions);
    await buildContext.rebuild();

    // A context without entry points only serves files, so a request does not start a rebuild.
    const serverContext = isProduction ? await esbuild.context({ logLevel: 'error' }) : buildContext;
    await serverContext.serve({ host: '127.0.0.1', port, servedir: outputDirectory });
    console.log(`Katsayı preview: http://127.0.0.1:${port}/`);
};

startServer().catch(error => {
    console.error(error.message);
    process.exit(1);
});
