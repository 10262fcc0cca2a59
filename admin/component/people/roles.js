export const ROLE_LOOKS = {
  employee: { label: 'Employee', tone: 'neutral', about: 'Plans their week and books spaces.' },
  lead: {
    label: 'Team lead',
    tone: 'accent',
    about: 'Also books team blocks, and approves time off for a team that they lead.',
  },
  admin: {
    label: 'Admin',
    tone: 'action',
    about: 'Opens this console, and can change everything in it.',
  },
};

/** The props of the Tag that says where a person stands. */
export const standingOf = ({ role, active }) =>
  active ? ROLE_LOOKS[role] : { label: 'Deactivated', tone: 'warning' };
