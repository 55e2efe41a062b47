import { Appearance, AppState, BackHandler } from 'react-native';
import NativeSystemPalette from '../specs/NativeSystemPalette';
import { operatingSystem } from '../system/operatingSystem';
import { setUncaughtErrorListener } from '../system/uncaughtErrors';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('../specs/NativeSystemPalette', () => ({ getColors: jest.fn() }));

describe('getPalette', () => {
  it('groups the native colours into pairs', () => {
    NativeSystemPalette.getColors.mockReturnValue({
      lightBackground: '#F6EDFF',
      lightText: '#21005D',
      darkBackground: '#1D192B',
      darkText: '#EADDFF',
    });
    expect(operatingSystem.getPalette()).toEqual({
      light: { background: '#F6EDFF', text: '#21005D' },
      dark: { background: '#1D192B', text: '#EADDFF' },
    });
  });

  it('returns null before Android 12', () => {
    NativeSystemPalette.getColors.mockReturnValue(null);
    expect(operatingSystem.getPalette()).toBeNull();
  });
});

describe('subscribeToLifecycle', () => {
  it.each([
    ['active', ['inactive', 'active'], []],
    ['active', ['inactive', 'background', 'inactive', 'active'], ['background', 'foreground']],
    ['background', ['active'], ['foreground']],
  ])('from %s, reports %j as %j', (initialState, appStates, expected) => {
    const reportedStates = [];
    AppState.currentState = initialState;
    operatingSystem.subscribeToLifecycle((state) => reportedStates.push(state));
    const [, emitChange] = AppState.addEventListener.mock.lastCall;
    appStates.forEach((appState) => emitChange(appState));
    expect(reportedStates).toEqual(expected);
  });
});

it('consumes the Back button', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  operatingSystem.subscribeToBackButton(listener);
  const [, pressBack] = addEventListener.mock.lastCall;
  expect(pressBack()).toBe(true);
  expect(listener).toHaveBeenCalled();
});

it('removes the colour scheme override for the system theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  operatingSystem.setColorScheme('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it("reports an uncaught error before the platform's handler", () => {
  const calls = [];
  const error = new Error('failure');
  ErrorUtils.setGlobalHandler((...values) => calls.push(['platform', ...values]));
  setUncaughtErrorListener((...values) => calls.push(['listener', ...values]));
  ErrorUtils.reportFatalError(error);
  expect(calls).toEqual([
    ['listener', error, true],
    ['platform', error, true],
  ]);
});
