import { act } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/support/renderWithProviders.js';
import { ROUTES } from '../config/routes.js';
import MainNavigator from './MainNavigator.js';

const mockNavigationByRoute = {};

function mockCreateScreen() {
  const MockScreen = ({ navigation, route }) => {
    mockNavigationByRoute[route.name] = navigation;
    return null;
  };
  return MockScreen;
}

jest.mock('../screens/billing/PaywallScreen.js', () => mockCreateScreen());
jest.mock('../screens/capture/NewDocumentScreen.js', () => mockCreateScreen());
jest.mock('../screens/editor/EditorScreen.js', () => mockCreateScreen());
jest.mock('./TabNavigator.js', () => mockCreateScreen());

let tabsNavigation;
let newDocumentNavigation;

const listRouteNames = () =>
  tabsNavigation.getState().routes.map(route => route.name);

beforeEach(() => {
  renderWithProviders(<MainNavigator />);
  tabsNavigation = mockNavigationByRoute[ROUTES.Tabs];
  act(() => tabsNavigation.navigate(ROUTES.NewDocument));
  newDocumentNavigation = mockNavigationByRoute[ROUTES.NewDocument];
});

test('replace from the top route replaces it', () => {
  act(() => newDocumentNavigation.replace(ROUTES.Editor));

  expect(listRouteNames()).toEqual([ROUTES.Tabs, ROUTES.Editor]);
});

test('replace from a closed route leaves the tabs in the stack', () => {
  act(() => newDocumentNavigation.goBack());

  act(() => newDocumentNavigation.replace(ROUTES.Editor));

  expect(listRouteNames()).toEqual([ROUTES.Tabs]);
});

test('goBack from a closed route closes no other route', () => {
  act(() => newDocumentNavigation.goBack());
  act(() => tabsNavigation.navigate(ROUTES.Editor));

  act(() => newDocumentNavigation.goBack());

  expect(listRouteNames()).toEqual([ROUTES.Tabs, ROUTES.Editor]);
});

test('goBack from a covered route closes that route', () => {
  act(() => newDocumentNavigation.navigate(ROUTES.Paywall));

  act(() => newDocumentNavigation.goBack());

  expect(listRouteNames()).toEqual([ROUTES.Tabs, ROUTES.Paywall]);
});
