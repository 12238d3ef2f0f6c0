import { act, fireEvent, screen } from '@testing-library/react-native';

import { phone } from './mockPhone';

/** Longer than every upload delay. */
const UPLOAD_WINDOW_MS = 20_000;

/** Advances the fake clock, and runs every timer and promise that becomes due. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `triggerEvent` from outside React and waits for its effects. */
export async function emitEvent(triggerEvent) {
  await act(async () => void triggerEvent());
  await advanceTime(0);
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export function dismissSheet() {
  return emitEvent(() => fireEvent.press(screen.getByTestId('sheet-backdrop')));
}

export async function pickTime(localDateTime) {
  fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(localDateTime));
  await pressButton('Set time');
}

export async function saveMoods(moodBefore, moodAfter) {
  await pressControl('radio', `Mood before: ${moodBefore} of 5`);
  await pressControl('radio', `Mood after: ${moodAfter} of 5`);
  await pressButton('Save');
}

export async function fillHijack(trigger = 'late email', behaviour = 'doom scrolling') {
  await fillField('Trigger', trigger);
  await fillField('What the Shadow did', behaviour);
}

export async function logHijack(trigger) {
  await pressButton('I got hijacked');
  await fillHijack(trigger);
  await pressButton('Save');
}

export function setAppState(appState) {
  return emitEvent(() => phone.setState({ appState }));
}

export function setConnected(isConnected) {
  return emitEvent(() => phone.setState({ isConnected }));
}

/** Lets the write queue flush, then returns the server's documents of `collectionName`. */
export async function listUploadedRecords({ server }, collectionName) {
  await advanceTime(UPLOAD_WINDOW_MS);
  return server.listDocuments(collectionName);
}

export async function getUploadedProfile({ server }) {
  await advanceTime(UPLOAD_WINDOW_MS);
  return server.profile;
}

export function failStorageWrites({ storage }) {
  return jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));
}

export function listJournalKeys({ storage }) {
  return [...storage.values.keys()].filter((key) => key.startsWith('halflight/members/'));
}
