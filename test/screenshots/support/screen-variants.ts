export const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  tablet: { width: 834, height: 1194 },
  'tablet-landscape': { width: 1194, height: 834 },
};

type SizeName = keyof typeof SCREEN_SIZES;

interface ScreenVariant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'dark' | 'light';
}

/** Returns the `choices` that the comma-separated environment variable lists, or all of them. */
function selectChoices<Choice extends string>(variableName: string, choices: Choice[]): Choice[] {
  return (process.env[variableName]?.split(',') ?? choices).map((value) => {
    const choice = choices.find((candidate) => candidate === value);
    if (choice === undefined) {
      throw new Error(
        `${variableName} must list some of ${choices.join(', ')}, received "${value}"`,
      );
    }
    return choice;
  });
}

/** Lists every size in every colour scheme. SIZES and SCHEMES narrow the list. */
export function listScreenVariants(): ScreenVariant[] {
  return selectChoices('SIZES', Object.keys(SCREEN_SIZES) as SizeName[]).flatMap((sizeName) =>
    selectChoices('SCHEMES', ['dark', 'light']).map((colorScheme) => ({
      name: `${sizeName}-${colorScheme}`,
      viewport: SCREEN_SIZES[sizeName],
      colorScheme,
    })),
  );
}
