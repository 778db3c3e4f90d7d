export const waysIn = {
  toSignIn: "Back to sign in",
  toApp: "Go to Search",
  replaces: "You are signed in as {{email}}. Going on signs that account out on this device.",
  tooManyAttempts_one: "Too many attempts. Try again in a minute",
  tooManyAttempts_other: "Too many attempts. Try again in {{count}} minutes",
  fields: {
    email: "Company e-mail",
    password: "Password",
    currentPassword: "Current password",
    newPassword: "New password",
    passwordHint: "At least {{count}} characters. A few unrelated words work well.",
    fullName: "Full name",
    phone: "Phone",
  },
  signIn: {
    title: "Sign in",
    subtitle: "Hotel rates and reservations for your company.",
    action: "Sign in",
    forgot: "Forgot your password?",
    closed: "No account? Your company's admin can invite you.",
    idle: "You were signed out after 30 minutes without activity. Sign in to carry on where you were.",
    expired: "Your sign-in has ended. Sign in to carry on where you were.",
  },
  secondStep: {
    app: {
      label: "Code",
      hint: "The 6 digits that your authenticator app shows for Staydesk.",
      other: "Use a recovery code",
    },
    recovery: {
      label: "Recovery code",
      hint: "Each works once. If you have none left, an admin can clear your two-step sign-in.",
      other: "Use the authenticator app",
    },
  },
  signOn: { title: "Single sign-on", action: "Use single sign-on" },
  join: {
    plainTitle: "Your invite",
    title: "Join {{company}}",
    as: {
      agent: "You are invited as an agent, to search, book and follow your clients' requests.",
      admin: "You are invited as an admin, to book and to manage your company's team.",
    },
    action: "Accept invite",
  },
  deadLink: {
    invite: {
      title: "This invite no longer works",
      message:
        "It works once, for 7 days. If you have accepted it, sign in. If not, ask for a new one.",
    },
    reset: {
      title: "This link no longer works",
      message: "It works once, for an hour, and only the newest one does.",
    },
  },
  forgot: {
    title: "Reset your password",
    action: "Get a reset link",
    mailed: {
      title: "Check your mail",
      message: "If this address has an account, a link is on its way. It works for an hour.",
    },
    noMail: {
      title: "Ask your admin for a link",
      message:
        "This server sends no mail. An admin can make you a reset link under Company, Users. If you are the only admin, ask the platform's operator.",
    },
  },
  reset: {
    title: "Choose a new password",
    subtitle: "This signs you out on your other devices.",
    action: "Set password and sign in",
    askAgain: "Get a new link",
  },
} as const;
