// Step N takes a record's data from format N + 1 to N + 2. A record that a step does not name is unchanged.
const STEPS = [
  {
    plans: ({ bySlot, ...plans }) => ({ ...plans, byDay: bySlot }),
    drafts: (drafts) => Object.values(drafts).map((draft) => ({ ...draft, sendId: String(draft?.sentAt) })),
  },
];

export const STORE_FORMAT = STEPS.length + 1;

/** A stored record's data in the current format. */
export const migrated = (name, { format, data }) =>
  STEPS.slice(format - 1).reduce((current, step) => step[name]?.(current) ?? current, data);
