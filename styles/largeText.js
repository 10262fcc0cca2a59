/** From this text size on, a button beside some words leaves them no room, and goes below them. */
export const isLargeText = ({ fontScale }) => fontScale >= 1.4;
