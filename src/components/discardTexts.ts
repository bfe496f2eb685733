/** The question asked before a form or a sheet closes with unsaved input. */
export const DISCARD_TEXTS = {
  title: 'Leave without saving?',
  message: 'What you entered here will be lost.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
};
