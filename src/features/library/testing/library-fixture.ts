import { createTestServices } from '@/testing/create-test-services';

export const CITED_PAGE = {
  locator: '91.155',
  heading: 'Basic VFR weather minimums',
  text: '(a) Except as provided in § 91.157, remain Clear of Clouds.',
};
export const UNCITED_PAGE = {
  locator: '91.157',
  heading: 'Special VFR weather minimums',
  text: '(a) Special VFR needs a clearance.',
};

const NOTE = {
  locator: '91.155',
  heading: { en: 'Class B clouds', es: 'Nubes en Clase B' },
  text: { en: 'Stay out of the clouds.', es: 'Mantente fuera de las nubes.' },
};

/** An asset reader with a small part 91, so that tests run the same with and without FAA data. */
export function createLibraryAssets(hasOfficialText = true) {
  const { assets } = createTestServices();
  const part91 = {
    hasOfficialText,
    contents: (hasOfficialText ? [CITED_PAGE, UNCITED_PAGE] : [CITED_PAGE]).map(
      ({ locator, heading }) => ({ locator, heading }),
    ),
    citedPages: hasOfficialText ? [CITED_PAGE] : [],
    notes: [NOTE],
  };
  return {
    readJson: async (assetPath) =>
      assetPath.endsWith('14-cfr-91.data') ? part91 : assets.readJson(assetPath),
  };
}
