import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, StyleSheet } from 'react-native';

import { DOUBLE_TAP_GUARD_MS } from '../../src/hooks/useDoubleTapGuard';
import { advanceTime } from './renderApp';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

const SHEET_ANIMATION_MS = 1_000;
const SEARCH_DELAY_MS = 500;

export async function pressElement(element: Element) {
  await userEvent.press(element);
  await advanceTime();
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function getCheckbox(name: Name) {
  return screen.getByRole('checkbox', { name });
}

export const press = (name: Name) => pressElement(getButton(name));
export const toggleCheckbox = (name: Name) => pressElement(getCheckbox(name));
export const chooseOption = (name: Name) => pressElement(screen.getByRole('radio', { name }));
export const openTab = (name: string) => pressElement(screen.getByRole('tab', { name }));

/** Waits until the toast's action is enabled, presses it, and waits until the toast is dismissed. */
export async function pressToastAction(name: Name) {
  await advanceTime(DOUBLE_TAP_GUARD_MS);
  await press(name);
  await advanceTime(DOUBLE_TAP_GUARD_MS);
}

/** Opens `url` as a link does while the app is running. */
export async function navigateTo(url: string) {
  await act(() => router.navigate(url));
  await advanceTime();
}

/** Replaces the query, and waits until the map has reacted. */
export async function search(query: string) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(SEARCH_DELAY_MS);
}

export function enterNote(note: string) {
  return fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
}

/** Files a report from a station's detail screen. */
export async function submitReport(reason: string, note = '') {
  await press('Report a problem');
  await chooseOption(reason);
  await enterNote(note);
  await press('Submit');
}

export async function openMyReports() {
  await press('Back');
  await openTab('Settings');
  await press(/^My reports/);
}

/** Presses `buttonName` on the Trip tab, then picks the first place that matches `query`. */
export async function chooseWaypoint(buttonName: Name, query: string) {
  await press(buttonName);
  await search(query);
  await press(new RegExp(`^${query}`));
}

/** Presses `name`, then reports the sizes that a bottom sheet needs before it can animate. */
export async function openSheet(name: Name) {
  await press(name);
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  for (const element of screen.container.queryAll(({ props }) => Boolean(props.onLayout))) {
    await fireEvent(element, 'layout', { nativeEvent: { layout }, persist() {} });
  }
  await advanceTime(SHEET_ANIMATION_MS);
}

/** Runs `action`, then waits for the sheet to slide away. */
export async function closeSheet(action: () => Promise<unknown>) {
  await action();
  await advanceTime(SHEET_ANIMATION_MS);
}

/** Call it before rendering. Returns a function that presses Android's back button. */
export function installBackButton() {
  const handlers: (() => boolean | null | undefined)[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => void handlers.splice(handlers.indexOf(handler), 1) };
  });
  return async function pressBackButton() {
    await act(() => [...handlers].some((handler) => handler()));
    await advanceTime();
  };
}

function getOffset(element: Element | null): number {
  if (!element) return 0;
  return (StyleSheet.flatten(element.props.style)?.top ?? 0) + getOffset(element.parent);
}

/** The rows or the card on screen, top first. FlashList recycles rows, so tree order differs. */
function listStationLinks() {
  return screen
    .queryAllByHintText('Opens the station’s details')
    .sort((first, second) => getOffset(first) - getOffset(second));
}

export function listStationNames() {
  // The brand tile has the only text that does not scale.
  const getName = (link: Element) =>
    within(link)
      .getAllByText(/./)
      .find(({ props }) => props.allowFontScaling !== false);
  return listStationLinks().map((link) => getName(link)?.children.join(''));
}

/** The row or card of the station named `name`. */
export function getStationLink(name: string) {
  return listStationLinks()[listStationNames().indexOf(name)];
}

export const openStation = (name: string) => pressElement(getStationLink(name));

export function listMarkerLabels() {
  return screen
    .queryAllByTestId('map-marker')
    .map(({ props }) => props.accessibilityLabel)
    .sort();
}

/** The fill of the marker's disc. */
export function getMarkerColor(label: Name) {
  return getButton(label)
    .queryAll(({ props }) => Boolean(props.style))
    .map(({ props }) => StyleSheet.flatten(props.style).backgroundColor)
    .find(Boolean);
}

export function getCamera() {
  const getText = (testId: string) => screen.getByTestId(testId).children.join('');
  return { center: getText('map-center'), zoom: Number(getText('map-zoom')) };
}

export function expectText(text: Name) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}
