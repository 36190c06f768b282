import { getCurrentMedication, saveMedication } from '@/db/repositories/medicationRepository';
import { FAKE_RXCUIS } from '@dev/fakes/createFakeDrugLookup';
import { buildMedication } from '@dev/testing/builders';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';

import { fillRxcui } from '../fillRxcui';

const medication = buildMedication();
let services: TestServices;

async function fillAndGetRxcui(): Promise<string | null | undefined> {
  await fillRxcui(services, medication);
  return (await getCurrentMedication(services.database))?.rxcui;
}

beforeEach(async () => {
  services = await createTestServices();
  await saveMedication(services.database, medication);
});

it('leaves rxcui null while offline', async () => {
  services.drugLookup.control.setMode('offline');
  expect(await fillAndGetRxcui()).toBeNull();
});

it('stores the match of a later attempt', async () => {
  services.drugLookup.control.setMode('offline');
  await fillRxcui(services, medication);
  services.drugLookup.control.setMode('found');
  expect(await fillAndGetRxcui()).toBe(FAKE_RXCUIS.tirzepatide);
});

it('does not request again after an answer without a match', async () => {
  services.drugLookup.control.setMode('no_match');
  const findRxcuis = jest.spyOn(services.drugLookup, 'findRxcuis');
  await fillRxcui(services, medication);
  await fillRxcui(services, medication);
  expect(findRxcuis).toHaveBeenCalledTimes(1);
});
