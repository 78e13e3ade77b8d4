export const auth = {
  signIn: 'Sign in to continue.',
  wrongLogin: 'That email and password do not match.',
  deactivated: 'This account has been deactivated. Ask your admin.',
  emailTaken: 'This email already has an account.',
  signupClosed: 'This server already has its business. Ask its admin for an invitation.',
  wrongCode: 'That code is wrong, used or expired. Check the email address and the code.',
  tooManyAttempts: 'Too many attempts. Try again in {{minutes}} min.',
  lastAdmin: 'The business needs at least one active admin.',
  alreadyJoined: 'This person has already joined.',
  timeZone: 'Choose a time zone from the list.',
  currency: 'Enter a three-letter currency code, such as AUD.',
  locale: 'Enter a language and region, such as en-AU.',
  numberUsed: 'Numbers below {{next}} may already be in use.',
  invite: 'Invite staff member',
  inviteAgain: 'Send the invitation again',
  inviteSubject: 'Join {{business}} on Jobwren',
  inviteBody:
    '{{business}} has invited you to Jobwren. Open the app, tap “I have a code”, and enter this email address with the code below. It works once, for 7 days.',
  serverAddress: 'If the app asks for a server address, enter {{address}}',
  resetSubject: 'Your Jobwren password reset code',
  resetBody:
    'Enter this code in Jobwren to choose a new password. It works once, for 30 minutes. If you did not ask for it, you can ignore this email.',
};
