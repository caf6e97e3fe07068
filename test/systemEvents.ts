import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

export async function emitAppState(status: AppStateStatus) {
  const { calls } = jest.spyOn(AppState, 'addEventListener').mock;
  await act(() => Promise.resolve(calls.forEach(([, listener]) => listener(status))));
}

/** Has an effect on the Android preset only. */
export function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Requires Jest's fake timers. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
