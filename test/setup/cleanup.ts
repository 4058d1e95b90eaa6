import { cleanup } from '@testing-library/react-native/pure';

// The library's own cleanup yields before it unmounts, which lets a list's timer fire outside act().
afterEach(() => cleanup());
