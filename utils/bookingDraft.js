/** The params of the confirm screen, for a space from a search or a suggestion. */
export const bookingDraft = (space, { startAt, endAt }) => ({
  spaceId: space.id,
  startAt: new Date(startAt).toISOString(),
  endAt: new Date(endAt).toISOString(),
  source: space.reasons ? 'suggested' : 'manual',
});
