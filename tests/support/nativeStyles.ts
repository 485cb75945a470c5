import { StyleSheet } from 'react-native-css-interop';

// Under Jest the runtime does not register the core components for `className` by itself. It reads
// the deprecated ImageBackground, which warns.
const warn = jest.spyOn(console, 'warn').mockImplementation();
jest.requireActual('react-native-css-interop/dist/runtime/components');
warn.mockRestore();

StyleSheet.registerCompiled(JSON.parse(process.env.COMPILED_STYLESHEET));
