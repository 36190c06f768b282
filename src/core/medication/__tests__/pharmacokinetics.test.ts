import { buildMedication } from '@dev/testing/builders';

import { PRODUCTS } from '../catalog';
import { createDoseResponse, findPharmacokinetics } from '../pharmacokinetics';

describe.each(PRODUCTS)('$brand $form', ({ brand, form, ingredient }) => {
  const figures = findPharmacokinetics(buildMedication({ brand, form, genericName: ingredient }))!;
  const getFraction = createDoseResponse(figures);

  it('peaks at timeToPeakHours', () => {
    const peakFraction = getFraction(figures.timeToPeakHours);
    expect(getFraction(figures.timeToPeakHours * 0.99)).toBeLessThan(peakFraction);
    expect(getFraction(figures.timeToPeakHours * 1.01)).toBeLessThan(peakFraction);
  });

  it('halves in halfLifeHours after absorption', () => {
    const ratio = getFraction(11 * figures.halfLifeHours) / getFraction(10 * figures.halfLifeHours);
    expect(ratio).toBeCloseTo(0.5, 3);
  });
});

it.each([
  { brand: 'Clinic blend', genericName: '' },
  { brand: 'Clinic drops', genericName: 'semaglutide', form: 'pill' as const },
])('has no figures for $brand', (overrides) => {
  expect(findPharmacokinetics(buildMedication(overrides))).toBeUndefined();
});
