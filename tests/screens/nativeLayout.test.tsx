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
