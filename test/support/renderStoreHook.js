import './configureTestingLibrary.js';
import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

export const renderStoreHook = (store, useHook) =>
  renderHook(useHook, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
