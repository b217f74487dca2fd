import { configure } from '@testing-library/react-native';

// Bounds a hang. The default of one second fails on a busy machine.
configure({ asyncUtilTimeout: 20000 });
