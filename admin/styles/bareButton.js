export const BARE_BUTTON = { padding: 0, border: 0, background: 'none', cursor: 'pointer' };
