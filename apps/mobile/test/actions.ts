import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus, RefreshControl, type Role } from 'react-native';
import { appStateChanges } from './fakeDevice';

// React defers effects to the end of `act`, so each dependent step (hydrate, locate, search,
// render the rows) needs a pass of its own.
const FLUSH_PASS_COUNT = 6;
const FRAME_MS = 16;

export async function flushPendingWork(): Promise<void> {
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushPendingWork();
}

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPendingWork();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function pressTab(name: string): Promise<void> {
  fireEvent.press(within(screen.getByTestId('tab-bar')).getByLabelText(name));
  await flushPendingWork();
}

export function dragSlider(value: number): void {
  fireEvent(screen.getByTestId('slider', { includeHiddenElements: true }), 'valueChange', value);
}

export async function swipeRow(name: RegExp): Promise<void> {
  fireEvent(screen.getByRole('button', { name }), 'swipeableOpen');
  await flushPendingWork();
}

export async function pullToRefresh(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushPendingWork();
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  fireEvent(screen.getByLabelText(name), 'valueChange', value);
  await flushPendingWork();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}

export async function submitText(label: string, text: string): Promise<void> {
  await enterText(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushPendingWork();
}

/** `value` is `YYYY-MM-DD` for a date field and `HH:mm` for a time field. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label},`));
  fireEvent(screen.getByLabelText(label), 'change', { target: { value } });
  await flushPendingWork();
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  await act(() => appStateChanges.emit(appState));
  await flushPendingWork();
}

export async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}
