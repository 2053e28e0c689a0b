import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const fontUrls = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

const ARABIC_RANGE = 'U+0600-06FF, U+FB50-FDFF, U+FE70-FEFF';

function getFontSource(fileName: string): string {
  return `url(${fontUrls[`../../src/assets/fonts/${fileName}.ttf`]})`;
}

/** Each family gets both scripts, in place of a phone's fallback to its system font. */
export async function loadFonts(): Promise<void> {
  const textFaces = ['Regular', 'Medium', 'SemiBold', 'Bold'].flatMap(weight =>
    ['Inter', 'NotoSansArabic'].flatMap(family => [
      new FontFace(`${family}-${weight}`, getFontSource(`Inter-${weight}`)),
      new FontFace(
        `${family}-${weight}`,
        getFontSource(`NotoSansArabic-${weight}`),
        { unicodeRange: ARABIC_RANGE },
      ),
    ]),
  );
  const faces = [
    ...textFaces,
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`),
  ];
  await Promise.all(
    faces.map(async face => document.fonts.add(await face.load())),
  );
}
