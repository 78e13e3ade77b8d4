/**
 * An expectation is the roles that may call a route, and `buildInput`, which returns a request that
 * succeeds for each of them. It receives the business fixture, with the caller's own records.
 * `options.formSchema` describes the fields of a multipart route.
 * `options.exclusiveFields` are fields of which a request gives only one.
 * `options.foreignIdStatus` is the status for another business's id, where that is not the default.
 */
const defineExpectation =
  roles =>
  (buildInput = () => ({}), options = {}) => ({ roles, buildInput, ...options });

export const allowPublic = defineExpectation(null);
export const allowStaff = defineExpectation(['admin', 'office', 'field']);
export const allowOffice = defineExpectation(['admin', 'office']);
export const allowAdmin = defineExpectation(['admin']);

/** Builds an input of `fields` and the id of the fixture's record `recordName`. */
export const withId = (recordName, fields) => fixture => ({
  id: fixture[recordName].id,
  ...fields,
});

/** The three read routes of the collection at `path`. */
export const expectReads = (path, allow, recordName) => ({
  [`GET ${path}`]: allow(() => ({ limit: 500 })),
  [`GET ${path}/:id`]: allow(withId(recordName)),
  [`GET ${path}/:id/family`]: allow(withId(recordName)),
});
