export const LANGUAGES = ['en', 'hi'] as const;

export type Language = (typeof LANGUAGES)[number];

/** `system` follows the device. */
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
