export const account = {
  tagline: 'Your western riding membership',
  email: 'E-mail',
  password: 'Password',
  currentPassword: 'Current password',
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
    emailHint: 'If you have opened the link that we sent to {{email}}, sign in with that address.',
  },
  changePassword: {
    action: 'Change password',
    title: 'Choose a new password',
    message: 'You stay signed in on this phone. Other devices will ask for the new password.',
    newPassword: 'New password',
    doneTitle: 'Password changed',
    doneMessage: 'Use your new password the next time you sign in.',
  },
  changeEmail: {
    action: 'Sign-in e-mail',
    title: 'New sign-in e-mail',
    message: 'You sign in with {{email}}. The contact e-mail in your profile stays as it is.',
    newEmail: 'New e-mail',
    submit: 'Send confirmation link',
    sentTitle: 'Confirm your new e-mail',
    sentMessage:
      'Open the link that we sent to {{email}}. Until then, you sign in with your current address.',
    doneTitle: 'E-mail changed',
    doneMessage: 'From now on, you sign in with {{email}}.',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account',
    linked: {
      message: 'This doesn’t end your membership. You can link it to a new account at any time.',
      confirmMessage:
        'Your login and all your rides are deleted for good. Your membership, entries and horse records stay with the association.',
    },
    unlinked: {
      action: 'Not a member? Delete account',
      message:
        '{{email}} isn’t linked to a membership, so nothing changes in the association’s records.',
      confirmMessage: 'Your login is deleted for good. Enter your password to confirm.',
    },
    removed: 'Deleted for good',
    kept: 'Stays with the association',
    items: {
      login: 'Your login',
      rides: 'Rides, routes and their bonus hours',
      phoneData: 'Your data on this phone, including anything not yet synced',
      membership: 'Your membership and badges',
      entries: 'Entries and results',
      animals: 'Horse and dog records',
    },
    confirmTitle: 'Delete your account?',
    confirm: 'Delete for good',
    keep: 'Keep my account and sign in',
    done: 'Your account has been deleted',
    banner: 'Finish deleting your account',
    interrupted: 'Your last attempt was interrupted. Delete once more to finish.',
  },
  errors: {
    wrongCredentials: 'E-mail or password is not right.',
    emailInUse:
      'There is already an account for this e-mail. Sign in with it, or use another address.',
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
