// A tour is a tree of steps. A step opens a screen, sheet or view, runs its children, and closes it.

export const tapButton = label => app => app.tap(label);
export const tapRow = title => app => app.tapRow(title);

/** Searches first, because a virtualized list renders only its first rows. */
export const tapSearchResult = (searchLabel, title) => async app => {
  await app.fill({ [searchLabel]: title });
  await app.tapRow(title);
};

/** Taps an item of the sheet that `openSheet` opens. The sheet then closes itself. */
export const tapSheetItem = (openSheet, label) => async app => {
  await openSheet(app);
  await app.tapRow(label);
};

export const visitScreen = (routeName, open, children = []) => ({
  name: routeName,
  routeName,
  open,
  children,
  close: tapButton('Back'),
});

export const visitTab = (name, children = []) => ({
  name,
  routeName: 'Tabs',
  open: app => app.tab(name),
  children,
});

export const visitSheet = (name, open = tapRow(name)) => ({
  name,
  async open(app) {
    await open(app);
    await app.page.getByRole('dialog').waitFor();
  },
  children: [],
  close: tapButton('Close'),
});

/** A tab, filter or panel inside a screen. */
export const visitView = (name, children = [], open = app => app.chip(name)) => ({
  name,
  open,
  children,
});

export const restrictToRoles = (roles, steps) => steps.map(step => ({ ...step, roles }));

export const filterByRole = (steps, role) =>
  steps
    .filter(step => !step.roles || step.roles.includes(role))
    .map(step => ({ ...step, children: filterByRole(step.children, role) }));

export const listRouteNames = steps =>
  steps.flatMap(step => [step.routeName ?? [], listRouteNames(step.children)].flat());
