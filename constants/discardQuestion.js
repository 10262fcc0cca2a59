export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: "What you've entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};
