import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

/** Ids break ties in the checklist order, so random ones would make a seed irreproducible. */
export function createDeterministicServices(now?: string): FakeServices {
  const services = createFakeServices({ now });
  let idCount = 0;
  services.cryptography.createUuid = () => {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
  return services;
}
