export const RESET_CODE_MINUTES = 15;
export const RESET_CODE_TRIES = 5;

/** The code stays out of the subject, which a locked phone shows. */
export const resetMail = (to: string, code: string): { to: string; subject: string; text: string } => ({
  to,
  subject: 'Reset your Connected Health Tracker password',
  text: [
    'Someone asked to reset the password of your Connected Health Tracker account. If it was not you, ignore this email: nothing has changed.',
    `Your code is ${code}`,
    `Type it into the app within ${RESET_CODE_MINUTES} minutes, and never give it to anyone.`,
  ].join('\n\n'),
});
