import { createFakeRepository } from '../fakes/createFakeRepository';
import { createFakeServices } from '../fakes/createFakeServices';

/** The fakes for one app, and a repository on the same database for seeding and assertions. */
export async function createTestServices() {
  const services = createFakeServices();
  return { ...services, repository: await createFakeRepository(services.database) };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
