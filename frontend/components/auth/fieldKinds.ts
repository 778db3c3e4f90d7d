import type { TextInputProps } from "react-native";

// What keyboards and password managers need to know about each kind of field.

const verbatim = { autoCapitalize: "none", autoCorrect: false } as const;

export const fieldKinds = {
  email: { ...verbatim, inputMode: "email", autoComplete: "username" },
  othersEmail: { ...verbatim, inputMode: "email", autoComplete: "off" },
  password: { ...verbatim, secureTextEntry: true, autoComplete: "current-password" },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: "new-password" },
  code: { ...verbatim, inputMode: "numeric", autoComplete: "one-time-code" },
  codeOrRecovery: { ...verbatim, autoComplete: "one-time-code" },
  name: { autoCapitalize: "words", autoComplete: "name" },
  phone: { inputMode: "tel", autoComplete: "tel" },
} as const satisfies Record<string, TextInputProps>;
