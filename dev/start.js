// Sets the variables in JavaScript, because shells differ in how a script does it.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';

const { spawn } = require('node:child_process');

const expoArguments = [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)];
const expo = spawn(process.execPath, expoArguments, { stdio: 'inherit' });
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
