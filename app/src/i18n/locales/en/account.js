export default {
  fields: {
    username: 'Username',
    usernameHint:
      'How others will see you. {{minUsername}} to {{maxUsername}} letters or numbers, with no spaces or accents. E.g. finca_elsol',
    email: 'Email',
    emailHint: 'You sign in with it. Nobody else sees it.',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least {{minPassword}} characters.',
    roles: 'What interests you?',
    rolesHint: 'You can choose several.',
    photo: 'Profile photo',
    displayName: 'Name',
    displayNameHint:
      'Yours, or that of your farm or business. It shows on your profile.',
    phone: 'Mobile',
    phoneHint:
      'It is not on your profile. It only fills in your orders for you.',
  },
  roles: { producer: 'Growing', buyer: 'Buying', worker: 'Working' },
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  signIn: {
    subtitle: 'With your email and password',
    submit: 'Sign in',
    newHere: 'New to Feria?',
  },
  forgot: {
    title: 'Forgot your password?',
    write:
      'Write to {{phone}}, if you can from the mobile on your orders. Whoever runs Feria will check that the account is yours and give you a new password.',
    chat: 'Write on WhatsApp',
    message:
      'Hello, I forgot my Feria password. The email of my account is: {{email}}',
    ask: 'Feria sends no email. Whoever runs Feria can give you a new password if you tell them your email. You keep your orders and your trust, and meanwhile you can see prices without signing in.',
  },
  register: {
    title: 'Create an account',
    subtitle: 'Free, with no commission',
    submit: 'Create my account',
    haveAccount: 'I already have an account',
  },
  settings: {
    title: 'Settings',
    summary: 'Language, theme and location',
    account: 'Your account',
    language: 'Language',
    theme: 'Theme',
  },
  edit: {
    title: 'Edit profile',
    summary: 'Name, photo, province and mobile',
    saved: 'Your profile is saved.',
  },
  username: {
    title: 'Change username',
    current: 'You are currently {{username}}',
    rule: 'You can change your username once every {{renameDays}} days. You keep your trust score and your orders.',
    wait: 'You changed it recently. You can change it again on {{date}}.',
    saved: 'Your username is {{username}}.',
  },
  password: {
    title: 'Change password',
    otherDevices: 'Changing it signs you out on your other phones.',
    saved: 'Your password is changed.',
  },
  notifications: {
    title: 'Notifications',
    subtitle: 'Choose which ones you get',
    whenOpen:
      'Notifications arrive while Feria is open. When you open it again, you see the ones you missed.',
    deals: {
      title: 'Deals',
      text: 'When you are asked to confirm one, or get an answer',
    },
    comments: { title: 'Comments', text: 'On your orders and posts' },
    expiry: {
      title: 'Expiring orders',
      text: 'When an order of yours expires or is about to',
    },
    prices: { title: 'Price alerts', text: 'For the crops you watch' },
    likes: { title: 'Likes', text: 'On your posts' },
    follows: { title: 'Followers', text: 'When someone starts following you' },
  },
  press: {
    title: 'Press badge',
    offer: 'For media and journalists',
    waiting: 'A moderator will review your request',
    granted: 'You have it, and can publish news',
    question: 'Ask for the press badge?',
    text: 'It is for media and journalists, and lets you publish news. A moderator will look at your profile and posts.',
    confirm: 'Ask for the badge',
  },
  moderation: { title: 'Moderation' },
  location: {
    title: 'Use my location',
    why: 'To see orders nearby. It is approximate, and we do not store it.',
    denied:
      "Feria does not have permission. You can give it in your phone's settings, or choose your province in the Market.",
    toWithdraw: "You can withdraw the permission in your phone's settings.",
    openSettings: 'Open settings',
    noSettings:
      "We could not open them. Look for Feria's permissions on your phone or in your browser.",
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    text: 'You will need your email and password to sign in again.',
    losesDrafts:
      'You have unsent drafts. Signing out erases them from this phone.',
    confirm: 'Yes, sign out',
  },
  deletion: {
    title: 'Request data deletion',
    final: 'This cannot be undone.',
    now: {
      title: 'Right away',
      text: 'We hide your profile, orders and posts, cancel your unconfirmed deals and sign you out everywhere.',
    },
    later: {
      title: 'Within {{purgeDays}} days',
      text: 'We erase your account, your trust score, your photos and all that you posted, for good.',
    },
    kept: {
      title: 'What stays',
      text: 'Your comments, as "Deleted user" and without phone numbers. Whoever completed a deal with you keeps their points.',
    },
    passwordHint: 'Enter it to confirm that it is you.',
    submit: 'Request deletion',
    question: 'Delete your account and data?',
    confirm: 'Yes, delete everything',
    done: 'We have your request',
    doneText:
      'Your profile is already hidden. We will erase your data within {{purgeDays}} days.',
  },
  about: {
    title: 'About Feria',
    subtitle: "Prices and a market for Ecuador's farms",
    summary: 'What it is, and its data sources',
    independent: {
      title: 'Independent',
      text: 'Feria does not belong to, and is not affiliated with, any government body.',
    },
    free: {
      title: 'Free, with no commission',
      text: 'People deal with each other directly. Feria never takes or handles payments.',
    },
    reference: {
      title: 'Prices are for reference only',
      text: 'They are public figures that we convert to your unit. They are neither an offer nor a binding price.',
    },
    groups: {
      prices: 'Price sources',
      places: 'Provinces, cantons and map',
      design: 'Typeface and icons',
    },
    ministry: {
      title: "Ecuador's Ministry of Agriculture",
      text: 'Farm-gate and wholesale prices from SIPA and from its open data.',
    },
    worldBank: {
      title: 'World Bank',
      text: 'World prices from the "Pink Sheet". Licensed CC BY 4.0.',
    },
    fao: {
      title: 'FAO',
      text: 'Annual producer prices from FAOSTAT. Licensed CC BY 4.0.',
    },
    inec: { title: 'INEC', text: 'Names and codes of provinces and cantons.' },
    points: {
      title: 'Positions of the cantons',
      text: "GeoNames (CC BY 4.0), Who's On First and Quattroshapes (CC BY), and geoBoundaries (CC BY 3.0 IGO).",
    },
    outline: {
      title: 'Natural Earth',
      text: 'The outline of Ecuador. Public domain.',
    },
    font: {
      title: 'Nunito Sans',
      text: 'By The Nunito Sans Project Authors. SIL Open Font License 1.1.',
    },
    icons: { title: 'Ionicons', text: 'By Ionic. MIT License.' },
  },
};
