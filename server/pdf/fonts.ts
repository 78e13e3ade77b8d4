import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { once, uniq } from 'es-toolkit';

/** In fallback order. Each is split by `unicode-range`, so a page loads only the files it needs. */
const FONTS = [
  { family: 'Inter', stylesheet: '@fontsource/inter/400.css' },
  { family: 'Inter', stylesheet: '@fontsource/inter/700.css' },
  { family: 'Noto Sans SC Variable', stylesheet: '@fontsource-variable/noto-sans-sc' },
  { family: 'Noto Sans KR Variable', stylesheet: '@fontsource-variable/noto-sans-kr' },
  { family: 'Noto Sans Arabic Variable', stylesheet: '@fontsource-variable/noto-sans-arabic' },
  { family: 'Noto Sans Thai Variable', stylesheet: '@fontsource-variable/noto-sans-thai' },
  {
    family: 'Noto Sans Devanagari Variable',
    stylesheet: '@fontsource-variable/noto-sans-devanagari',
  },
];

/** The printer intercepts requests to this origin, so it is never resolved. */
const FONT_ORIGIN = 'https://fonts.invalid';

const resolvePackagePath = createRequire(import.meta.url).resolve;

/** The `@font-face` rules for documents, and the path on disk of each font URL in them. */
export const loadFonts = once(async () => {
  const pathsByUrl = new Map<string, string>();
  const families = uniq(FONTS.map(({ family }) => `"${family}"`));
  let css = `:root { --fonts: ${families.join(', ')}, sans-serif; }`;
  for (const { stylesheet } of FONTS) {
    const stylesheetPath = resolvePackagePath(stylesheet);
    const rules = await readFile(stylesheetPath, 'utf8');
    css += rules.replace(/url\(\.\/(.+?)\)/g, (_match, relativePath: string) => {
      const url = `${FONT_ORIGIN}/${relativePath}`;
      pathsByUrl.set(url, join(dirname(stylesheetPath), relativePath));
      return `url(${url})`;
    });
  }
  return { css, pathsByUrl };
});
