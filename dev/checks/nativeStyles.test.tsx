import { render, screen } from 'nativewind/test';
import { View } from 'react-native';

import { THEME_COLORS, type ThemeName } from '../../src/theme/colors';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import tailwindConfig from '../../tailwind.config';
import { findClassNames } from './findClassNames';

// The preview gets real CSS. These tests compile the classes for a phone, which supports fewer.
// nativewind/test requires @tailwindcss/container-queries without declaring it.
const RENDER_OPTIONS = { config: { theme: tailwindConfig.theme } };

function createViews(classNames: string[], themeName: ThemeName) {
  return (
    <ThemeProvider name={themeName}>
      {classNames.map((className) => (
        <View key={className} testID={className} className={className} />
      ))}
    </ThemeProvider>
  );
}

function getStyle(className: string) {
  return screen.getByTestId(className, { hidden: true }).props.style ?? {};
}

async function findUnstyledClassNames(classNames: string[]) {
  await render(createViews(classNames, 'light'), RENDER_OPTIONS);
  return classNames.filter((className) =>
    Object.values(getStyle(className)).every((value) => value === undefined),
  );
}

test('every class in src/ has a native style', async () => {
  const classNames = findClassNames('src').map((className) => className.replace('active:', ''));

  expect(classNames).toContain('bg-surface');
  expect(await findUnstyledClassNames([...new Set(classNames)])).toEqual([]);
});

test.each(['grid', 'bg-noSuchToken'])('reports that %s has no native style', async (className) => {
  expect(await findUnstyledClassNames([className])).toEqual([className]);
});

test('a colour class follows a theme switch', async () => {
  await render(createViews(['bg-scrim'], 'light'), RENDER_OPTIONS);

  screen.rerender(createViews(['bg-scrim'], 'night'));

  expect(getStyle('bg-scrim')).toEqual({ backgroundColor: THEME_COLORS.night.scrim });
});
