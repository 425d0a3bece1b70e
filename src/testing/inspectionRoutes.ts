import { mockRoute } from './fakeApi';
import { buildInspection } from './inspectionBuilders';

/** Answers a write to `inspection` with its new `status`, which later reads then return too. */
export function mockInspectionWrite(inspection, method, pathSuffix, status, overrides = {}) {
  const { id, listing, requester } = inspection;
  const updatedInspection = buildInspection(status, { id, listing, requester, ...overrides });
  return mockRoute(`${method} /inspections/${id}${pathSuffix}`, () => {
    mockRoute(`GET /inspections/${id}`, updatedInspection);
    return updatedInspection;
  });
}
