export const account = {
  tagline: 'Your western riding membership',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  signOut: 'Sign out',
  forgotPassword: 'Forgot password?',
  createAccount: 'Create account',
  publicDocuments: 'Read the public documents',
  create: {
    title: 'Create your account',
    message: 'Choose your sign-in details. Next, you link them to your membership.',
    passwordHint: 'At least 8 characters',
  },
  reset: {
    title: 'Forgot your password?',
    message: 'Enter your e-mail address, and we’ll send you a link to choose a new one.',
    submit: 'Send reset link',
    sentTitle: 'Check your inbox',
    sentMessage:
      'If there is an account for {{email}}, a link is on its way. Check your spam folder, too.',
    backToSignIn: 'Back to sign-in',
  },
  signInAgain: {
    banner: 'Enter your password to keep syncing',
    title: 'Please sign in again',
    message:
      'Your sign-in has expired. Everything on this phone is still here, and syncs once you’re back.',
  },
  errors: {
    wrongCredentials: 'E-mail or password is not right.',
    emailInUse: 'There is already an account for this e-mail. Sign in, or reset your password.',
    weakPassword: 'This password is too easy to guess. Choose a longer one.',
    tooManyRequests: 'Too many attempts. Wait a few minutes, or reset your password.',
    disabled: 'This account has been disabled. Please contact the office.',
  },
  claim: {
    numberTitle: 'What is your member number?',
    numberMessage:
      'You need it once, to link this account to your membership. It is printed on your member card.',
    memberNo: 'Member number',
    birthDateTitle: 'When were you born?',
    birthDateMessage: 'Your date of birth confirms that member number {{memberNo}} is yours.',
    day: 'Day',
    month: 'Month',
    year: 'Year',
    dayPlaceholder: 'DD',
    monthPlaceholder: 'MM',
    yearPlaceholder: 'YYYY',
    submit: 'Link my membership',
    step: 'Step {{step}} of {{stepCount}}',
    notFound:
      'This number and date of birth don’t match a membership that can be linked. Check both, or contact the office at {{officeEmail}}.',
    locked:
      'Too many attempts. Linking is locked until {{time}}. If you need help, contact the office at {{officeEmail}}.',
  },
};
