import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/renderApp';

test("a class takes its colour from the theme through NativeWind's native runtime", async () => {
  await launchApp(undefined, '/privacy');

  expect(screen.getByRole('button', { name: 'Back' })).toHaveStyle({
    backgroundColor: '#FFFFFF',
    width: 48,
  });
});

test('on iOS a page scrolls its focused field clear of the keyboard', async () => {
  await launchApp(undefined, '/privacy');

  const scrollView = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1);

  expect(scrollView).toHaveProp('automaticallyAdjustKeyboardInsets', true);
});

test('the view that guards a list is never flattened, which would re-attach the list', async () => {
  await launchApp(undefined, '/my-reports');

  expect(screen.getByTestId('removal-guard')).toHaveProp('collapsable', false);
});

test('the slider has the accessibility props that its native view reads', async () => {
  await launchApp(undefined, '/vehicle');

  expect(screen.getByLabelText(/^Share of/).props).toMatchObject({
    accessibilityLabel: expect.stringMatching(/^Share of/),
    accessibilityValue: { text: expect.stringMatching(/^5 L /) },
  });
});
